import { Injectable } from '@nestjs/common';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import { acquireExclusiveLock } from '../database/advisory-locks.js';
import { Database } from '../database/database.js';
import { findJsonTuples } from '../database/json-text.js';
import type { ImportFiles } from '../database/tables.generated.js';
import {
  type ChangedTable,
  COLUMNS_BY_TABLE,
  type ImportRecord,
  type ImportTable,
  type StoredTable,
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

  findPriceLists(supplierId: string): Promise<ImportRecord<'priceLists'>[]> {
    return this.database.query
      .selectFrom('priceLists')
      .select(COLUMNS_BY_TABLE.priceLists)
      .where('supplierId', '=', supplierId)
      .execute();
  }

  /** Reads only the prices of `priceListId`, because a supplier can have a list per customer. */
  async readTables(
    supplierId: string,
    kind: ImportKind,
    priceListId: string | null,
  ): Promise<StoredTable[]> {
    const tables: StoredTable[] = [];
    for (const table of TABLES_BY_KIND[kind]) {
      const priceListFilter =
        table === 'priceListItems'
          ? sql`and price_list_id = ${priceListId}`
          : sql``;
      const jsonTuples = await findJsonTuples<Record<string, unknown>>(
        this.database.query,
        sql`(select * from ${sql.table(table)} where supplier_id = ${supplierId} ${priceListFilter})`,
        COLUMNS_BY_TABLE[table],
      );
      tables.push({ table, jsonTuples });
    }
    return tables;
  }

  async upsertRecords(
    supplierId: string,
    { table, json }: ChangedTable,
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
