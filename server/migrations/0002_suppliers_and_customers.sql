create table suppliers (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null default 'Europe/London',
  default_cutoff_time time not null default '22:00',
  currency text not null default 'GBP' check (currency = 'GBP'),
  address_lines text[] not null default '{}',
  postcode text not null default '',
  contact_email text not null default '',
  contact_phone text not null default '',
  vat_number text check (vat_number <> ''),
  payment_details text not null default '',
  default_payment_terms_days integer not null default 30 check (default_payment_terms_days >= 0),
  invoice_prefix text not null default 'INV-',
  created_at timestamptz not null default now()
);

alter table suppliers enable row level security;
create policy own_supplier on suppliers
  to dawnrun_customer, dawnrun_staff, dawnrun_driver, dawnrun_system
  using (id = (select current_supplier_id()));
grant select on suppliers to dawnrun_customer;
grant select (id, name, timezone, contact_phone) on suppliers to dawnrun_driver;
grant select, update on suppliers to dawnrun_staff;
grant select, insert on suppliers to dawnrun_system;

create table price_lists (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null references suppliers,
  name text not null,
  unique (supplier_id, id)
);
create unique index price_lists_name_key on price_lists (supplier_id, lower(name));

call enable_supplier_isolation('price_lists');
grant select, insert, update, delete on price_lists to dawnrun_staff;
grant select on price_lists to dawnrun_system;

create table customers (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null references suppliers,
  name text not null,
  contact_name text not null default '',
  contact_email text not null default '',
  contact_phone text not null default '',
  price_list_id uuid not null,
  notes text not null default '',
  billing_address_lines text[] not null default '{}',
  billing_postcode text not null default '',
  -- Null means the supplier's default.
  payment_terms_days integer check (payment_terms_days >= 0),
  minimum_order_minor integer not null default 0 check (minimum_order_minor >= 0),
  -- ISO weekdays. Null means every delivery day.
  delivery_weekdays integer[] check (delivery_weekdays <@ '{1,2,3,4,5,6,7}'),
  on_hold boolean not null default false,
  archived boolean not null default false,
  unique (supplier_id, id),
  foreign key (supplier_id, price_list_id) references price_lists (supplier_id, id)
);
create unique index customers_name_key on customers (supplier_id, lower(name));

call enable_supplier_isolation('customers');
create policy customer_reads on customers for select to dawnrun_customer
  using (supplier_id = (select current_supplier_id()) and id = (select current_customer_id()));
-- The notes column is internal to the supplier.
grant select (
  id, supplier_id, name, price_list_id, minimum_order_minor, delivery_weekdays, on_hold, archived
) on customers to dawnrun_customer;
grant select, insert, update, delete on customers to dawnrun_staff;
grant select on customers to dawnrun_system;

create table sites (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  customer_id uuid not null,
  name text not null,
  address_lines text[] not null,
  postcode text not null,
  phone text not null default '',
  lat numeric(9, 6) check (lat between -90 and 90),
  lng numeric(9, 6) check (lng between -180 and 180),
  delivery_instructions text not null default '',
  archived boolean not null default false,
  check ((lat is null) = (lng is null)),
  unique (supplier_id, customer_id, id),
  foreign key (supplier_id, customer_id) references customers (supplier_id, id)
);
create unique index sites_name_key on sites (supplier_id, customer_id, lower(name));
call enable_supplier_isolation('sites');
call create_customer_read_policy('sites');
grant select on sites to dawnrun_customer, dawnrun_system;
grant select, insert, update, delete on sites to dawnrun_staff;
