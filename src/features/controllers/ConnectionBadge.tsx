import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ConnectionStatus } from '../../domain/connection';
import { useLiveState } from '../../state/liveHooks';
import { Tag, type TagTone } from '../../ui/Tag';

export const CONNECTION_BADGES: Record<ConnectionStatus, { label: string; tone: TagTone }> = {
  Connecting: { label: 'Connecting…', tone: 'textMuted' },
  Online: { label: 'Online', tone: 'accent' },
  Stale: { label: 'Stale', tone: 'warning' },
  Offline: { label: 'Offline', tone: 'danger' },
  AuthFailed: { label: 'Pair again', tone: 'danger' },
};

export function ConnectionBadge(): ReactElement {
  const badge = CONNECTION_BADGES[useLiveState((state) => state.status)];
  return (
    <View accessible role="status" aria-label={`Connection: ${badge.label}`}>
      <Tag {...badge} hasDot />
    </View>
  );
}
