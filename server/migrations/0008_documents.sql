create type document_kind as enum ('delivery_note', 'invoice', 'credit_note');

-- A document and its lines hold everything that its PDF shows. No role may change or delete them.
create table documents (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  customer_id uuid not null,
  order_id uuid not null,
  kind document_kind not null,
  -- From document_counters. A delivery note has none: its reference repeats the order's number.
  number integer,
  -- The printed number, with its prefix.
  reference text not null,
  issue_date date not null,
  due_date date,
  -- Negative on a credit note, so that sums give net sales.
  net_minor integer,
  vat_minor integer,
  -- The invoice that a credit note reverses.
  invoice_id uuid,
  -- The parties and the order as they were at issue.
  snapshot jsonb not null,
  storage_path text not null,
  created_at timestamptz not null,
  superseded_at timestamptz,
  check (num_nonnulls(number, due_date, net_minor, vat_minor)
    = case kind when 'delivery_note' then 0 else 4 end),
  check ((kind = 'credit_note') = (invoice_id is not null)),
  check (kind = 'delivery_note' or superseded_at is null),
  unique (supplier_id, customer_id, id),
  unique (supplier_id, kind, number),
  foreign key (supplier_id, customer_id, order_id) references orders (supplier_id, customer_id, id),
  foreign key (supplier_id, customer_id, invoice_id)
    references documents (supplier_id, customer_id, id)
);
create index documents_by_order on documents (supplier_id, order_id);
create index documents_by_issue_date on documents (supplier_id, issue_date)
  include (customer_id, kind, net_minor, vat_minor) where number is not null;
create unique index documents_one_current on documents (supplier_id, order_id, kind)
  where kind <> 'credit_note' and superseded_at is null;

call enable_supplier_isolation('documents');
call create_customer_read_policy('documents');
grant select on documents to dawnrun_customer;
grant select, insert, update (superseded_at) on documents to dawnrun_staff, dawnrun_system;

-- The lines of invoices and credit notes. A delivery note keeps its unpriced lines in its snapshot.
create table document_lines (
  supplier_id uuid not null,
  customer_id uuid not null,
  document_id uuid not null,
  position integer not null,
  -- Repeats the document's, so that sales by product need no join.
  issue_date date not null,
  product_id uuid not null,
  name text not null,
  sku text not null,
  unit text not null,
  pack_size text not null,
  -- Printed under the name: the working of a shortage, or the reason for a credit.
  note text not null,
  -- Per kilogram when weight_kg is not null.
  unit_price_minor integer not null check (unit_price_minor >= 0),
  vat_rate integer not null check (vat_rate in (0, 5, 20)),
  -- These four are negative on a credit note.
  quantity numeric(9, 3) not null check (quantity <> 0),
  weight_kg numeric(9, 3),
  net_minor integer not null,
  vat_minor integer not null,
  primary key (supplier_id, document_id, position),
  foreign key (supplier_id, customer_id, document_id)
    references documents (supplier_id, customer_id, id),
  foreign key (supplier_id, product_id) references products (supplier_id, id)
);
create index document_lines_by_issue_date on document_lines (supplier_id, issue_date)
  include (product_id, quantity, weight_kg, net_minor);

call enable_supplier_isolation('document_lines');
call create_customer_read_policy('document_lines');
grant select on document_lines to dawnrun_customer;
grant select, insert on document_lines to dawnrun_staff, dawnrun_system;

-- Gap-free numbering. A missing row means that the next number is 1.
create table document_counters (
  supplier_id uuid not null references suppliers,
  kind document_kind not null,
  next_number integer not null check (next_number > 0),
  primary key (supplier_id, kind)
);

call enable_supplier_isolation('document_counters');
grant select, insert, update on document_counters to dawnrun_staff, dawnrun_system;
