create type document_kind as enum ('delivery_note', 'invoice', 'credit_note');

create table documents (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  customer_id uuid not null,
  order_id uuid not null,
  kind document_kind not null,
  -- The printed number, with its prefix.
  reference text not null,
  -- Everything that the PDF shows, so later edits do not alter an issued document.
  snapshot jsonb not null,
  storage_path text not null,
  created_at timestamptz not null,
  superseded_at timestamptz,
  unique (supplier_id, customer_id, id),
  foreign key (supplier_id, customer_id, order_id) references orders (supplier_id, customer_id, id)
);
create index documents_by_order on documents (supplier_id, order_id);

call enable_supplier_isolation('documents');
call create_customer_read_policy('documents');
grant select on documents to dawnrun_customer;
grant select, insert, update (superseded_at) on documents to dawnrun_staff, dawnrun_system;

-- Gap-free numbering. A missing row means that the next number is 1.
create table document_counters (
  supplier_id uuid not null references suppliers,
  kind document_kind not null,
  next_number integer not null check (next_number > 0),
  primary key (supplier_id, kind)
);

call enable_supplier_isolation('document_counters');
grant select, insert, update on document_counters to dawnrun_staff, dawnrun_system;
