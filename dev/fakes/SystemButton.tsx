import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { useSystemColors } from './useSystemColors';

interface SystemButtonProps {
  label: string;
  onPress(): void;
}

export function SystemButton({ label, onPress }: SystemButtonProps): ReactElement {
  const colors = useSystemColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.dimmed]}
    >
      <Text style={[styles.label, { color: colors.tint }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.4 },
  label: { fontSize: 17, fontWeight: '600' },
});
