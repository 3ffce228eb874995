import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { findRuleSensor } from '../../../domain/rules/equipment';
import type { RuleOperator } from '../../../domain/rules/rule';
import { getThresholdTextForSensor } from '../../../domain/rules/ruleForm';
import { getThresholdLimits } from '../../../domain/rules/threshold';
import { Card } from '../../../ui/Card';
import { FieldRow } from '../../../ui/FieldRow';
import { FormNumberField } from '../../../ui/FormNumberField';
import { FormSelectField } from '../../../ui/FormSelectField';
import { NEXT_FIELD_PROPS } from '../../../ui/nextFieldProps';
import type { Option } from '../../../ui/OptionSheet';
import { SelectField } from '../../../ui/SelectField';
import type { RuleFormProps } from '../useDraftRule';

const OPERATOR_OPTIONS: Option<RuleOperator>[] = [
  { value: '>', label: 'Above' },
  { value: '>=', label: 'At least' },
  { value: '<', label: 'Below' },
  { value: '<=', label: 'At most' },
];

function SensorField({ form, context }: RuleFormProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'sensorId' });
  const { equipment, formatter } = context;
  const options = equipment.sensors.map(({ id, label, ...quantity }) => ({
    value: id,
    label,
    description: formatter.formatUnit(quantity) || undefined,
  }));
  const isMissing = field.value !== '' && !options.some(({ value }) => value === field.value);

  function selectSensor(sensorId: string): void {
    form.setValue('threshold', getThresholdTextForSensor(sensorId, form.getValues(), context), {
      shouldDirty: true,
    });
    field.onChange(sensorId);
  }

  return (
    <SelectField
      label="Sensor"
      options={options}
      value={field.value}
      hint={isMissing ? 'The old sensor was removed.' : undefined}
      error={fieldState.error?.message}
      disabled={options.length === 0}
      placeholder={options.length === 0 ? 'None connected' : undefined}
      onChange={selectSensor}
    />
  );
}

function ThresholdField({
  form: { control },
  context: { equipment, formatter },
}: RuleFormProps): ReactElement {
  const sensor = findRuleSensor({ sensorId: useWatch({ control, name: 'sensorId' }) }, equipment);
  return (
    <FormNumberField
      control={control}
      name="threshold"
      label="Value"
      unit={sensor && formatter.formatUnit(sensor)}
      isSigned={getThresholdLimits(sensor, formatter.options.temperatureUnit).min < 0}
      {...NEXT_FIELD_PROPS}
    />
  );
}

export function ConditionCard(props: RuleFormProps): ReactElement {
  const { control } = props.form;
  return (
    <Card title="When" gap="sm">
      <FieldRow>
        <SensorField {...props} />
        <FormSelectField control={control} name="operator" label="Is" options={OPERATOR_OPTIONS} />
      </FieldRow>
      <FieldRow>
        <ThresholdField {...props} />
        <FormNumberField control={control} name="holdSec" label="For at least" unit="s" isInteger />
      </FieldRow>
    </Card>
  );
}
