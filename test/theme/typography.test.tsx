import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { fitText } from '../../src/theme/fitText';
import { THEMES } from '../../src/theme/palettes';
import { BodyText } from '../../src/theme/typography';

test('maxFontScale limits both the font size and the line height', () => {
  render(
    <ThemeProvider theme={{ ...THEMES.dark, fontScale: 2 }}>
      <BodyText maxFontScale={1.3}>Capo 2</BodyText>
    </ThemeProvider>,
  );

  expect(screen.getByText('Capo 2')).toHaveStyle({ fontSize: 26, lineHeight: 32 });
  expect(screen.getByText('Capo 2')).toHaveProp('allowFontScaling', false);
});

test.each([
  ['Gig', { size: 28, numberOfLines: 2 }],
  ['The Old Mill Inn, second night', { size: 20, numberOfLines: 2 }],
  ['Weihnachtskonzert', { size: 20, numberOfLines: 1 }],
])('"%s" fits a width of 150 as %j', (text, expected) => {
  const constraints = { maxWidth: 150, sizes: [28, 20], weight: 'semiBold', maxLineCount: 2 };
  expect(fitText(THEMES.dark, text, constraints)).toEqual(expected);
});
