const LIBRARY_SCHEMA = [
  `CREATE TABLE setlists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    color TEXT NOT NULL CHECK (color GLOB '#??????'),
    date TEXT CHECK (date GLOB '????-??-??'),
    position INTEGER NOT NULL CHECK (position >= 0),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX setlistsByPosition ON setlists (position)',
  'CREATE INDEX setlistsByDate ON setlists (date, position)',

  `CREATE TABLE sections (
    id TEXT PRIMARY KEY,
    setlistId TEXT NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position >= 0),
    startPosition INTEGER NOT NULL CHECK (startPosition >= 0),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60)
  ) STRICT`,
  'CREATE INDEX sectionsByPosition ON sections (setlistId, position)',

  `CREATE TABLE songs (
    id TEXT PRIMARY KEY,
    setlistId TEXT NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position >= 0),
    identity TEXT NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    artist TEXT NOT NULL CHECK (length(artist) <= 120),
    startChord TEXT NOT NULL CHECK (length(startChord) <= 12),
    key TEXT NOT NULL CHECK (length(key) <= 12),
    bpm INTEGER CHECK (bpm BETWEEN 20 AND 300),
    meter TEXT NOT NULL CHECK (length(meter) <= 12),
    lengthSeconds INTEGER CHECK (lengthSeconds BETWEEN 1 AND 7200),
    lastScore INTEGER CHECK (lastScore BETWEEN 1 AND 5),
    scoreSequence INTEGER NOT NULL,
    editSequence INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    hint TEXT NOT NULL CHECK (length(hint) <= 500),
    notes TEXT NOT NULL CHECK (length(notes) <= 4000)
  ) STRICT`,
  'CREATE INDEX songsByPosition ON songs (setlistId, position)',
  'CREATE INDEX songsByScore ON songs (setlistId, lastScore, lengthSeconds)',
  'CREATE INDEX songsByIdentity ON songs (identity, scoreSequence, editSequence, id, setlistId)',

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    setlistId TEXT REFERENCES setlists (id) ON DELETE CASCADE,
    mode TEXT NOT NULL CHECK (
      mode IN ('inOrder', 'shuffle', 'hard', 'retry', 'perform', 'needsWork', 'today', 'single')
    ),
    currentIndex INTEGER NOT NULL CHECK (currentIndex >= 0),
    retraceCount INTEGER NOT NULL CHECK (retraceCount >= 0),
    status TEXT NOT NULL CHECK (status IN ('active', 'finished', 'abandoned')),
    sequence INTEGER NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    requestedSongIds TEXT NOT NULL,
    songOrder TEXT NOT NULL,
    CHECK ((status = 'active') = (endedAt IS NULL)),
    CHECK (status != 'active' OR currentIndex + retraceCount < json_array_length(songOrder))
  ) STRICT`,
  'CREATE INDEX sessionsBySetlist ON sessions (setlistId, sequence)',
  'CREATE INDEX sessionsBySequence ON sessions (sequence)',
  "CREATE UNIQUE INDEX singleActiveSession ON sessions (status) WHERE status = 'active'",

  // songId and sectionId have no foreign key, because history outlives songs and sections.
  `CREATE TABLE sessionEntries (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    songId TEXT NOT NULL,
    identity TEXT NOT NULL,
    position INTEGER NOT NULL CHECK (position >= 0),
    title TEXT NOT NULL,
    outcome TEXT NOT NULL CHECK (outcome IN ('pending', 'scored', 'skipped', 'performed')),
    score INTEGER CHECK (score BETWEEN 1 AND 5),
    previousScore INTEGER CHECK (previousScore BETWEEN 1 AND 5),
    hintShown INTEGER NOT NULL CHECK (hintShown IN (0, 1)),
    sectionId TEXT NOT NULL,
    sectionName TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    at TEXT NOT NULL,
    date TEXT NOT NULL,
    PRIMARY KEY (sessionId, songId),
    CHECK ((outcome = 'scored') = (score IS NOT NULL))
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX entriesByIdentity ON sessionEntries (identity, outcome, sequence)',

  `CREATE TABLE playTimes (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    sectionId TEXT NOT NULL,
    durationMs INTEGER NOT NULL CHECK (durationMs >= 0),
    PRIMARY KEY (sessionId, date, sectionId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX playTimesByDate ON playTimes (date)',

  'CREATE TABLE excludedSongs (identity TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
];

/** Tables that are computed from the library, and so are not in backups. */
const DERIVED_SCHEMA = [
  'CREATE TABLE eventCounter (value INTEGER NOT NULL) STRICT',
  'INSERT INTO eventCounter VALUES (0)',

  `CREATE TABLE repertoire (
    identity TEXT PRIMARY KEY,
    songId TEXT NOT NULL,
    title TEXT NOT NULL,
    artist TEXT NOT NULL,
    key TEXT NOT NULL,
    bpm INTEGER,
    lengthSeconds INTEGER,
    lastScore INTEGER,
    practiceScore INTEGER,
    practiceDate TEXT,
    neededHint INTEGER NOT NULL,
    playDate TEXT,
    playSequence INTEGER,
    dueDate TEXT,
    titleOrder TEXT NOT NULL,
    artistOrder TEXT,
    keyOrder INTEGER,
    searchName TEXT NOT NULL,
    searchNotes TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX repertoireByScoreAndDueDate ON repertoire (lastScore, dueDate, identity)',
  'CREATE INDEX repertoireByPracticeDate ON repertoire (practiceDate)',
  'CREATE INDEX repertoireByPlayDate ON repertoire (playDate)',
  // With searchName, a search of titles and artists scans this index instead of the table.
  'CREATE INDEX repertoireByTitle ON repertoire (titleOrder, searchName)',
  'CREATE INDEX repertoireByArtist ON repertoire (artistOrder, titleOrder)',
  'CREATE INDEX repertoireByKey ON repertoire (keyOrder, titleOrder)',
  'CREATE INDEX repertoireByBpm ON repertoire (bpm, titleOrder)',
  'CREATE INDEX repertoireByScore ON repertoire (lastScore, titleOrder)',
  'CREATE INDEX repertoireByPlaySequence ON repertoire (playSequence DESC, titleOrder)',
];

export const VERSION_2_SCHEMA = [...LIBRARY_SCHEMA, ...DERIVED_SCHEMA];
