import { getFirstWeekday } from '../../src/model/firstWeekday';

test.each([
  ['US', 0],
  ['BR', 0],
  ['GB', 1],
  ['DE', 1],
  ['EG', 6],
  ['', 1],
])('the week in region %j starts on day %i', (regionCode, expected) => {
  expect(getFirstWeekday(regionCode)).toBe(expected);
});
