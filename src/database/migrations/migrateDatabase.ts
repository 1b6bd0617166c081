import type { ProgressListener } from '../../model/runSteps';
import type { SqlConnection } from '../sqlDriver';
import { runTransaction } from '../sqlHelpers';
import { MigrationError, NewerDatabaseError } from '../store';
import { migrateToVersion1 } from './version1';
import { migrateToVersion2 } from './version2';

interface Migration {
  version: number;
  migrate(db: SqlConnection, onProgress?: ProgressListener): Promise<void> | void;
}

/** A released migration never changes, so its limits are literals, not the model's constants. */
const MIGRATIONS: readonly Migration[] = [
  { version: 1, migrate: migrateToVersion1 },
  { version: 2, migrate: migrateToVersion2 },
];

const LATEST_VERSION = MIGRATIONS.at(-1)!.version;

/** The drivers report SQLite's message, but not its result code. */
const CORRUPTION_MESSAGE_PATTERN =
  /malformed|not a database|constraint failed|no such (table|column)/;

/** A SyntaxError comes from a JSON column. */
function isCorruptionError(error: unknown): boolean {
  return error instanceof SyntaxError || CORRUPTION_MESSAGE_PATTERN.test(String(error));
}

function checkForeignKeys(db: SqlConnection): void {
  const violationCount = db.execute('PRAGMA foreign_key_check').length;
  if (violationCount > 0) {
    throw new Error(`FOREIGN KEY constraint failed for ${violationCount} rows`);
  }
}

async function applyMigrations(
  db: SqlConnection,
  storedVersion: number,
  onProgress?: ProgressListener,
): Promise<void> {
  // A migration that reads rows by their parent would silently drop an orphan.
  checkForeignKeys(db);
  for (const { version, migrate } of MIGRATIONS) {
    if (version > storedVersion) {
      await migrate(db, onProgress);
    }
  }
  checkForeignKeys(db);
  db.execute(`PRAGMA user_version = ${LATEST_VERSION}`);
  await onProgress?.(1);
}

/**
 * Upgrades the schema in one transaction, and leaves foreign keys enforced. Rejects with
 * MigrationError only for an intact library, and so not for a new or a corrupt file.
 */
export async function migrateDatabase(
  db: SqlConnection,
  onProgress?: ProgressListener,
): Promise<void> {
  const version = db.execute<{ user_version: number }>('PRAGMA user_version')[0]!.user_version;
  if (version > LATEST_VERSION) {
    throw new NewerDatabaseError(
      `Schema version ${version} exceeds the supported version ${LATEST_VERSION}`,
    );
  }
  if (version < LATEST_VERSION) {
    // A new file has no rows, so a slow first launch must not show an upgrade.
    const onUpgradeProgress = version === 0 ? undefined : onProgress;
    try {
      // Dropping a table would otherwise cascade. A transaction cannot change this setting.
      db.execute('PRAGMA foreign_keys = OFF');
      await runTransaction(db, () => applyMigrations(db, version, onUpgradeProgress));
      // Lets a frame render between the commit and the first screen.
      await onUpgradeProgress?.(1);
    } catch (error) {
      throw version === 0 || isCorruptionError(error)
        ? error
        : new MigrationError(`Migration from schema version ${version} failed`, { cause: error });
    }
  }
  db.execute('PRAGMA foreign_keys = ON');
}
