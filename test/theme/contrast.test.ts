import { SETLIST_COLORS } from '../../src/model/setlist';
import { THEMES } from '../../src/theme/palettes';

const SCORE_TOKENS = ['score1', 'score2', 'score3', 'score4', 'score5'];
const TEXT_TOKENS = ['ink', 'muted', 'accent', 'danger', 'warning', ...SCORE_TOKENS];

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

describe.each(Object.entries(THEMES))('the %s palette', (_name, theme) => {
  describe.each(['page', 'surface'])('on %s', background => {
    test.each(TEXT_TOKENS)('%s text has a contrast of 4.5', token => {
      expect(getContrastRatio(theme[token], theme[background])).toBeGreaterThanOrEqual(4.5);
    });

    test('outlines have a contrast of 3', () => {
      expect(getContrastRatio(theme.outline, theme[background])).toBeGreaterThanOrEqual(3);
    });
  });

  test.each(['accent', ...SCORE_TOKENS])('text on a %s fill has a contrast of 4.5', token => {
    expect(getContrastRatio(theme.onAccent, theme[token])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(SETLIST_COLORS))('text on %s has a contrast of 4.5', (_color, hex) => {
    expect(getContrastRatio(theme.onSwatch, hex)).toBeGreaterThanOrEqual(4.5);
  });
});
