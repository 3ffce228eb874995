import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { findRuleChannel } from '../../../domain/rules/equipment';
import type { RuleAction } from '../../../domain/rules/rule';
import { getRunLimitsForAction } from '../../../domain/rules/runLimits';
import { Card } from '../../../ui/Card';
import { FieldRow } from '../../../ui/FieldRow';
import { FormNumberField } from '../../../ui/FormNumberField';
import { FormSelectField } from '../../../ui/FormSelectField';
import { NEXT_FIELD_PROPS } from '../../../ui/nextFieldProps';
import type { Option } from '../../../ui/OptionSheet';
import { Text } from '../../../ui/Text';
import type { RuleFormProps } from '../useDraftRule';

const ACTION_OPTIONS: Option<RuleAction>[] = [
  { value: 'On', label: 'Turn on' },
  { value: 'Off', label: 'Turn off' },
  { value: 'SetLevel', label: 'Set level', description: 'For dimmable lights and fans.' },
];

export function ActionCard({ form, context }: RuleFormProps): ReactElement {
  const { control } = form;
  const { equipment } = context;
  const [channelId, action] = useWatch({ control, name: ['channelId', 'action'] });
  const isMissing = channelId !== '' && !findRuleChannel({ channelId }, equipment);
  const channelOptions = equipment.channels.map(({ id, label, kind, dimmable }) => ({
    value: id,
    label,
    description: `${kind}, ${dimmable ? 'dimmable' : 'on or off'}`,
  }));

  function updateRunLimits(): void {
    const { durationMin, cooldownMin } = getRunLimitsForAction(form.getValues(), context);
    form.setValue('durationMin', durationMin, { shouldDirty: true, shouldValidate: true });
    form.setValue('cooldownMin', cooldownMin, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card title="Then" gap="sm">
      <FieldRow>
        <FormSelectField
          control={control}
          name="channelId"
          label="Channel"
          options={channelOptions}
          onChange={updateRunLimits}
          hint={isMissing ? 'The old channel was removed.' : undefined}
        />
        <FormSelectField
          control={control}
          name="action"
          label="Action"
          options={ACTION_OPTIONS}
          onChange={updateRunLimits}
        />
      </FieldRow>
      {action === 'SetLevel' && (
        <FormNumberField
          control={control}
          name="level"
          label="Level"
          unit="%"
          isInteger
          {...NEXT_FIELD_PROPS}
        />
      )}
      <FieldRow>
        <FormNumberField
          control={control}
          name="durationMin"
          label="Duration"
          placeholder="No limit"
          unit="min"
          isInteger
          {...NEXT_FIELD_PROPS}
        />
        <FormNumberField control={control} name="cooldownMin" label="Cooldown" unit="min" isInteger />
      </FieldRow>
      <Text variant="caption" color="textMuted">
        With no duration, it runs for as long as the condition holds. The cooldown is the pause after each
        run.
      </Text>
    </Card>
  );
}
