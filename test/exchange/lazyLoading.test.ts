import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../../src/spreadsheet');

test('no module outside read/ and write/ loads a file format library', () => {
  const loadLibrary = jest.fn(() => ({}));
  for (const library of ['xlsx', 'chardet', 'fflate']) {
    jest.doMock(library, () => loadLibrary(library));
  }

  for (const fileName of readdirSync(SOURCE_DIRECTORY).filter(name => name.endsWith('.ts'))) {
    require(join(SOURCE_DIRECTORY, fileName));
  }

  expect(loadLibrary).not.toHaveBeenCalled();
});
