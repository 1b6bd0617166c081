import type { SqlConnection } from '../sqlDriver';
import { runTransaction } from '../sqlHelpers';
import { MigrationError, NewerDatabaseError } from '../store';
import { migrateToVersion1 } from './version1';
import { migrateToVersion2 } from './version2';

/** A released migration never changes, so its limits are literals, not the model's constants. */
const MIGRATIONS = [
  { version: 1, migrate: migrateToVersion1 },
  { version: 2, migrate: migrateToVersion2 },
];

const LATEST_VERSION = MIGRATIONS.at(-1)!.version;

function applyMigrations(db: SqlConnection, storedVersion: number): void {
  for (const { version, migrate } of MIGRATIONS) {
    if (version > storedVersion) {
      migrate(db);
    }
  }
  const violationCount = db.execute('PRAGMA foreign_key_check').length;
  if (violationCount > 0) {
    throw new Error(`foreign_key_check reports ${violationCount} violations`);
  }
  db.execute(`PRAGMA user_version = ${LATEST_VERSION}`);
}

/** Upgrades the schema in one transaction, and leaves foreign keys enforced. */
export async function migrateDatabase(db: SqlConnection): Promise<void> {
  const version = db.execute<{ user_version: number }>('PRAGMA user_version')[0]!.user_version;
  if (version > LATEST_VERSION) {
    throw new NewerDatabaseError(
      `Schema version ${version} exceeds the supported version ${LATEST_VERSION}`,
    );
  }
  if (version < LATEST_VERSION) {
    try {
      // Dropping a table would otherwise cascade. A transaction cannot change this setting.
      db.execute('PRAGMA foreign_keys = OFF');
      await runTransaction(db, () => applyMigrations(db, version));
    } catch (error) {
      throw new MigrationError(`Migration from schema version ${version} failed`, { cause: error });
    }
  }
  db.execute('PRAGMA foreign_keys = ON');
}
