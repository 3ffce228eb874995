import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Appearance } from './appearance';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { getTint, radius, spacing, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

export type NoticeTone = 'info' | 'warning' | 'danger';

export const NOTICE_APPEARANCE: Record<NoticeTone, Appearance> = {
  info: { icon: Info, color: 'textMuted' },
  warning: { icon: TriangleAlert, color: 'warning' },
  danger: { icon: CircleAlert, color: 'danger' },
};

interface NoticeProps {
  tone?: NoticeTone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  actions?: Action[];
}

export function Notice({ tone = 'info', icon, title, message, actions = [] }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { icon: defaultIcon, color } = NOTICE_APPEARANCE[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message) : undefined);
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: getTint(colors[color]) }]}>
      <Icon icon={icon ?? defaultIcon} color={color} />
      <Stack flex={1}>
        <Stack accessible role={isAlert ? 'alert' : undefined} aria-live={isAlert ? 'polite' : undefined}>
          {title !== undefined && (
            <Text weight="bold" style={styles.text}>
              {title}
            </Text>
          )}
          {message !== undefined && <Text style={styles.text}>{message}</Text>}
        </Stack>
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" align="left" {...action} />
            ))}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.button },
  text: { fontSize: 14 },
  // The buttons' touch targets extend into the padding.
  actions: { columnGap: spacing.xl, marginTop: -spacing.xs, marginBottom: -10 },
});
