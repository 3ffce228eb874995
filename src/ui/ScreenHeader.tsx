import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './theme';

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, trailing }: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The leading side matches the trailing side's width, which centers the title.
  const [trailingWidth, setTrailingWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <Row gap="sm" style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Row style={[styles.leading, { width: trailingWidth }]}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" color="text" onPress={onBack} />}
      </Row>
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <Row
        justify="flex-end"
        style={styles.trailing}
        onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
      >
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  leading: { minHeight: MIN_TOUCH_SIZE, maxWidth: '20%' },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, paddingEnd: spacing.xs },
});
