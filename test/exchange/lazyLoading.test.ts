import { join } from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../../src/exchange');

test('the modules that the preview needs load no file format library', () => {
  const loadLibrary = jest.fn(() => ({}));
  for (const library of ['xlsx', 'chardet', 'fflate']) {
    jest.doMock(library, () => loadLibrary(library));
  }

  for (const fileName of ['messages', 'parse/preview', 'parse/editLayout', 'plan/plan']) {
    require(join(SOURCE_DIRECTORY, fileName));
  }

  expect(loadLibrary).not.toHaveBeenCalled();
});
