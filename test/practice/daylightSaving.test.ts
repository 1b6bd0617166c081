import { runScript } from '../support/runScript';

test('a 4 becomes due at the fifth local midnight across a daylight saving change', () => {
  const cases = [
    // 28 March has 23 hours.
    {
      timeZone: 'Europe/Berlin',
      scoredAt: '2027-03-25T23:59+01:00',
      checkTimes: ['2027-03-29T23:59+02:00', '2027-03-30T00:00+02:00'],
    },
    // 7 November has 25 hours.
    {
      timeZone: 'America/Los_Angeles',
      scoredAt: '2027-11-03T00:00-07:00',
      checkTimes: ['2027-11-07T23:59-08:00', '2027-11-08T00:00-08:00'],
    },
    // 4 November 2018 began at 01:00.
    {
      timeZone: 'America/Sao_Paulo',
      scoredAt: '2018-10-30T12:00-03:00',
      checkTimes: ['2018-11-03T23:59-03:00', '2018-11-04T01:00-02:00'],
    },
  ];

  const { stdout } = runScript('test/practice/printReasonsInTimeZone.ts', JSON.stringify(cases));

  expect(JSON.parse(stdout)).toEqual(
    ['2027-03-30', '2027-11-08', '2018-11-04'].map(dueDate => [
      { kind: 'upcoming', dueDate },
      { kind: 'stale', dayCount: 5 },
    ]),
  );
});
