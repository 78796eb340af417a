import { parseConfig, readEnvironment } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { runEntryPoint } from '../src/lifecycle.js';

await runEntryPoint(async () => {
  const config = parseConfig(readEnvironment(), ['DATABASE_URL']);
  const names = await migrateDatabase(config.DATABASE_URL);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
});
