create type occurrence_outcome as enum (
  'placed', 'order_exists', 'account_on_hold', 'no_delivery', 'no_products', 'total_too_large',
  'failed'
);

create table standing_orders (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  customer_id uuid not null,
  site_id uuid not null,
  -- Idempotency key of the request that created it.
  client_id uuid not null,
  version integer not null default 1,
  -- ISO weekdays of delivery.
  weekdays integer[] not null check (weekdays <> '{}' and weekdays <@ '{1,2,3,4,5,6,7}'),
  note text not null default '',
  po_reference text not null default '',
  -- Delivery dates, both inclusive.
  pause_starts_on date,
  pause_ends_on date,
  check ((pause_starts_on is null) = (pause_ends_on is null)),
  check (pause_starts_on <= pause_ends_on),
  unique (supplier_id, customer_id, id),
  unique (supplier_id, site_id, client_id),
  foreign key (supplier_id, customer_id, site_id) references sites (supplier_id, customer_id, id)
    on delete cascade
);

create table standing_order_lines (
  supplier_id uuid not null,
  customer_id uuid not null,
  standing_order_id uuid not null,
  product_id uuid not null,
  position integer not null,
  ordered_qty numeric(9, 3) not null check (ordered_qty > 0),
  note text not null,
  primary key (supplier_id, standing_order_id, product_id),
  foreign key (supplier_id, customer_id, standing_order_id)
    references standing_orders (supplier_id, customer_id, id) on delete cascade,
  foreign key (supplier_id, product_id) references products (supplier_id, id)
);

-- Each date is decided once, so an occurrence that is cancelled is never placed again.
create table standing_order_occurrences (
  supplier_id uuid not null,
  customer_id uuid not null,
  standing_order_id uuid not null,
  delivery_date date not null,
  outcome occurrence_outcome not null,
  -- The order that was placed, or the one that already existed.
  order_id uuid,
  dropped_product_names text[] not null default '{}',
  check ((order_id is not null) = (outcome in ('placed', 'order_exists'))),
  primary key (supplier_id, standing_order_id, delivery_date),
  foreign key (supplier_id, customer_id, standing_order_id)
    references standing_orders (supplier_id, customer_id, id) on delete cascade,
  foreign key (supplier_id, customer_id, order_id) references orders (supplier_id, customer_id, id)
);

call enable_supplier_isolation('standing_orders');
call enable_supplier_isolation('standing_order_lines');
call enable_supplier_isolation('standing_order_occurrences');

create policy customer_rows on standing_orders to dawnrun_customer
  using (supplier_id = (select current_supplier_id())
    and customer_id = (select current_customer_id()));
create policy customer_rows on standing_order_lines to dawnrun_customer
  using (supplier_id = (select current_supplier_id())
    and customer_id = (select current_customer_id()));
call create_customer_read_policy('standing_order_occurrences');

grant select, insert, update, delete on standing_orders to dawnrun_customer, dawnrun_staff;
grant select, insert, delete on standing_order_lines to dawnrun_customer, dawnrun_staff;
grant select on standing_order_occurrences to dawnrun_customer, dawnrun_staff;
-- Locking a row requires UPDATE on at least one column.
grant select, update (version) on standing_orders to dawnrun_system;
grant select on standing_order_lines to dawnrun_system;
grant select, insert on standing_order_occurrences to dawnrun_system;
