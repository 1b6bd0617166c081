import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { utils, write } from 'xlsx';

import { SpreadsheetError } from '../../src/exchange/errors';
import { detectLayouts } from '../../src/exchange/parse/layout';
import { createPreview } from '../../src/exchange/parse/preview';
import { readSpreadsheet } from '../../src/exchange/read/readSpreadsheet';
import { runSteps } from '../../src/model/runSteps';
import { groupBySection } from '../../src/model/songGroups';
import { EMPTY_SONG_FIELDS } from '../../src/model/song';

export const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/spreadsheets');

export function readFixture(fileName) {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, fileName)));
}

export function createSong(title, fields = {}) {
  return { ...EMPTY_SONG_FIELDS, title, ...fields };
}

export function createSet(name, songs, fields = {}) {
  return { name, date: null, sections: [], songs, ...fields };
}

/** `rowsBySheetName` maps each sheet's name to its rows of cells. */
export function createWorkbook(rowsBySheetName, editWorkbook = _workbook => {}) {
  const workbook = utils.book_new();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), sheetName);
  }
  editWorkbook(workbook);
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' }));
}

export function editSheetXml(bytes, editXml) {
  const path = 'xl/worksheets/sheet1.xml';
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, [path]: strToU8(editXml(strFromU8(parts[path]))) });
}

export function previewFile(bytes, fileName = 'Band.xlsx') {
  const spreadsheet = runSteps(readSpreadsheet(fileName, bytes));
  return runSteps(
    createPreview(spreadsheet, runSteps(detectLayouts(spreadsheet.tables)), 'Imported songs'),
  );
}

export function previewCsv(text, fileName = 'Band.csv') {
  return previewFile(strToU8(text), fileName);
}

export function listSets(preview) {
  return preview.sets.map(({ name, date, sections, songs }) => ({
    name,
    date,
    sections,
    songs: songs.map(song => song.fields),
  }));
}

export function listSongs(preview) {
  return listSets(preview).flatMap(set => set.songs);
}

export function listTitlesBySet(preview) {
  return listSets(preview).map(set => [set.name, set.songs.map(song => song.title)]);
}

/** Returns "A | Set 2: B C". */
export function formatOutline({ songs, sections }) {
  return groupBySection(songs, sections)
    .map(group => [
      group.section && `${group.section.name}:`,
      ...group.songs.map(song => song.title),
    ])
    .map(words => words.filter(Boolean).join(' '))
    .join(' | ');
}

export function listProblems(preview) {
  return preview.problems.map(problem => [problem.rowNumber, problem.code]);
}

/** Returns the SpreadsheetError that `readFile` throws, or null when it returns. */
export function catchRefusal(readFile) {
  try {
    readFile();
    return null;
  } catch (error) {
    if (error instanceof SpreadsheetError) {
      return error;
    }
    throw error;
  }
}
