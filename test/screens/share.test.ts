import { screen } from '@testing-library/react-native';

import { readNodeFontFile } from '../../dev/standIns/readNodeFontFile';
import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { pressButtons } from '../support/screenActions';

let fontBytes;

beforeAll(async () => {
  fontBytes = await readNodeFontFile('semiBold');
});

async function shareSongs(songs, format, readFontFile = async () => fontBytes) {
  const { services } = await renderApp([{ name: 'Friday Gig', songs }]);
  services.readFontFile = readFontFile;
  await pressButtons(/^Friday Gig/, 'Share', format);
  return services.fileExchange;
}

test('Text shares the set as a message', async () => {
  const { shareText } = await shareSongs(FRIDAY_GIG.songs.slice(0, 2), /^Text/);
  expect(shareText).toHaveBeenCalledWith(
    'Friday Gig',
    'Friday Gig\n\n1. Blue Road – Copper Lane (G, 120 bpm)\n2. Low Tide (Em)',
  );
});

test('Floor sheet names an unprintable title before it shares the PDF', async () => {
  const { shareFile } = await shareSongs([{ title: 'Катюша' }], /^Floor sheet/);
  expect(screen.getByText('Катюша')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();

  await pressButtons('Share anyway');
  expect(shareFile.mock.calls.map(([kind, file]) => [kind, file.name])).toEqual([
    ['pdf', 'Friday Gig.pdf'],
  ]);
});

test('a cancelled floor sheet is not shared', async () => {
  let resolveFont;
  const font = new Promise(resolve => (resolveFont = resolve));
  const { shareFile } = await shareSongs(FRIDAY_GIG.songs, /^Floor sheet/, () => font);
  await pressButtons('Cancel');
  resolveFont(fontBytes);
  await pressButtons('Share');
  expect(shareFile).not.toHaveBeenCalled();
});

test('a failed floor sheet closes its progress dialog and shows an error', async () => {
  await shareSongs(FRIDAY_GIG.songs, /^Floor sheet/, () => Promise.reject(new Error('ENOENT')));
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  expect(screen.queryByText('Preparing your set…')).toBeNull();
});

test('an empty set is not shared', async () => {
  const { shareText } = await shareSongs([], /^Text/);
  expect(screen.getByText('Add a song to this set first.')).toBeOnTheScreen();
  expect(shareText).not.toHaveBeenCalled();
});
