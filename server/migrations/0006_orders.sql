create type order_status as enum (
  'open', 'closed', 'approved', 'cancelled', 'out_for_delivery', 'delivered'
);
create type order_event_kind as enum (
  'placed', 'changed', 'rescheduled', 'closed', 'approved', 'reopened', 'cancelled', 'dispatched',
  'returned', 'delivered'
);

create table orders (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  customer_id uuid not null,
  site_id uuid not null,
  number integer not null,
  delivery_date date not null,
  cutoff_at timestamptz not null,
  status order_status not null,
  version integer not null default 1,
  note text not null default '',
  po_reference text not null default '',
  -- Totals of the order's lines, stored so that lists do not read lines.
  net_minor integer not null check (net_minor >= 0),
  vat_minor integer not null check (vat_minor >= 0),
  is_estimate boolean not null,
  line_count integer not null,
  short_line_count integer not null,
  -- Idempotency key of the placement, and the hash of the request that used it.
  client_id uuid not null,
  request_hash text not null,
  repeated_from_id uuid,
  placed_by uuid references users,
  placed_at timestamptz not null,
  closed_at timestamptz,
  approved_by uuid references users,
  approved_at timestamptz,
  delivered_at timestamptz,
  cancel_reason text,
  unique (supplier_id, customer_id, id),
  unique (supplier_id, customer_id, client_id),
  unique (supplier_id, number),
  foreign key (supplier_id, customer_id, site_id) references sites (supplier_id, customer_id, id),
  foreign key (supplier_id, customer_id, repeated_from_id)
    references orders (supplier_id, customer_id, id)
);
create unique index orders_one_open on orders (supplier_id, site_id, delivery_date)
  where status = 'open';
create index orders_open_by_cutoff on orders (supplier_id, cutoff_at) where status = 'open';
create index orders_closed_by_date on orders (supplier_id, delivery_date, number)
  where status = 'closed';
create index orders_by_date on orders (supplier_id, delivery_date, number);
create index orders_by_customer on orders (supplier_id, customer_id, delivery_date, number);
create index orders_upcoming_by_customer on orders (supplier_id, customer_id, delivery_date, number)
  where status in ('open', 'closed', 'approved', 'out_for_delivery');

call enable_supplier_isolation('orders');
call create_customer_read_policy('orders');
create policy customer_inserts on orders for insert to dawnrun_customer
  with check (customer_id = (select current_customer_id()) and status = 'open');
create policy customer_updates on orders for update to dawnrun_customer
  using (customer_id = (select current_customer_id()) and status = 'open')
  with check (customer_id = (select current_customer_id()) and status in ('open', 'cancelled'));
grant select, insert, update on orders to dawnrun_customer, dawnrun_staff, dawnrun_system;

-- One sequence per supplier: unlike a counter row, it does not serialise concurrent placements.
create schema order_numbers;

create function create_order_number_sequence() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  execute format('create sequence order_numbers.%I as integer start 1001', new.id);
  return null;
end $$;
create trigger create_order_number_sequence after insert on suppliers
  for each row execute function create_order_number_sequence();

create function allocate_order_number() returns integer
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  return nextval(format('order_numbers.%I', current_supplier_id()));
end $$;
grant execute on function allocate_order_number to dawnrun_customer, dawnrun_staff, dawnrun_system;
alter table orders alter number set default allocate_order_number();

create function copy_cutoff_to_open_orders() returns trigger language plpgsql as $$
begin
  -- Locks in id order, as every other bulk change to orders does.
  update orders set cutoff_at = new.cutoff_at
  where id in (
    select id from orders
    where supplier_id = new.supplier_id and delivery_date = new.date and status = 'open'
    order by id for no key update
  );
  return null;
end $$;
create trigger copy_cutoff_to_open_orders after update of cutoff_at on delivery_days
  for each row execute function copy_cutoff_to_open_orders();

create table order_lines (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  customer_id uuid not null,
  order_id uuid not null,
  product_id uuid not null,
  position integer not null,
  -- Snapshot of the product and its price when the line was ordered.
  name text not null,
  sku text not null,
  unit text not null,
  pack_size text not null,
  category_icon category_icon not null,
  sold_by_weight boolean not null,
  nominal_weight_kg numeric(9, 3),
  vat_rate integer not null check (vat_rate in (0, 5, 20)),
  unit_price_minor integer not null check (unit_price_minor >= 0),
  -- Zero only on a line that staff added during review.
  ordered_qty numeric(9, 3) not null check (ordered_qty >= 0),
  approved_qty numeric(9, 3) check (approved_qty >= 0),
  actual_weight_kg numeric(9, 3) check (actual_weight_kg > 0),
  delivered_qty numeric(9, 3) check (delivered_qty between 0 and approved_qty),
  line_total_minor integer not null check (line_total_minor >= 0),
  vat_minor integer not null check (vat_minor >= 0),
  is_estimate boolean not null,
  note text not null default '',
  batch_reference text not null default '',
  substitutes_product_id uuid,
  check (ordered_qty > 0 or approved_qty is not null),
  unique (supplier_id, order_id, product_id),
  foreign key (supplier_id, customer_id, order_id) references orders (supplier_id, customer_id, id),
  foreign key (supplier_id, product_id) references products (supplier_id, id),
  foreign key (supplier_id, substitutes_product_id) references products (supplier_id, id)
);

call enable_supplier_isolation('order_lines');
call create_customer_read_policy('order_lines');
create policy customer_inserts on order_lines for insert to dawnrun_customer
  with check (customer_id = (select current_customer_id()) and approved_qty is null
    and (select status from orders where orders.id = order_id) = 'open');
create policy customer_updates on order_lines for update to dawnrun_customer
  using (customer_id = (select current_customer_id()) and approved_qty is null
    and (select status from orders where orders.id = order_id) = 'open');
create policy customer_deletes on order_lines for delete to dawnrun_customer
  using (customer_id = (select current_customer_id())
    and (select status from orders where orders.id = order_id) = 'open');
grant select, insert, update, delete on order_lines
  to dawnrun_customer, dawnrun_staff, dawnrun_system;

create table order_events (
  id bigint generated always as identity,
  supplier_id uuid not null,
  customer_id uuid not null,
  order_id uuid not null,
  kind order_event_kind not null,
  occurred_at timestamptz not null,
  -- The actor columns are null for scheduled jobs.
  actor_user_id uuid references users,
  actor_name text,
  actor_role membership_role,
  reason text,
  primary key (supplier_id, order_id, id),
  foreign key (supplier_id, customer_id, order_id) references orders (supplier_id, customer_id, id)
);

call enable_supplier_isolation('order_events');
call create_customer_read_policy('order_events');
create policy customer_inserts on order_events for insert to dawnrun_customer
  with check (customer_id = (select current_customer_id())
    and actor_user_id = (select current_user_id())
    and kind in ('placed', 'changed', 'cancelled'));
grant select, insert on order_events to dawnrun_customer, dawnrun_staff, dawnrun_system;
