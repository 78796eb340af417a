export const CREATE_POMODORO_RUNS = `
  -- Holds at most one row: the current run. Its history is its row in sessions.
  CREATE TABLE pomodoro_runs (
    id TEXT PRIMARY KEY NOT NULL,
    workMinutes INTEGER NOT NULL CHECK (workMinutes > 0),
    breakMinutes INTEGER NOT NULL CHECK (breakMinutes > 0),
    cycleCount INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    phase TEXT NOT NULL CHECK (phase IN ('work', 'break', 'done')),
    cycleNumber INTEGER NOT NULL CHECK (cycleNumber BETWEEN 1 AND cycleCount),
    phaseEndsAt INTEGER NOT NULL,
    isPaused INTEGER NOT NULL,
    workedMs INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL -- work time before this instant has been credited
  ) STRICT;
`;
