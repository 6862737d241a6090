create type problem_report_status as enum ('open', 'accepted', 'declined');
create type problem_reason as enum ('missing', 'damaged', 'other');

-- A credit that staff raise themselves is a report that they accept in the same transaction.
create table problem_reports (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  customer_id uuid not null,
  order_id uuid not null,
  -- Idempotency key of the request that created the report.
  client_id uuid not null,
  status problem_report_status not null default 'open',
  is_raised_by_staff boolean not null,
  note text not null,
  reported_by uuid not null references users,
  reported_at timestamptz not null,
  response text not null default '',
  resolved_by uuid references users,
  resolved_at timestamptz,
  credit_note_id uuid,
  check ((status = 'open') = (resolved_at is null)),
  check ((status = 'accepted') = (credit_note_id is not null)),
  unique (supplier_id, customer_id, order_id, id),
  unique (supplier_id, order_id, client_id),
  foreign key (supplier_id, customer_id, order_id) references orders (supplier_id, customer_id, id),
  foreign key (supplier_id, customer_id, credit_note_id)
    references documents (supplier_id, customer_id, id)
);
create index problem_reports_by_time on problem_reports (supplier_id, reported_at, id);
create index problem_reports_open on problem_reports (supplier_id, reported_at, id)
  where resolved_at is null;

call enable_supplier_isolation('problem_reports');
call create_customer_read_policy('problem_reports');
create policy customer_inserts on problem_reports for insert to dawnrun_customer
  with check (customer_id = (select current_customer_id())
    and reported_by = (select current_user_id())
    and status = 'open' and not is_raised_by_staff);
grant select, insert on problem_reports to dawnrun_customer;
grant select, insert, update (status, response, resolved_by, resolved_at, credit_note_id)
  on problem_reports to dawnrun_staff;

create table problem_report_lines (
  supplier_id uuid not null,
  customer_id uuid not null,
  order_id uuid not null,
  report_id uuid not null,
  product_id uuid not null,
  reason problem_reason not null,
  reported_qty numeric(9, 3) not null check (reported_qty > 0),
  -- Null while the report is open.
  accepted_qty numeric(9, 3) check (accepted_qty >= 0),
  primary key (supplier_id, order_id, report_id, product_id),
  foreign key (supplier_id, customer_id, order_id, report_id)
    references problem_reports (supplier_id, customer_id, order_id, id),
  foreign key (supplier_id, order_id, product_id)
    references order_lines (supplier_id, order_id, product_id)
);

call enable_supplier_isolation('problem_report_lines');
call create_customer_read_policy('problem_report_lines');
create policy customer_inserts on problem_report_lines for insert to dawnrun_customer
  with check (customer_id = (select current_customer_id()) and accepted_qty is null
    and (select status from problem_reports where problem_reports.id = report_id) = 'open');
grant select, insert on problem_report_lines to dawnrun_customer;
grant select, insert, update (accepted_qty) on problem_report_lines to dawnrun_staff;
