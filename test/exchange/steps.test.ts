import { readImportFile } from '../../src/exchange/read/readImportFile';
import { runSteps, runStepsInSlices } from '../../src/exchange/steps';
import { readFixture } from './helpers';

const createSteps = () => readImportFile('Band.xlsx', readFixture('two-sets.xlsx'));

test('a file read in slices equals the file read at once', async () => {
  const file = await runStepsInSlices(createSteps(), new AbortController().signal);

  expect(file).toEqual(runSteps(createSteps()));
});

test('no step runs after a cancellation', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  expect(await runStepsInSlices(createSteps(), controller.signal, onProgress)).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});
