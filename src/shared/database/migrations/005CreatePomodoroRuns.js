export const CREATE_POMODORO_RUNS = `
  CREATE TABLE pomodoro_runs (
    id TEXT PRIMARY KEY NOT NULL,
    workMinutes INTEGER NOT NULL,
    breakMinutes INTEGER NOT NULL,
    cycleCount INTEGER NOT NULL,
    startedAt INTEGER NOT NULL
  ) STRICT;
`;
