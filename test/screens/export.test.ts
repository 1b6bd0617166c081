import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { listSets, previewFile } from '../exchange/helpers';
import { renderApp } from '../support/renderApp';
import { SCORED_GIG } from '../support/sampleSetlists';
import { getControl, pressButtons, pressControl, settleScreen } from '../support/screenActions';

// Small limits, so that a few songs exceed them.
jest.mock('../../src/exchange/limits', () => ({
  ...jest.requireActual('../../src/exchange/limits'),
  MAX_ROW_COUNT: 30,
  MAX_FILE_BYTE_COUNT: 15_000,
  MAX_UNPACKED_BYTE_COUNT: 80_000,
}));

const GIG = { ...SCORED_GIG, date: '2027-05-03', sections: [{ name: 'Encore', startPosition: 3 }] };
const RANDOM_TEXT = String.fromCodePoint(
  ...fc.sample(fc.noBias(fc.integer({ min: 0x4e00, max: 0x9fff })), { seed: 1, numRuns: 8000 }),
);

function createSongs(count, getNotes) {
  return Array.from({ length: count }, (_, index) => ({ title: 'Fog', notes: getNotes(index) }));
}

test('an empty setlist is said to be left out', async () => {
  await renderApp([GIG, { name: 'Ideas', songs: [] }]);
  await pressButtons('Settings', 'Export to Excel');

  expect(screen.getByText('“Ideas” has no songs and is left out.')).toBeVisible();
});

test('all setlists are exported in library order, whichever one was preselected', async () => {
  const { services } = await renderApp([SCORED_GIG, { ...SCORED_GIG, name: 'Monday' }]);
  fireEvent(getControl(/^Monday/), 'longPress');
  await settleScreen();
  await pressButtons(/^Export/);
  await pressControl(/^All setlists/, 'radio');
  await pressButtons('Export and share');

  const [, file] = services.fileExchange.shareFile.mock.calls[0];
  expect(listSets(previewFile(file.bytes)).map(set => set.name)).toEqual(['Sunday', 'Monday']);
});

test.each([
  ['rows', createSongs(30, () => ''), []],
  [
    'file size',
    createSongs(2, index => RANDOM_TEXT.substr(index * 4000, 4000)),
    ['Export and share'],
  ],
  [
    'unpacked size',
    createSongs(25, index => String(index).padEnd(4000, 'a')),
    ['Export and share'],
  ],
])(
  'a library over the limit on %s is exported one setlist at a time',
  async (_, songs, buttons) => {
    const { services } = await renderApp([GIG, { name: 'Archive', songs }]);
    await pressButtons('Settings', 'Export to Excel', ...buttons);
    expect(screen.getByText(/too large to import again/)).toBeVisible();
    await pressButtons('Export one at a time', 'Export and share');

    const files = services.fileExchange.shareFile.mock.calls.map(([, file]) => file);
    expect(files.flatMap(file => listSets(previewFile(file.bytes)))).toMatchObject([
      { name: 'Sunday', date: GIG.date, sections: GIG.sections },
    ]);
  },
);
