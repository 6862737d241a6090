import { Injectable } from '@nestjs/common';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import { acquireExclusiveLock } from '../database/advisory-locks.js';
import { Database } from '../database/database.js';
import { aggregateAsJsonText } from '../database/json-text.js';
import type { ImportFiles } from '../database/tables.generated.js';
import {
  COLUMNS_BY_TABLE,
  type ImportTable,
  type SerializedTable,
  TABLES_BY_KIND,
} from './import-records.js';
import type { ImportKind } from './imports.dto.js';

const REWRITTEN_TABLES_BY_KIND: Record<ImportKind, ImportTable[]> = {
  products: ['products'],
  customers: ['customers', 'sites'],
};

function joinColumns(columns: readonly string[]): RawBuilder<unknown> {
  return sql.join(columns.map(column => sql.ref(column)));
}

function selectAsJson(
  supplierId: string,
  table: ImportTable,
): RawBuilder<SerializedTable> {
  const json = aggregateAsJsonText<Record<string, unknown>>(
    COLUMNS_BY_TABLE[table],
  );
  return sql`
    select ${sql.lit(table)} as "table", ${json} as json
    from ${sql.table(table)} where supplier_id = ${supplierId}`;
}

@Injectable()
export class ImportRepository {
  constructor(private readonly database: Database) {}

  async insertFile(file: Insertable<ImportFiles>): Promise<string> {
    const { id } = await this.database.query
      .insertInto('importFiles')
      .values(file)
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  findFile(
    supplierId: string,
    id: string,
  ): Promise<{ kind: ImportKind; tableJson: string } | undefined> {
    return this.database.query
      .selectFrom('importFiles')
      .select(['kind', 'tableJson'])
      .where('supplierId', '=', supplierId)
      .where('id', '=', id)
      .executeTakeFirst();
  }

  async deleteFilesBefore(supplierId: string, instant: string): Promise<void> {
    await this.database.query
      .deleteFrom('importFiles')
      .where('supplierId', '=', supplierId)
      .where('createdAt', '<', instant)
      .execute();
  }

  /** Makes the supplier's other imports wait until the current transaction ends. */
  async lockImports(supplierId: string): Promise<void> {
    await acquireExclusiveLock(this.database.query, `import:${supplierId}`);
  }

  /** An import rewrites whole rows, which would undo an edit saved after it read them. */
  async lockRecords(supplierId: string, kind: ImportKind): Promise<void> {
    for (const table of REWRITTEN_TABLES_BY_KIND[kind]) {
      await sql`
        select count(*) from (
          select from ${sql.table(table)} where supplier_id = ${supplierId}
          order by id for no key update
        ) as locked`.execute(this.database.query);
    }
  }

  async readTables(
    supplierId: string,
    kind: ImportKind,
  ): Promise<SerializedTable[]> {
    const selects = TABLES_BY_KIND[kind].map(table =>
      selectAsJson(supplierId, table),
    );
    const { rows } =
      await sql<SerializedTable>`${sql.join(selects, sql` union all `)}`.execute(
        this.database.query,
      );
    return rows;
  }

  async upsertRecords(
    supplierId: string,
    { table, json }: SerializedTable,
  ): Promise<void> {
    const columns = COLUMNS_BY_TABLE[table];
    const primaryKey =
      table === 'priceListItems'
        ? ['supplierId', 'priceListId', 'productId']
        : ['id'];
    const assignments = columns
      .filter(column => !primaryKey.includes(column))
      .map(column => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
    const namedValues = columns.map(
      (column, index) => sql`tuple -> ${sql.lit(index)} as ${sql.ref(column)}`,
    );
    await sql`
      insert into ${sql.table(table)} (supplier_id, ${joinColumns(columns)})
      select ${supplierId}, ${joinColumns(columns)}
      from jsonb_array_elements(${json}) as tuple,
        jsonb_populate_record(null::${sql.table(table)},
          (select to_jsonb(record) from (select ${sql.join(namedValues)}) as record))
      on conflict (${joinColumns(primaryKey)}) do update set ${sql.join(assignments)}`.execute(
      this.database.query,
    );
  }
}
