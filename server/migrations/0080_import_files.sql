create type import_kind as enum ('products', 'customers');

-- Uploaded spreadsheets, kept for a day so that each preview needs no further upload.
create table import_files (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null references suppliers,
  kind import_kind not null,
  -- The parsed cells. Text rather than jsonb, because only a worker thread may parse them.
  table_json text not null,
  created_at timestamptz not null
);
create index import_files_by_age on import_files (supplier_id, created_at);

call enable_supplier_isolation('import_files');
grant select, insert on import_files to dawnrun_staff;
grant select, delete on import_files to dawnrun_system;
