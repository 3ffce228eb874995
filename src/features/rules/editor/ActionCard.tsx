import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { RuleAction } from '../../../domain/rule';
import { findRuleChannel } from '../../../domain/rules/equipment';
import { Card } from '../../../ui/Card';
import { FieldRow } from '../../../ui/FieldRow';
import { FormNumberField } from '../../../ui/FormNumberField';
import { FormSelectField } from '../../../ui/FormSelectField';
import type { Option } from '../../../ui/OptionSheet';
import { Text } from '../../../ui/Text';
import type { RuleFormProps } from '../useDraftRule';

const ACTION_OPTIONS: Option<RuleAction>[] = [
  { value: 'On', label: 'Turn on' },
  { value: 'Off', label: 'Turn off' },
  { value: 'SetLevel', label: 'Set level', description: 'For dimmable lights and fans.' },
];

export function ActionCard({ form: { control }, context: { equipment } }: RuleFormProps): ReactElement {
  const [channelId, action] = useWatch({ control, name: ['channelId', 'action'] });
  const isMissing = channelId !== '' && !findRuleChannel({ channelId }, equipment);
  const channelOptions = equipment.channels.map(({ id, label, kind, dimmable }) => ({
    value: id,
    label,
    description: `${kind}, ${dimmable ? 'dimmable' : 'on or off'}`,
  }));
  return (
    <Card title="Then" gap="sm">
      <FieldRow>
        <FormSelectField
          control={control}
          name="channelId"
          label="Channel"
          options={channelOptions}
          hint={isMissing ? 'Its channel was removed.' : undefined}
        />
        <FormSelectField control={control} name="action" label="Action" options={ACTION_OPTIONS} />
      </FieldRow>
      {action === 'SetLevel' && (
        <FormNumberField control={control} name="level" label="Level" unit="%" isInteger />
      )}
      <FieldRow>
        <FormNumberField
          control={control}
          name="durationMin"
          label="Duration"
          placeholder="No limit"
          unit="min"
          isInteger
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
