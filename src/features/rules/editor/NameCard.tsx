import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { RuleFormValues } from '../../../domain/rules/ruleForm';
import { Card } from '../../../ui/Card';
import { FormTextField } from '../../../ui/FormTextField';
import { ListRow } from '../../../ui/ListRow';
import { Switch } from '../../../ui/Switch';

export function NameCard({ control }: { control: Control<RuleFormValues> }): ReactElement {
  const { field } = useController({ control, name: 'enabled' });
  return (
    <Card gap="sm">
      <FormTextField control={control} name="name" label="Name" returnKeyType="done" />
      <ListRow
        title="Enabled"
        subtitle={field.value ? 'Takes effect as soon as you save.' : 'Does nothing until you enable it.'}
        trailing={<Switch label="Enabled" value={field.value} onValueChange={field.onChange} />}
      />
    </Card>
  );
}
