// Restores mutated version 1 backups, which have no checksum, and prints how many gave each outcome.
// Arguments: SEED COUNT.
import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { BackupError } from '../../src/model/backup';
import { parseBackup } from '../../src/model/backupFormat/parseBackup';
import { applyEdit, createEditsArbitrary } from '../support/byteEdits';
import { createTestStore } from '../support/storeFixtures';

const TOKENS = ['"', ',', '0', '-', '1e99', 'null', '\\u0000', '\\ud800', ' ', '['.repeat(50_000)];

async function restoreMutations(seed: number, numRuns: number) {
  const backupBytes = readFileSync('test/fixtures/version1/backup.json');
  const store = await createTestStore();
  const outcomeCounts = { read: 0, refused: 0 };

  for (const edits of fc.sample(createEditsArbitrary(TOKENS), { seed, numRuns })) {
    try {
      const backup = await parseBackup(edits.reduce(applyEdit, backupBytes));
      await store.replaceLibrary(backup.library);
      outcomeCounts.read += 1;
    } catch (error) {
      if (!(error instanceof BackupError)) {
        throw error;
      }
      outcomeCounts.refused += 1;
    }
  }
  console.log(JSON.stringify(outcomeCounts));
}

restoreMutations(Number(process.argv[2]), Number(process.argv[3]));
