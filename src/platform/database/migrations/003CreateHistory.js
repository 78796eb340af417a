export const CREATE_HISTORY = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('study', 'unlockStudy', 'pomodoro')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    itemsAnswered INTEGER NOT NULL DEFAULT 0,
    correctCount INTEGER NOT NULL DEFAULT 0,
    minutesEarned INTEGER NOT NULL DEFAULT 0,
    studySeconds INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX sessions_by_start ON sessions (startedAt);

  CREATE TABLE attempts (
    id TEXT NOT NULL, -- not a key: no query filters on it, and its index would be the largest
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    sessionId TEXT NOT NULL,
    isCorrect INTEGER NOT NULL,
    grade INTEGER NOT NULL CHECK (grade BETWEEN 0 AND 5),
    oralScore INTEGER,
    transcript TEXT,
    minutesEarned INTEGER NOT NULL,
    answeredAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX attempts_by_item ON attempts (itemId);

  CREATE TABLE ledger_entries (
    sequence INTEGER PRIMARY KEY, -- insertion order, which a clock change cannot alter
    id TEXT NOT NULL,
    delta INTEGER NOT NULL,
    reason TEXT NOT NULL CHECK (reason IN ('answer', 'unlock', 'expiry')),
    balanceAfter INTEGER NOT NULL CHECK (balanceAfter >= 0),
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE daily_activity (
    localDate TEXT PRIMARY KEY NOT NULL,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    correctCount INTEGER NOT NULL DEFAULT 0,
    newItemCount INTEGER NOT NULL DEFAULT 0,
    studySeconds INTEGER NOT NULL DEFAULT 0,
    minutesEarned INTEGER NOT NULL DEFAULT 0,
    minutesSpent INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID;
`;
