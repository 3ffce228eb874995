import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { FakeAuthenticator } from '../fakes/FakeAuthenticator';
import { SystemButton } from '../fakes/SystemButton';
import { useSystemColors } from '../fakes/useSystemColors';

/** Stands in for the system's biometric and passcode prompt. */
export function AuthenticationPrompt({
  authenticator,
}: {
  authenticator: FakeAuthenticator;
}): ReactElement | null {
  const colors = useSystemColors();
  const prompt = useSyncExternalStore(
    useCallback((listener) => authenticator.subscribe(listener), [authenticator]),
    () => authenticator.getPendingPrompt(),
  );
  if (!prompt) {
    return null;
  }

  return (
    <View style={styles.backdrop}>
      <View
        role="dialog"
        aria-label="System prompt"
        style={[styles.panel, { backgroundColor: colors.panel }]}
      >
        <Text style={[styles.title, { color: colors.text }]}>{prompt.promptMessage}</Text>
        <Text style={[styles.caption, { color: colors.text }]}>
          {prompt.allowPasscode ? 'Simulated biometrics or passcode' : 'Simulated biometrics'}
        </Text>
        <SystemButton label="Succeed" onPress={() => authenticator.resolvePrompt('success')} />
        <SystemButton label="Fail" onPress={() => authenticator.resolvePrompt('failure')} />
        <SystemButton label="Cancel" onPress={() => authenticator.resolvePrompt('failure')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000066',
  },
  panel: { width: 270, borderRadius: 14, padding: 16, gap: 4 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
  caption: { fontSize: 13, textAlign: 'center', marginBottom: 8 },
});
