import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { calculateCost } from '../../../domain/energy/price';
import { projectLightEnergy } from '../../../domain/profiles/lighting';
import type { ProfileValues } from '../../../domain/profiles/profileValues';
import { useSettings } from '../../../state/AppRuntimeContext';
import { useFormatter } from '../../../state/ControllerScope';
import { useLiveState } from '../../../state/liveHooks';
import { Divider } from '../../../ui/Divider';
import { StatisticsRow, type Statistic } from '../../../ui/StatisticsRow';
import { Text } from '../../../ui/Text';
import { useDraftSchedule } from './useDraftSchedule';

/** The lights' projected daily energy and cost. Renders nothing until the controller's channels are known. */
export function EnergyPreview({ control }: { control: Control<ProfileValues> }): ReactNode {
  const formatter = useFormatter();
  const { energyPrice, currency } = useSettings();
  const channels = useLiveState((state) => state.channels);
  const { dailyKWh, unratedLights } = projectLightEnergy(useDraftSchedule(control), channels);
  if (channels.length === 0) {
    return null;
  }

  const statistics: Statistic[] = [
    { label: 'Energy per day', value: `${formatter.formatNumber(dailyKWh, 2)} kWh` },
  ];
  const sentences = ['Projected from the lights’ rated watts.'];
  if (unratedLights.length > 0) {
    sentences.push(
      `Not counted, for lack of a rating: ${unratedLights.map(({ label }) => label).join(', ')}.`,
    );
  }
  if (energyPrice === null) {
    sentences.push('Set an energy price in Settings to see the cost.');
  } else {
    statistics.push({
      label: 'Cost per day',
      value: formatter.formatMoney(calculateCost(dailyKWh, energyPrice), currency),
    });
  }
  const isUnknown = dailyKWh === 0 && unratedLights.length > 0;
  return (
    <>
      <Divider />
      {!isUnknown && <StatisticsRow items={statistics} />}
      <Text variant="caption" color="textMuted">
        {isUnknown
          ? 'The lights have no rated watts, so their energy can’t be projected.'
          : sentences.join(' ')}
      </Text>
    </>
  );
}
