import {
  catchRefusal,
  createSong,
  listProblems,
  listSongs,
  previewCsv,
  previewFile,
} from './helpers';

describe('encodings', () => {
  const text = `Title,Key\n${'Blue Road,G\n'.repeat(300)}Coração,A\n`;

  test.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${text}`)],
    ['UTF-16LE', Buffer.from(text, 'utf16le')],
    ['UTF-16LE with a BOM', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-16BE with a BOM', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(text, 'latin1')],
  ])('reads %s whose only accents are at the end', (_, bytes) => {
    expect(listSongs(previewFile(bytes, 'Band.csv')).at(-1).title).toBe('Coração');
  });

  test('reads the punctuation of Windows-1252', () => {
    const bytes = Buffer.from('Title\nDon\x92t spend \x805', 'latin1');

    expect(listSongs(previewFile(bytes, 'Band.csv'))).toEqual([createSong('Don’t spend €5')]);
  });

  test.each([
    [
      'Spanish in Windows-1252',
      'Canci\xf3n;Artista;Tono\r\nMa\xf1ana;;G\r\nSue\xf1o azul;;G\r\n',
      'Mañana',
    ],
    [
      'Polish in Windows-1250',
      'Title\nMi\xb3o\x9c\xe6 w mie\x9ccie\nNie p\xb3acz\nPrze\xbfyj to sam',
      'Miłość w mieście',
    ],
    ['Japanese in Shift_JIS', `Title${'\n\x82\xd3\x82\xe9\x82\xb3\x82\xc6'.repeat(6)}`, 'ふるさと'],
  ])('reads %s', (_, byteText, expected) => {
    const preview = previewFile(Buffer.from(byteText, 'latin1'), 'Band.csv');

    expect(listSongs(preview)[0].title).toBe(expected);
  });

  test('warns about bytes that the encoding does not allow', () => {
    const bytes = Buffer.from('\xef\xbb\xbfTitle\nCaf\xe9 Lights', 'latin1');

    expect(listProblems(previewFile(bytes, 'Band.csv'))).toEqual([[2, 'undecodableText']]);
  });
});

test.each([
  ['semicolons', 'Title;Notes\nLow Tide;G, C, D, G'],
  ['tabs', 'Title\tNotes\nLow Tide\tG, C, D, G'],
  ['CR line ends', 'Title,Notes\rLow Tide,"G, C, D, G"\r'],
  ['a declared delimiter', 'sep=|\r\nTitle|Notes\r\nLow Tide|G, C, D, G'],
  ['trailing blank cells', 'Title;Notes\nLow Tide;G, C, D, G;;;'],
  ['a first cell that looks like markup', '<3;Title;Notes\nx;Low Tide;G, C, D, G'],
  ['a filled column under a blank header', 'Title;Notes;\nLow Tide;G, C, D, G;x'],
])('reads a file with %s', (_, text) => {
  const preview = previewCsv(text);

  expect(listSongs(preview)).toEqual([createSong('Low Tide', { notes: 'G, C, D, G' })]);
  expect(preview.problems).toEqual([]);
});

test('commas in a one-column list are text', () => {
  expect(listSongs(previewCsv('Song\nReady, Steady\nStop, Look'))).toEqual([
    createSong('Ready, Steady'),
    createSong('Stop, Look'),
  ]);
});

test('a quoted cell keeps its quotes and line breaks', () => {
  const preview = previewCsv('Title,Notes\n"Low" Tide,"""Stop""\r\n\r\nthen go,\nslowly"');

  expect(listSongs(preview)).toEqual([
    createSong('"Low" Tide', { notes: '"Stop"\n\nthen go,\nslowly' }),
  ]);
});

test('row numbers count empty rows, and a multi-line cell once', () => {
  expect(listProblems(previewCsv('Title,Notes\nLow Tide,"a\nb"\n\n,c'))).toEqual([
    [4, 'missingTitle'],
  ]);
});

test('an unquoted comma that shifts a cell beyond the header skips the row', () => {
  expect(listProblems(previewCsv('Title,Artist,Key\nReady, Steady,,F'))).toEqual([
    [2, 'tooManyCells'],
  ]);
});

test('an unquoted comma that shifts only blank cells beyond the header gives a warning', () => {
  expect(listProblems(previewCsv('Title,Artist,Key\nReady, Steady,,'))).toEqual([
    [2, 'possiblySplitCell'],
  ]);
});

test.each([
  ['the end of the file', 'Title,Key\nBlue Road,G\n"Low Tide,A\nHarbour,C'],
  ['a later quote', 'Title,Key\nBlue Road,G\n"Low Tide,A\n12" Mix,C\nHarbour,C'],
])('an unclosed quote that runs to %s is refused with its row', (_, text) => {
  expect(catchRefusal(() => previewCsv(text))).toMatchObject({
    code: 'unclosedQuote',
    rowNumber: 3,
  });
});
