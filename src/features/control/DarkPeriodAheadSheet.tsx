import type { ReactElement } from 'react';

import { OVERRIDE_MINUTES } from '../../domain/channel';
import { formatDuration } from '../../domain/formatter';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { useSettings } from '../../state/AppRuntimeContext';
import { useFormatter } from '../../state/ControllerScope';
import { useNow } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

interface DarkPeriodAheadSheetProps {
  channelLabel: string;
  darkStartMs: number;
  onSelect(overrideMin: number): void;
  onClose(): void;
}

export function DarkPeriodAheadSheet({
  channelLabel,
  darkStartMs,
  onSelect,
  onClose,
}: DarkPeriodAheadSheetProps): ReactElement {
  const { defaultOverrideMin } = useSettings();
  const darkStartText = useFormatter().formatTime(darkStartMs);
  const minutesUntilDark = Math.floor((darkStartMs - useNow(SECOND_MS)) / MINUTE_MS);
  const canEndInTime = minutesUntilDark >= OVERRIDE_MINUTES.min;
  const shortMin = Math.max(minutesUntilDark, OVERRIDE_MINUTES.min);
  const defaultText = formatDuration(defaultOverrideMin);
  return (
    <Sheet title={`The dark period starts at ${darkStartText}`} onClose={onClose}>
      <Text color="textMuted">
        {`This change would keep ${channelLabel} on for ${defaultText}, into the dark period. Light at night can stress plants and delay flowering.`}
      </Text>
      <Stack gap="sm" style={{ marginTop: spacing.sm }}>
        <Button
          label={canEndInTime ? `End it by ${darkStartText}` : `End it in ${formatDuration(shortMin)}`}
          onPress={() => onSelect(shortMin)}
        />
        <Button
          label={`Keep it on for ${defaultText}`}
          variant="secondary"
          onPress={() => onSelect(defaultOverrideMin)}
        />
      </Stack>
    </Sheet>
  );
}
