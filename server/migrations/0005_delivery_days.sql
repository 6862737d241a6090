-- The weekly pattern from which delivery_days rows are generated.
create table delivery_weekdays (
  supplier_id uuid not null references suppliers,
  -- ISO weekday: 1 is Monday.
  weekday integer not null check (weekday between 1 and 7),
  cutoff_time time not null,
  cutoff_days_before integer not null check (cutoff_days_before between 0 and 14),
  primary key (supplier_id, weekday)
);

call enable_supplier_isolation('delivery_weekdays');
grant select, insert, update, delete on delivery_weekdays to dawnrun_staff;
grant select on delivery_weekdays to dawnrun_system;

create table delivery_days (
  supplier_id uuid not null references suppliers,
  date date not null,
  open boolean not null default true,
  cutoff_at timestamptz not null,
  -- True when staff changed this date; the weekly pattern then no longer applies to it.
  is_override boolean not null default false,
  primary key (supplier_id, date)
);

call enable_supplier_isolation('delivery_days');
create policy customer_reads on delivery_days for select to dawnrun_customer
  using (supplier_id = (select current_supplier_id()));
grant select on delivery_days to dawnrun_customer;
grant select, insert, update, delete on delivery_days to dawnrun_staff;
grant select, insert on delivery_days to dawnrun_system;
