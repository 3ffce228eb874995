import type { ReactElement } from 'react';

import { Card } from '../../../ui/Card';
import { FieldRow } from '../../../ui/FieldRow';
import { FormTimeField } from '../../../ui/FormTimeField';
import { Text } from '../../../ui/Text';
import type { RuleFormProps } from '../useDraftRule';

export function ActiveHoursCard({ form: { control }, context: { formatter } }: RuleFormProps): ReactElement {
  const fieldProps = {
    control,
    formatTime: (time: string) => formatter.formatTimeOfDay(time),
    placeholder: 'Any time',
    isClearable: true,
  };
  return (
    <Card title="Active hours" gap="sm">
      <FieldRow>
        <FormTimeField {...fieldProps} name="activeFrom" label="From" initialTime="08:00" />
        <FormTimeField {...fieldProps} name="activeTo" label="Until" initialTime="20:00" />
      </FieldRow>
      <Text variant="caption" color="textMuted">
        Optional. The rule starts only within these hours, which may cross midnight.
      </Text>
    </Card>
  );
}
