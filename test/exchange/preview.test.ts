import { createSong, listProblems, listSongs, listTitlesBySet, previewCsv } from './helpers';

describe('sets', () => {
  test('names that differ in case and outer spaces are one set', () => {
    expect(listTitlesBySet(previewCsv('Set,Song\nGig,A\nEncore,B\n GIG ,C'))).toEqual([
      ['Gig', ['A', 'C']],
      ['Encore', ['B']],
    ]);
  });

  test('the file names the songs above the first set cell', () => {
    expect(listTitlesBySet(previewCsv('Setlist,Song\n,A\nEncore,B', 'Vol. 2.CSV'))).toEqual([
      ['Vol. 2', ['A']],
      ['Encore', ['B']],
    ]);
  });

  test('a file with no name uses the fallback name', () => {
    expect(previewCsv('Song\nA', '').sets[0].name).toBe('Imported songs');
  });

  test('a skipped row still starts its set', () => {
    expect(listTitlesBySet(previewCsv('Setlist,Song,Key\nEncore,,G\n,A,G'))).toEqual([
      ['Encore', ['A']],
    ]);
  });

  test('a row with only a set name is a heading when the next row continues it', () => {
    const preview = previewCsv('Setlist,Song\nEncore,\n,A');

    expect(listTitlesBySet(preview)).toEqual([['Encore', ['A']]]);
    expect(preview.problems).toEqual([]);
  });

  test('any other row with only a set name has no title', () => {
    expect(listProblems(previewCsv('Set,Song\nGig,\nGig,A'))).toEqual([[2, 'missingTitle']]);
  });

  test('long names with the same prefix stay separate sets', () => {
    const prefix = 'x'.repeat(60);
    const preview = previewCsv(`Set,Song\n${prefix}1,A\n,B\n${prefix}2,C`);

    expect(listTitlesBySet(preview)).toEqual([
      [prefix, ['A', 'B']],
      [`${'x'.repeat(56)} (2)`, ['C']],
    ]);
    expect(listProblems(preview)).toEqual([
      [2, 'truncated'],
      [4, 'truncated'],
    ]);
  });
});

describe('rows', () => {
  test('a repeated header is not a song', () => {
    const preview = previewCsv('Song,Key\nA,G\nSONG,KEY\nB,G');

    expect(listTitlesBySet(preview)).toEqual([['Band', ['A', 'B']]]);
    expect(preview.problems).toEqual([]);
  });

  test('a song may be called like its column', () => {
    expect(listSongs(previewCsv('Song,Key\nSong,'))).toEqual([createSong('Song')]);
  });

  test('a later header with another column order gives a warning', () => {
    expect(listProblems(previewCsv('Song,Key\nA,G\nKey,Song\nG,B'))).toEqual([
      [3, 'possibleHeader'],
    ]);
  });

  test('the labels of a calendar grid give a warning', () => {
    const weeks = ['Blue Road', 'Low Tide', 'Moth Waltz', 'Kite Season'].map(
      title => `Midweek,\nSongs,${title}\nClosing,`,
    );

    expect(previewCsv(weeks.join('\n')).problems).toContainEqual(
      expect.objectContaining({ code: 'repeatedTitles', text: 'Closing' }),
    );
  });

  test('a song in every set gives no warning', () => {
    expect(previewCsv('Setlist,Song\nPub,A\nFair,A\nClub,A').problems).toEqual([]);
  });

  test('a second column with the same header gives a warning', () => {
    expect(previewCsv('Song,Key,,Key\nA,G,,B').problems).toMatchObject([
      { code: 'duplicateColumn', letter: 'D' },
    ]);
  });

  test('a skipped row has no warnings', () => {
    expect(listProblems(previewCsv('Song,BPM\n,fast'))).toEqual([[2, 'missingTitle']]);
  });
});

describe('cells', () => {
  test.each(['120', '120.0', '120,0', '120 bpm'])('BPM "%s" is 120', text => {
    expect(listSongs(previewCsv(`Song;BPM\nA;${text}`))[0].bpm).toBe(120);
  });

  test.each(['96.5', 'fast', '19', '301'])('BPM "%s" is left empty with a warning', text => {
    const preview = previewCsv(`Song;BPM\nA;${text}`);

    expect(listSongs(preview)).toEqual([createSong('A')]);
    expect(preview.problems).toMatchObject([{ level: 'warning', field: 'bpm', text }]);
  });

  test('long text is truncated between characters, with a warning', () => {
    const preview = previewCsv(`Song,Key\nA,${'🎸'.repeat(13)}`);

    expect(listSongs(preview)[0].key).toBe('🎸'.repeat(12));
    expect(preview.problems).toMatchObject([{ code: 'truncated', field: 'key', maxLength: 12 }]);
  });
});

test('the summary lists the rows and columns that are left out', () => {
  expect(previewCsv('Spring tour,,\nSong,Fee,Year\nA,2,').sheets).toMatchObject([
    { leadingRowCount: 1, ignoredColumns: [{ headerText: 'Fee' }] },
  ]);
});

test.each([
  ['', 'empty'],
  ['1,G\n2,A', 'noTitleColumn'],
  ['Song,Key\n,G', 'noSongs'],
])('%j gives an empty preview with reason %s', (text, ignoredReason) => {
  expect(previewCsv(text)).toMatchObject({ songCount: 0, sheets: [{ ignoredReason }] });
});
