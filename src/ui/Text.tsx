import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import {
  FONT_FAMILIES,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from './theme';

// Large variants scale less, so that a value still fits its tile.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { hero: 1.2, value: 1.3, title: 1.4 };

const IsNestedContext = createContext(false);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

/** Defaults to body text. Inside another `Text`, it inherits the props that it does not set. */
export function Text({ variant, color, weight, align, style, children, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  return (
    <NativeText
      maxFontSizeMultiplier={variant && MAX_FONT_SCALES[variant]}
      style={[
        !isNested && { ...typography.body, color: colors.text, fontVariant: ['tabular-nums'], flexShrink: 1 },
        variant && typography[variant],
        color && { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
