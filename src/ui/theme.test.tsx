import { NOTICE_APPEARANCE } from './Notice';
import { TAG_TONES } from './Tag';
import { DARK_THEME, getTint, LIGHT_THEME, type ColorName } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const BACKGROUNDS: ColorName[] = ['background', 'surface'];

function parseChannel(hexColor: string, index: number) {
  return parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index) || 'ff', 16) / 255;
}

/** Returns the WCAG 2 relative luminance of `color`, composited over the opaque `baseColor`. */
function getLuminance(color: string, baseColor = color) {
  const alpha = parseChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = alpha * parseChannel(color, index) + (1 - alpha) * parseChannel(baseColor, index);
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(textColor: string, fillColor: string, baseColor?: string) {
  const luminances = [getLuminance(textColor), getLuminance(fillColor, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the WCAG contrast of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('text contrast in the %s theme', (_name, { colors }) => {
  it('is sufficient on a primary button', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(BACKGROUNDS)('on %s', (background) => {
    function getContrastOnTint(textColor: ColorName, tintColor: ColorName) {
      return getContrast(colors[textColor], getTint(colors[tintColor]), colors[background]);
    }

    it.each<ColorName>(['text', ...TAG_TONES])('is sufficient for %s text', (color) => {
      expect(getContrast(colors[color], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(TAG_TONES)('is sufficient in a tag with tone %s', (tone) => {
      expect(getContrastOnTint(tone, tone)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(Object.entries(NOTICE_APPEARANCE))(
      'is sufficient in a notice with tone %s',
      (_tone, { color }) => {
        const contrasts = [getContrastOnTint('text', color), getContrastOnTint('accent', color)];

        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );
  });
});
