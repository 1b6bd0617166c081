import fc from 'fast-check';

import { runSteps } from '../../src/model/runSteps';
import { detectLayouts } from '../../src/exchange/parse/layout';
import { createPreview } from '../../src/exchange/parse/preview';
import { sectionFieldsSchema } from '../../src/model/section';
import { setlistFieldsSchema } from '../../src/model/setlist';
import { songFieldsSchema } from '../../src/model/songSchemas';
import { listSets } from './helpers';

const SEED = 18;
const HEADERS =
  'Title|Song|Set|Setlist|Section|Key|Our key|Mode|Tempo|Time|Length|Meter|Date|Capo|Notes|Set 1|#';
const VALUES =
  'Fog|Rain|Set 2|Encore|Break|== A ==|Total|TRUE|x|0|1|9|-1|96.5|3:40|99:99|3/4|4-Mar|2027-02-30|03/05/2027|3.5.27|F#m|minor';

const cellArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...VALUES.split('|')) },
  { weight: 3, arbitrary: fc.constant('') },
  fc.constantFrom(...HEADERS.split('|')),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(`a${'🎸'.repeat(99)}`, `${' '.repeat(400)}x`, '\ud83c', 'a\r\nb'),
);
const headerArbitrary = fc.array(fc.constantFrom(...HEADERS.split('|')), { maxLength: 6 });

function createRow(texts, index) {
  const cells = [];
  texts.forEach((text, columnIndex) => text.trim() && (cells[columnIndex] = text));
  return { rowNumber: index + 1, cells };
}

test('any table gives only sets that can be stored as they are', () => {
  const bodyArbitrary = fc.array(fc.array(cellArbitrary, { maxLength: 6 }));
  fc.assert(
    fc.property(headerArbitrary, bodyArbitrary, (header, body) => {
      const rows = [header, ...body].map(createRow).filter(row => row.cells.length > 0);
      const tables = [{ sheetName: null, isHidden: false, rows }];
      const preview = runSteps(
        createPreview({ fileName: '', tables }, runSteps(detectLayouts(tables)), 'Gig'),
      );

      for (const { songs, sections, ...setlist } of listSets(preview)) {
        expect(setlistFieldsSchema.omit({ color: true }).parse(setlist)).toEqual(setlist);
        expect(songFieldsSchema.array().min(1).parse(songs)).toEqual(songs);
        expect(sectionFieldsSchema.array().parse(sections)).toEqual(sections);
        const positions = [...sections.map(section => section.startPosition), songs.length];
        expect(positions).toEqual([...positions].sort((a, b) => a - b));
      }
    }),
    { seed: SEED, numRuns: 1000 },
  );
});
