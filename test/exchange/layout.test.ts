import { strToU8 } from 'fflate';

import { RESOURCE_LOADERS } from '../../src/locales/createI18n';
import { COLUMN_NAMES } from '../../src/exchange/parse/columnNames';
import { assignColumn, describeColumns } from '../../src/exchange/parse/editLayout';
import { createLayout, detectLayouts } from '../../src/exchange/parse/layout';
import { matchHeader } from '../../src/exchange/parse/matchHeader';
import { createPreview } from '../../src/exchange/parse/preview';
import { readSpreadsheet } from '../../src/exchange/read/readSpreadsheet';
import { runSteps } from '../../src/model/runSteps';
import { createSong, listSongs } from './helpers';

function readTable(text) {
  return runSteps(readSpreadsheet('Band.csv', strToU8(text))).tables[0];
}

function detectLayout(table) {
  return runSteps(detectLayouts([table]))[0];
}

describe('matchHeader', () => {
  test.each([
    [' TRACK_NAME ', 'title'],
    ['Nombre de la canción', 'title'],
    ['MUSICA', 'title'],
    ['Artist Name(s)', 'artist'],
    ['Original artist', 'artist'],
    ['Writer', 'artist'],
    ['ARTISTNAME', 'artist'],
    ['Start-Chord:', 'startChord'],
    ['Song key', 'key'],
    ['Tempo (BPM)', 'bpm'],
    ['B.P.M.', 'bpm'],
    ['Band notes', 'notes'],
    ['Set name', 'setlist'],
    ['Set #', 'setlist'],
    ['SongLength', 'lengthSeconds'],
    ['duration_ms', 'lengthSeconds'],
    ['Dauer in Minuten', 'lengthSeconds'],
    ['Time (mm:ss)', 'lengthSeconds'],
    ['time_signature', 'meter'],
  ])('"%s" names the %s', (text, field) => {
    expect(matchHeader(text).field).toBe(field);
  });

  test.each([
    'Song ID',
    'Song #',
    'Date added',
    'Start time',
    'Album title',
    'GenreName',
    'Set 1',
    'Set order',
  ])('"%s" names no field', text => {
    expect(matchHeader(text)).toBeUndefined();
  });

  test.each(COLUMN_NAMES)('no name of $field also names another field', names => {
    for (const name of `${names.common},${names.ambiguous}`.split(',')) {
      expect([name, matchHeader(name).field]).toEqual([name, names.field]);
    }
  });

  test.each(Object.keys(RESOURCE_LOADERS))('the field labels in %s work as headers', language => {
    const labels = RESOURCE_LOADERS[language]().app.song.fields;

    expect(Object.values(labels).map(label => matchHeader(label).field)).toEqual(
      Object.keys(labels),
    );
  });
});

describe('detectLayouts', () => {
  test.each([
    ['BPM beats Tempo', 'Song,Tempo,BPM\nLow Tide,slow,60', { title: 0, bpm: 2 }],
    ['Song beats Name', 'Name,Song\nAnn,Low Tide', { title: 1 }],
    ['durations are not BPM', 'Música,Tempo\nLow Tide,3:45', { title: 0, lengthSeconds: 1 }],
    ['running numbers are not titles', 'Song,Name\n1,Low Tide\n2,1979', { title: 1 }],
    ['track numbers are not titles', 'Track,Name\n1,Low Tide', { title: 1 }],
  ])('%s', (_, text, columnIndexes) => {
    expect(detectLayout(readTable(text)).columnIndexes).toEqual(columnIndexes);
  });

  test.each([
    ['below a title that is a column name', 'Setlist,\nSongs,\nSong,Key\nLow Tide,G', 3],
    ['below labelled values', 'Title:,Tour\nBand:,The Ferries\n\nSong,Key\nLow Tide,G', 4],
    ['beside empty columns', ',,,\n,,Song,Key\n,,Low Tide,G', 2],
    ['above a wider repetition', 'Song,Key,\nLow Tide,G,\nSong,Key,BPM\nBlue Road,A,90', 1],
  ])('finds the header %s', (_, text, rowNumber) => {
    expect(detectLayout(readTable(text)).headerRowNumber).toBe(rowNumber);
  });

  test('does not take a song for the header', () => {
    const table = readTable('Love Song,The Band\nName,Copper Lane\nLow Tide,The Ferries');

    expect(detectLayout(table).headerRowNumber).toBeNull();
  });
});

describe('changing a layout', () => {
  const layout = detectLayout(readTable('Low Tide,G'));

  test('assigning a field moves it and replaces the field of its new column', () => {
    expect(assignColumn(layout, 1, 'title').columnIndexes).toEqual({ title: 1 });
  });

  test('assigning null leaves the column out', () => {
    expect(assignColumn(layout, 1, null).columnIndexes).toEqual({ title: 0 });
  });

  test('a table with no header is read from its first row', () => {
    const tables = [readTable('Blue Road;G\nReady, Steady;Em')];

    expect(
      listSongs(runSteps(createPreview({ fileName: 'Band.csv', tables }, [layout], ''))),
    ).toEqual([createSong('Blue Road', { key: 'G' }), createSong('Ready, Steady', { key: 'Em' })]);
  });

  test('a chosen header row maps the columns by its own names', () => {
    const table = readTable('Song,Key\nLow Tide,G\nKey,Song\nA,Blue Road');

    expect(createLayout(table, 3).columnIndexes).toEqual({ key: 0, title: 1 });
  });

  test('any column can be added to the notes', () => {
    const table = readTable('Song,Year,Notes\nLow Tide,1998,Slow');
    const layouts = [assignColumn(detectLayout(table), 1, 'noteLine')];

    expect(
      listSongs(runSteps(createPreview({ fileName: '', tables: [table] }, layouts, 'Gig'))),
    ).toEqual([createSong('Low Tide', { notes: 'Slow\nYear: 1998' })]);
  });
});

test('describeColumns gives the letter, header, first value and role of each used column', () => {
  const gap = ','.repeat(26);
  const table = readTable(`Song${gap}Capo\nLow Tide\nBlue Road${gap}2`);

  expect(describeColumns(table, detectLayout(table))).toEqual([
    { columnIndex: 0, letter: 'A', headerText: 'Song', sampleText: 'Low Tide', role: 'title' },
    { columnIndex: 26, letter: 'AA', headerText: 'Capo', sampleText: '2', role: 'noteLine' },
  ]);
});
