import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';

import { FONT_FAMILIES } from './theme';

/** The argument for expo-font's `useFonts`. */
export const FONTS = {
  [FONT_FAMILIES.medium]: Manrope_500Medium,
  [FONT_FAMILIES.semibold]: Manrope_600SemiBold,
  [FONT_FAMILIES.bold]: Manrope_700Bold,
};
