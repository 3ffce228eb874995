import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OVERRIDE_MINUTES } from '../../domain/channel';
import { findNumberError } from '../../domain/fieldSchemas';
import { formatDuration } from '../../domain/formatter';
import { parseDecimal } from '../../domain/number';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

const PRESET_MINUTES = [5, 15, 30, 60, 120, 240];

interface OverrideTimeSheetProps {
  title: string;
  message: string;
  /** The label of the button that submits a typed time. */
  submitLabel: string;
  onSelect(overrideMin: number): void;
  onClose(): void;
}

function CustomTimeForm({
  submitLabel,
  onSelect,
}: Pick<OverrideTimeSheetProps, 'submitLabel' | 'onSelect'>): ReactElement {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = findNumberError(text, { ...OVERRIDE_MINUTES, unit: 'min', isInteger: true });

  function submitTime(): void {
    const overrideMin = parseDecimal(text);
    setHasSubmitted(true);
    if (error === null && overrideMin !== null) {
      onSelect(overrideMin);
    }
  }

  return (
    <Stack gap="sm">
      <TextField
        label="Other time"
        unit="min"
        placeholder={`${OVERRIDE_MINUTES.min} to ${OVERRIDE_MINUTES.max}`}
        keyboardType="number-pad"
        value={text}
        error={hasSubmitted ? (error ?? undefined) : undefined}
        onChangeText={setText}
        onSubmitEditing={submitTime}
      />
      {text !== '' && <Button label={submitLabel} onPress={submitTime} />}
    </Stack>
  );
}

export function OverrideTimeSheet({
  title,
  message,
  submitLabel,
  onSelect,
  onClose,
}: OverrideTimeSheetProps): ReactElement {
  const minWidth = useIsNarrowLayout() ? '45%' : '30%';
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      <Row wrap gap="sm">
        {PRESET_MINUTES.map((minutes) => (
          <View key={minutes} style={{ flex: 1, minWidth }}>
            <Button
              variant="secondary"
              isCompact
              label={formatDuration(minutes)}
              onPress={() => onSelect(minutes)}
            />
          </View>
        ))}
      </Row>
      <CustomTimeForm submitLabel={submitLabel} onSelect={onSelect} />
    </Sheet>
  );
}
