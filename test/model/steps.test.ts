import { runSteps, runStepsInSlices, runStepsWithProgress } from '../../src/model/runSteps';
import { mapInPhases, mapInSteps, processBatches, scaleSteps } from '../../src/model/steps';

const doubleInSteps = values => mapInSteps(values, value => value * 2, 1);

test('steps that run in slices give the result of steps that run at once', async () => {
  const result = await runStepsInSlices(doubleInSteps([1, 2]), new AbortController().signal);

  expect(result).toEqual(runSteps(doubleInSteps([1, 2])));
});

test('no step runs after a cancellation', async () => {
  const controller = new AbortController();
  const transform = jest.fn();
  const steps = mapInSteps([1, 2, 3], transform, 1);

  expect(await runStepsInSlices(steps, controller.signal, () => controller.abort())).toBeNull();
  expect(transform).toHaveBeenCalledTimes(1);
});

test('a step without a fraction reports the previous fraction', async () => {
  const onProgress = jest.fn();

  await runStepsWithProgress([undefined, 0.5, undefined].values(), onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [0.5], [0.5]]);
});

test('scaleSteps maps fractions into its range', () => {
  expect([...scaleSteps(doubleInSteps([1, 2]), 0.5, 1)]).toEqual([0.75, 1]);
});

test('mapInPhases gives each item an equal range', () => {
  expect([...mapInPhases([[1, 2], []], doubleInSteps)]).toEqual([0.25, 0.5, 0.5, 1]);
});

test('processBatches passes every item once, with the index of its batch', () => {
  const items = Array.from({ length: 250 }, (_, index) => index);
  const copy = [];

  runSteps(processBatches(items, (batch, start) => copy.splice(start, 0, ...batch)));

  expect(copy).toEqual(items);
});
