import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SCAN_DURATION_MS } from '../../state/discovery/controllerScan';
import type { ControllerScan } from '../../state/discovery/useControllerScan';
import { useNow } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { HeroRings } from '../../ui/HeroRings';
import { ProgressBar } from '../../ui/ProgressBar';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

const PROGRESS_INTERVAL_MS = 100;
/** On a smaller screen, the rings would push the results out of view. */
const MIN_WIDTH_FOR_RINGS = 330;

function ScanProgress({ startedAtMs }: { startedAtMs: number | null }): ReactElement {
  const nowMs = useNow(PROGRESS_INTERVAL_MS);
  const elapsedMs = startedAtMs === null ? 0 : nowMs - startedAtMs;
  return <ProgressBar label="Search progress" progress={elapsedMs / SCAN_DURATION_MS} />;
}

function describeResults(controllerCount: number): string {
  return controllerCount === 1 ? '1 controller found' : `${controllerCount} controllers found`;
}

export function ScanSummary({ scan }: { scan: ControllerScan }): ReactElement {
  const isScanning = scan.status === 'scanning';
  const hasResults = scan.controllers.length > 0;
  const title = hasResults ? describeResults(scan.controllers.length) : 'Searching your Wi-Fi…';
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_RINGS);
  useAnnouncement(title);
  return (
    <Stack gap="xs" align="center">
      {!isNarrow && <HeroRings icon={Wifi} size={200} isPulsing={isScanning} />}
      <Stack aria-live="polite" style={styles.title}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
      </Stack>
      <Text color="textMuted" align="center">
        {hasResults ? 'Tap a controller to continue.' : 'This takes up to 15 seconds.'}
      </Text>
      <Stack justify="center" style={styles.progress}>
        {isScanning ? (
          <ScanProgress startedAtMs={scan.startedAtMs} />
        ) : (
          <Button label="Search again" variant="text" onPress={scan.restartScan} />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
  // As tall as the button that replaces the bar, so that the results do not move under a finger.
  progress: { minWidth: 200, minHeight: MIN_TOUCH_SIZE },
});
