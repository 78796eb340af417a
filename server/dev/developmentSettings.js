/** Defaults for development and tests. `npm start` has none for these settings. */
export const DEVELOPMENT_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/unlatch',
  RATE_LIMIT_SECRET: 'development-only-secret',
};
