import nativeColors from '../../assets/nativeColors.json';
import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme';

it('keeps the native colors equal to the theme', () => {
  expect({ light: LIGHT_THEME.colors, dark: DARK_THEME.colors }).toMatchObject(nativeColors);
});
