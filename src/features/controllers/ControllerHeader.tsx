import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useController } from '../../state/ControllerScope';
import { useAddressSearch } from '../../state/discovery/useAddressSearch';
import { useLiveState } from '../../state/liveHooks';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { CONNECTION_BADGES, ConnectionBadge } from './ConnectionBadge';
import { SwitcherSheet } from './SwitcherSheet';

const MIN_INLINE_BADGE_WIDTH = 340;
/** A longer name is set in smaller type. */
const MAX_TITLE_LENGTH = 15;

/** Tells a screen reader when the data stops or starts being live. The notices announce the other statuses. */
function AnnouncedBadge(): ReactElement {
  const status = useLiveState((state) => state.status);
  useAnnouncement(
    status === 'Online' || status === 'Stale' ? `Connection: ${CONNECTION_BADGES[status].label}` : undefined,
  );
  return (
    <View aria-live="polite" collapsable={false}>
      <ConnectionBadge />
    </View>
  );
}

export function ControllerHeader(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { name } = useController();
  const isNarrow = useIsNarrowLayout(MIN_INLINE_BADGE_WIDTH);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  // The header outlives the tabs' notices, so a notice that remounts does not start another scan.
  useAddressSearch();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Row gap="xs">
        <Touchable
          aria-label={`${name}, switch controller`}
          aria-expanded={isSwitcherOpen}
          onPress={() => setIsSwitcherOpen(true)}
          style={styles.switcherButton}
        >
          <Text
            role="heading"
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
          <Icon icon={ChevronDown} color="textMuted" />
        </Touchable>
        {!isNarrow && <AnnouncedBadge />}
        <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      </Row>
      {isNarrow && (
        <Row style={styles.badgeRow}>
          <AnnouncedBadge />
        </Row>
      )}
      {isSwitcherOpen && <SwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: spacing.lg, paddingEnd: spacing.sm },
  switcherButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.sm,
  },
  badgeRow: { paddingBottom: spacing.xs },
});
