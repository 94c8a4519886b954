/** Migration N is at index N - 1. A released migration is never edited: append a new one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE classes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    grade TEXT,
    schoolYear TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    archived INTEGER NOT NULL
  );

  CREATE TABLE students (
    id TEXT PRIMARY KEY NOT NULL,
    classId TEXT NOT NULL REFERENCES classes (id) ON DELETE CASCADE,
    firstName TEXT NOT NULL,
    lastName TEXT,
    note TEXT,
    createdAt TEXT NOT NULL,
    archived INTEGER NOT NULL
  );
  CREATE INDEX studentsByClass ON students (classId);

  CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    isCustom INTEGER NOT NULL,
    modified INTEGER NOT NULL,
    archived INTEGER NOT NULL
  );

  CREATE TABLE behaviourTypes (
    id TEXT PRIMARY KEY NOT NULL,
    categoryId TEXT NOT NULL REFERENCES categories (id),
    name TEXT NOT NULL,
    polarity TEXT NOT NULL CHECK (polarity IN ('positive', 'negative')),
    sortOrder INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    modified INTEGER NOT NULL,
    templateKey TEXT UNIQUE
  );

  CREATE TABLE logs (
    id TEXT PRIMARY KEY NOT NULL,
    studentId TEXT NOT NULL REFERENCES students (id) ON DELETE CASCADE,
    behaviourTypeId TEXT NOT NULL REFERENCES behaviourTypes (id),
    polarity TEXT NOT NULL CHECK (polarity IN ('positive', 'negative')),
    occurredAt TEXT NOT NULL,
    note TEXT,
    batchId TEXT,
    createdAt TEXT NOT NULL,
    editedAt TEXT
  );
  CREATE INDEX logsByStudent ON logs (studentId, occurredAt);
  CREATE INDEX logsByTime ON logs (occurredAt);
  CREATE INDEX logsByBehaviour ON logs (behaviourTypeId);
  CREATE INDEX logsByBatch ON logs (batchId) WHERE batchId IS NOT NULL;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    schoolName TEXT NOT NULL DEFAULT '',
    logoPath TEXT,
    termStart TEXT,
    termEnd TEXT,
    schoolYearStartMonth INTEGER NOT NULL DEFAULT 8,
    includeSummary INTEGER NOT NULL DEFAULT 1,
    includeLogs INTEGER NOT NULL DEFAULT 1,
    includeNotes INTEGER NOT NULL DEFAULT 0,
    includeCharts INTEGER NOT NULL DEFAULT 1,
    includeLogo INTEGER NOT NULL DEFAULT 1,
    paperSize TEXT,
    studentSort TEXT NOT NULL DEFAULT 'firstName',
    hideCounts INTEGER NOT NULL DEFAULT 0,
    swipeHintSeen INTEGER NOT NULL DEFAULT 0,
    backupSchedule TEXT NOT NULL DEFAULT 'weekly',
    lastBackupAt TEXT,
    lastExternalCopyAt TEXT,
    externalCopyPromptDismissedAt TEXT,
    backupFailedAt TEXT
  );
  INSERT INTO settings (id) VALUES (1);

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    plus INTEGER NOT NULL,
    source TEXT,
    expiresAt TEXT,
    checkedAt TEXT NOT NULL,
    observedAt TEXT NOT NULL,
    ageMilliseconds INTEGER NOT NULL
  );
  `,
];
