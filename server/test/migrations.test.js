import { expect, onTestFinished, test } from 'vitest';
import { createTemporarySchema } from '../dev/createTemporarySchema.js';
import { migrateDatabase } from '../src/database/migrations.js';

test('concurrent runs apply each migration once', async () => {
  const { databaseUrl, drop } = await createTemporarySchema();
  onTestFinished(drop);

  const results = await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

  expect(results.flat()).toEqual(['001_create_rate_limit_counters', '002_create_daily_totals']);
});
