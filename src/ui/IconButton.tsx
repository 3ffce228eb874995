import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { Icon } from './Icon';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
