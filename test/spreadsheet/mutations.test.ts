import { runScript } from './runScript';

const SEED = 7;
const MUTATION_COUNT = 800;

test('each mutated file gives valid sets or a refusal, within limited memory and time', () => {
  const result = runScript(
    'test/spreadsheet/readMutations.ts',
    String(SEED),
    String(MUTATION_COUNT),
  );

  expect(result).toMatchObject({ status: 0, stderr: '' });
  const { read, refused } = JSON.parse(result.stdout);
  expect(read + refused).toBe(MUTATION_COUNT);
  expect(Math.min(read, refused)).toBeGreaterThan(0);
});
