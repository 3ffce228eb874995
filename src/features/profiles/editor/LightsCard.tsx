import isEqual from 'fast-deep-equal';
import { Fragment, type ReactElement } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';

import {
  getEffectiveLights,
  getSharedTiming,
  type ProfileValues,
} from '../../../domain/profiles/profileValues';
import { useFormatter } from '../../../state/ControllerScope';
import { useLiveState } from '../../../state/liveHooks';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { FieldRow } from '../../../ui/FieldRow';
import { FormNumberField } from '../../../ui/FormNumberField';
import { FormTimeField } from '../../../ui/FormTimeField';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Switch } from '../../../ui/Switch';
import { Text } from '../../../ui/Text';
import { getLightLabel } from '../profileText';
import { EnergyPreview } from './EnergyPreview';
import { SchedulePreview } from './SchedulePreview';

const SAME_FOR_ALL_LABEL = 'Same for all lights';

interface TimingFieldsProps {
  control: Control<ProfileValues>;
  name: 'allLights' | `lights.${number}`;
  label: string;
}

function TimingFields({ control, name, label }: TimingFieldsProps): ReactElement {
  const formatter = useFormatter();
  const formatTime = (time: string): string => formatter.formatTimeOfDay(time);
  return (
    <Stack gap="sm">
      <FieldRow>
        <FormTimeField
          control={control}
          name={`${name}.onTime`}
          label={`${label} on`}
          formatTime={formatTime}
        />
        <FormTimeField
          control={control}
          name={`${name}.offTime`}
          label={`${label} off`}
          formatTime={formatTime}
        />
      </FieldRow>
      <FormNumberField
        control={control}
        name={`${name}.level`}
        label={name === 'allLights' ? 'Light intensity' : `${label} intensity`}
        unit="%"
        isInteger
      />
    </Stack>
  );
}

function setSameForAllLights(
  { getValues, setValue, clearErrors }: UseFormReturn<ProfileValues>,
  isSame: boolean,
): void {
  const values = getValues();
  const sharedTiming = getSharedTiming(values.lights);
  if (isSame) {
    setValue('allLights', sharedTiming, { shouldDirty: true });
  } else if (!isEqual(values.allLights, sharedTiming)) {
    // Without an edit in between, switching back restores each light's own schedule.
    setValue('lights', getEffectiveLights(values), { shouldDirty: true });
  }
  setValue('isSameForAllLights', isSame, { shouldDirty: true });
  clearErrors(['allLights', 'lights']);
}

export function LightsCard({ form }: { form: UseFormReturn<ProfileValues> }): ReactElement {
  const { control } = form;
  const channels = useLiveState((state) => state.channels);
  const isSame = useWatch({ control, name: 'isSameForAllLights' });
  const channelIndexes = useWatch({
    control,
    name: 'lights',
    compute: (lights) => lights.map(({ channelIndex }) => channelIndex),
  });
  return (
    <Card title="Lights">
      <SchedulePreview control={control} />
      <Row gap="md" justify="space-between">
        <Text aria-hidden weight="semibold">
          {SAME_FOR_ALL_LABEL}
        </Text>
        <Switch
          label={SAME_FOR_ALL_LABEL}
          value={isSame}
          onValueChange={(value) => setSameForAllLights(form, value)}
        />
      </Row>
      {isSame && <TimingFields control={control} name="allLights" label="Lights" />}
      {!isSame &&
        channelIndexes.map((channelIndex, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <TimingFields
              control={control}
              name={`lights.${index}`}
              label={getLightLabel(channels, channelIndex)}
            />
          </Fragment>
        ))}
      <EnergyPreview control={control} />
    </Card>
  );
}
