import { fileURLToPath } from 'node:url';
import { Cli } from 'kysely-codegen';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../dev/local-database.js';
import { migrateDatabase } from '../src/database/migrations.js';

const databaseUrl = await createTemporaryDatabase();
try {
  await migrateDatabase(databaseUrl);
  await new Cli().generate({
    url: databaseUrl,
    dialect: 'postgres',
    camelCase: true,
    includePattern: 'public.*',
    logLevel: 'error',
    outFile: fileURLToPath(
      new URL('../src/database/tables.generated.ts', import.meta.url),
    ),
    // Matches the type parsers in src/database/connection.ts.
    typeMapping: {
      date: 'string',
      timestamptz: 'string',
      int8: 'number',
      numeric: 'number',
    },
  });
} finally {
  await dropDatabase(databaseUrl);
}
