import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { getTargetLimits } from '../../../domain/profiles/profileSchema';
import type { ProfileValues, TargetField } from '../../../domain/profiles/profileValues';
import { useSettings } from '../../../state/AppRuntimeContext';
import { Card } from '../../../ui/Card';
import { FieldRow } from '../../../ui/FieldRow';
import { FormNumberField } from '../../../ui/FormNumberField';
import { NEXT_FIELD_PROPS } from '../../../ui/nextFieldProps';
import { Text } from '../../../ui/Text';
import { VpdPreview } from './VpdPreview';

interface TargetCardProps {
  control: Control<ProfileValues>;
}

function TargetInput(props: TargetCardProps & { name: TargetField; label: string }): ReactElement {
  const { unit } = getTargetLimits(props.name, useSettings().temperatureUnit);
  const isLastField = props.name === 'soilMax';
  return <FormNumberField {...props} unit={unit} {...(!isLastField && NEXT_FIELD_PROPS)} />;
}

export function ClimateCard({ control }: TargetCardProps): ReactElement {
  return (
    <Card title="Climate" gap="sm">
      <FieldRow>
        <TargetInput control={control} name="tempDayC" label="Day temperature" />
        <TargetInput control={control} name="tempNightC" label="Night temperature" />
      </FieldRow>
      <FieldRow>
        <TargetInput control={control} name="humDay" label="Day humidity" />
        <TargetInput control={control} name="humNight" label="Night humidity" />
      </FieldRow>
      <FieldRow>
        <TargetInput control={control} name="vpdMin" label="VPD minimum" />
        <TargetInput control={control} name="vpdMax" label="VPD maximum" />
      </FieldRow>
      <VpdPreview control={control} />
      <TargetInput control={control} name="co2Target" label="CO₂ target" />
    </Card>
  );
}

export function IrrigationCard({ control }: TargetCardProps): ReactElement {
  return (
    <Card title="Irrigation" gap="sm">
      <FieldRow>
        <TargetInput control={control} name="soilMin" label="Soil minimum" />
        <TargetInput control={control} name="soilMax" label="Soil maximum" />
      </FieldRow>
      <Text variant="caption" color="textMuted">
        These thresholds drive watering, and every probe reads differently. Check them against your probe in
        dry and in wet soil. 0 to 1 % means no watering.
      </Text>
    </Card>
  );
}
