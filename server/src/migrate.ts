import { z } from 'zod';
import { databaseUrlSchema } from './config/app-config.js';
import { migrateDatabase } from './database/migrations.js';

const { DATABASE_URL } = z
  .object({ DATABASE_URL: databaseUrlSchema })
  .parse(process.env);
const appliedNames = await migrateDatabase(DATABASE_URL);
console.log(`Applied migrations: ${appliedNames.join(', ') || 'none'}`);
