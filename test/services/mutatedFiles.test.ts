import { runScript } from '../support/runScript';

const SEED = 7;
const MUTATION_COUNT = 800;

test.each([
  ['spreadsheet', 'test/exchange/readMutations.ts'],
  ['backup', 'test/services/restoreMutations.ts'],
])('each mutated %s is read or refused, within limited memory and time', (_kind, scriptPath) => {
  const result = runScript(scriptPath, String(SEED), String(MUTATION_COUNT));

  expect(result).toMatchObject({ status: 0, stderr: '' });
  const { read, refused } = JSON.parse(result.stdout);
  expect(read + refused).toBe(MUTATION_COUNT);
  expect(Math.min(read, refused)).toBeGreaterThan(0);
});
