import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const MAX_HEAP_MEGABYTES = 256;
/** Only detects a hang, which Jest's own timeout cannot interrupt in synchronous code. */
const TIMEOUT_MS = 120_000;

/** Runs a TypeScript file in a process with limited memory and time. */
export function runScript(path, ...scriptArguments) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--import=tsx', path, ...scriptArguments],
    { cwd: join(__dirname, '../..'), encoding: 'utf8', timeout: TIMEOUT_MS },
  );
  return { status, stdout, stderr };
}
