import type { SqlConnection } from '../sqlDriver';

const SCHEMA_STATEMENTS = [
  `CREATE TABLE setlists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    color TEXT NOT NULL CHECK (color GLOB '#??????'),
    position INTEGER NOT NULL CHECK (position >= 0),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE songs (
    id TEXT PRIMARY KEY,
    setlistId TEXT NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position >= 0),
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    artist TEXT NOT NULL CHECK (length(artist) <= 120),
    startChord TEXT NOT NULL CHECK (length(startChord) <= 12),
    key TEXT NOT NULL CHECK (length(key) <= 12),
    bpm INTEGER CHECK (bpm BETWEEN 20 AND 300),
    lastScore INTEGER CHECK (lastScore BETWEEN 1 AND 5),
    updatedAt TEXT NOT NULL,
    hint TEXT NOT NULL CHECK (length(hint) <= 500),
    notes TEXT NOT NULL CHECK (length(notes) <= 4000)
  ) STRICT`,
  'CREATE INDEX songsByPosition ON songs (setlistId, position)',
  'CREATE INDEX songsByScore ON songs (setlistId, lastScore)',
  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    setlistId TEXT NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
    mode TEXT NOT NULL CHECK (mode IN ('inOrder', 'shuffle', 'hard', 'retry')),
    currentIndex INTEGER NOT NULL CHECK (currentIndex >= 0),
    status TEXT NOT NULL CHECK (status IN ('active', 'finished', 'abandoned')),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    songOrder TEXT NOT NULL,
    CHECK ((status = 'active') = (endedAt IS NULL)),
    CHECK (status != 'active' OR currentIndex < json_array_length(songOrder))
  ) STRICT`,
  'CREATE INDEX sessionsBySetlist ON sessions (setlistId, startedAt)',
  "CREATE UNIQUE INDEX singleActiveSession ON sessions (status) WHERE status = 'active'",
  // songId has no foreign key, because an entry outlives its song.
  `CREATE TABLE sessionEntries (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    songId TEXT NOT NULL,
    position INTEGER NOT NULL CHECK (position >= 0),
    title TEXT NOT NULL,
    outcome TEXT NOT NULL CHECK (outcome IN ('pending', 'scored', 'skipped')),
    score INTEGER CHECK (score BETWEEN 1 AND 5),
    previousScore INTEGER CHECK (previousScore BETWEEN 1 AND 5),
    hintShown INTEGER NOT NULL CHECK (hintShown IN (0, 1)),
    at TEXT NOT NULL,
    PRIMARY KEY (sessionId, songId),
    CHECK ((outcome = 'scored') = (score IS NOT NULL))
  ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX scoredEntriesBySong ON sessionEntries (songId, at) WHERE outcome = 'scored'",
];

export function migrateToVersion1(db: SqlConnection): void {
  SCHEMA_STATEMENTS.forEach(statement => db.execute(statement));
}
