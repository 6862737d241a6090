import { type Kysely, type RawBuilder, sql } from 'kysely';
import type { DB } from '../../src/database/tables.generated.js';

const INSUFFICIENT_PRIVILEGE = '42501';
const INTEGRITY_VIOLATION_CLASS = '23';

export interface SampleRow {
  tableName: string;
  /** The whole row as JSON text. */
  json: string;
}

/** Positions the cursor `sample_row`, as the table owner, and restores the current role. */
async function openCursor(
  transaction: Kysely<DB>,
  { tableName, json }: SampleRow,
) {
  const { rows } = await sql<{
    role: string;
  }>`select current_user as role`.execute(transaction);
  await sql`set local role none`.execute(transaction);
  await sql`declare sample_row cursor for
    select from ${sql.id(tableName)} t where to_jsonb(t) = ${json} for update`.execute(
    transaction,
  );
  await sql`move next in sample_row`.execute(transaction);
  await sql`set local role ${sql.id(rows[0].role)}`.execute(transaction);
}

/** Returns, by command, the columns of `tableName` that are granted to the current role. */
async function listGrantedColumns(transaction: Kysely<DB>, tableName: string) {
  const { rows } = await sql<{ command: string; names: string[] }>`
    select command, array_agg(attname::text) as names
    from pg_attribute, unnest(array['select', 'insert', 'update']) command
    where attrelid = ${tableName}::regclass and attnum > 0 and attgenerated = ''
      and has_column_privilege(attrelid, attnum, command)
    group by command`.execute(transaction);
  return rows;
}

async function checkAccess(
  transaction: Kysely<DB>,
  statement: RawBuilder<unknown>,
) {
  await sql`savepoint attempt`.execute(transaction);
  try {
    const { numAffectedRows, rows } = await statement.execute(transaction);
    return Number(numAffectedRows ?? rows.length) > 0;
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) {
      return false;
    }
    // Constraints are checked only after the policies have admitted the row.
    if (error.code?.startsWith(INTEGRITY_VIOLATION_CLASS)) {
      return true;
    }
    throw error;
  } finally {
    await sql`rollback to savepoint attempt`.execute(transaction);
  }
}

/**
 * Returns the commands with which the role of `transaction` reaches `sample`, and changes nothing.
 * Writes use a cursor because a WHERE clause also applies the SELECT policies, which would hide
 * a faulty UPDATE or DELETE policy.
 */
export async function listPermittedCommands(
  transaction: Kysely<DB>,
  sample: SampleRow,
) {
  await openCursor(transaction, sample);
  const table = sql.id(sample.tableName);
  const statements = {
    delete: sql`delete from ${table} where current of sample_row`,
  };
  for (const { command, names } of await listGrantedColumns(
    transaction,
    sample.tableName,
  )) {
    const columns = sql.join(names.map(name => sql.id(name)));
    const values = sql`select ${columns} from jsonb_populate_record(null::${table}, ${sample.json})`;
    statements[command] = {
      select: sql`select ${columns} from ${table} intersect ${values}`,
      insert: sql`insert into ${table} (${columns}) overriding system value ${values}`,
      update: sql`update ${table} set (${columns}) = (${values}) where current of sample_row`,
    }[command];
  }

  const commands: string[] = [];
  for (const [command, statement] of Object.entries(statements)) {
    if (await checkAccess(transaction, statement)) {
      commands.push(command);
    }
  }
  return commands;
}
