import { SETLIST_COLORS } from '../../src/model/setlist';
import { getSetlistTint, THEMES } from '../../src/theme/palettes';

const SCORE_TOKENS = ['score1', 'score2', 'score3', 'score4', 'score5'];
const TEXT_TOKENS = ['ink', 'muted', 'accent', 'danger', 'warning', 'success', 'hint'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function compositeColors(translucentHex: string, backgroundHex: string) {
  const foreground = Buffer.from(translucentHex.slice(1), 'hex');
  const alpha = foreground[3] / 255;
  const channels = Buffer.from(backgroundHex.slice(1), 'hex').map(
    (value, index) => foreground[index] * alpha + value * (1 - alpha),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

describe.each(Object.entries(THEMES))('the %s palette', (_name, theme) => {
  describe.each(['page', 'surface', 'raised', 'accentTint', 'hintTint'])('on %s', background => {
    test.each(TEXT_TOKENS)('%s text has a contrast of 4.5', token => {
      expect(getContrastRatio(theme[token], theme[background])).toBeGreaterThanOrEqual(4.5);
    });

    test('outlines have a contrast of 3', () => {
      expect(getContrastRatio(theme.outline, theme[background])).toBeGreaterThanOrEqual(3);
    });
  });

  test('text on the accent fill has a contrast of 4.5', () => {
    expect(getContrastRatio(theme.onAccent, theme.accent)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SCORE_TOKENS)('text on the %s fill has a contrast of 4.5', token => {
    expect(getContrastRatio(theme.onSwatch, theme[token])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(SETLIST_COLORS))(
    'muted text on the %s tint has a contrast of 4.5',
    (_color, hex) => {
      const tint = compositeColors(getSetlistTint(hex), theme.page);
      expect(getContrastRatio(theme.muted, tint)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(Object.entries(SETLIST_COLORS))('text on %s has a contrast of 4.5', (_color, hex) => {
    expect(getContrastRatio(theme.onSwatch, hex)).toBeGreaterThanOrEqual(4.5);
  });
});
