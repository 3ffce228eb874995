import { useNavigation } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { POLL_INTERVAL_MS } from '../../domain/connection';
import { isDayPeriod } from '../../domain/profiles/lightSchedule';
import { useController, useFormatter, useSession } from '../../state/ControllerScope';
import { useLiveState, useReadings } from '../../state/liveHooks';
import { useActiveProfile } from '../../state/queries/profiles';
import { useNow } from '../../state/useNow';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { spacing } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { SensorTile } from './SensorTile';
import { createTileModel, type TileContext } from './tileModel';
import { useTrendSeeds } from './useTrendSeeds';

const MIN_TWO_COLUMN_WIDTH = 340;

function useTileWidth(): number {
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  return useIsNarrowLayout(MIN_TWO_COLUMN_WIDTH) ? contentWidth : Math.floor((contentWidth - spacing.md) / 2);
}

function useTileContext(): TileContext {
  const { timeZone } = useController();
  const { sensors, channels, status, lastSeenAtMs, recentSamples } = useLiveState((state) => state);
  const formatter = useFormatter();
  const nowMs = useNow(POLL_INTERVAL_MS);
  const profile = useActiveProfile() ?? null;
  const seeds = useTrendSeeds(sensors);
  return {
    formatter,
    nowMs,
    profile,
    isOnline: status === 'Online',
    // Old values are compared with the targets of their own time.
    isDay: profile !== null && isDayPeriod(profile.lightSchedule, lastSeenAtMs ?? nowMs, timeZone),
    areLightsOn: channels.some(({ kind, on }) => kind === 'Light' && on),
    getSamples: (sensorId) => [...(seeds.get(sensorId) ?? []), ...(recentSamples.get(sensorId) ?? [])],
  };
}

export function SensorGridSkeleton(): ReactElement {
  const width = useTileWidth();
  return (
    <Row wrap gap="md">
      {[0, 1, 2, 3].map((index) => (
        <Skeleton
          key={index}
          width={width}
          height={130}
          label={index === 0 ? 'Loading readings' : undefined}
        />
      ))}
    </Row>
  );
}

export function SensorGrid(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const readings = useReadings();
  const context = useTileContext();
  const width = useTileWidth();
  const openSensor = useCallback(
    (sensorId: string) =>
      navigation.navigate('SensorDetail', { controllerId: session.controllerId, sensorId }),
    [navigation, session],
  );

  if (readings.length === 0) {
    return (
      <EmptyState
        icon={Thermometer}
        title="No sensors connected"
        message="Plug a sensor into the controller and it appears here."
        action={{ label: 'Check again', onPress: () => void session.refresh() }}
      />
    );
  }
  return (
    <Row wrap gap="md" align="stretch">
      {readings.map((reading) => (
        <SensorTile
          key={reading.id}
          {...createTileModel(reading, context)}
          width={width}
          onOpen={openSensor}
        />
      ))}
    </Row>
  );
}
