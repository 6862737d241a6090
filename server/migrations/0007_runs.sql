create type run_status as enum ('planned', 'in_progress', 'done');
create type stop_status as enum ('pending', 'delivered', 'skipped');

create table runs (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null references suppliers,
  date date not null,
  name text not null,
  -- The driver's membership.
  driver_id uuid,
  status run_status not null default 'planned',
  started_at timestamptz,
  -- Runs and stops are soft-deleted because an offline driver may still report on them.
  removed_at timestamptz,
  unique (supplier_id, id),
  foreign key (supplier_id, driver_id) references memberships (supplier_id, id)
);
create index runs_by_date on runs (supplier_id, date);
create index runs_by_driver on runs (supplier_id, driver_id, date);

create table run_stops (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  customer_id uuid not null,
  run_id uuid not null,
  order_id uuid not null,
  site_id uuid not null,
  sequence integer not null check (sequence > 0),
  status stop_status not null default 'pending',
  completed_at timestamptz,
  comment text not null default '',
  recipient_name text not null default '',
  -- SVG path data in a 600 × 300 view box.
  signature_path text,
  removed_at timestamptz,
  unique (supplier_id, id),
  foreign key (supplier_id, run_id) references runs (supplier_id, id),
  foreign key (supplier_id, customer_id, order_id) references orders (supplier_id, customer_id, id),
  foreign key (supplier_id, customer_id, site_id) references sites (supplier_id, customer_id, id)
);
create unique index run_stops_one_pending on run_stops (supplier_id, order_id)
  where status = 'pending' and removed_at is null;
create index run_stops_by_run on run_stops (supplier_id, run_id, sequence);
create index run_stops_by_order on run_stops (supplier_id, order_id);
create index run_stops_by_site on run_stops (supplier_id, site_id);

call enable_supplier_isolation('runs');
call enable_supplier_isolation('run_stops');
call create_customer_read_policy('run_stops');
grant select on run_stops to dawnrun_customer;
grant select, insert, update on runs, run_stops to dawnrun_staff;
grant select, update on runs, run_stops to dawnrun_system;

-- Each driver policy builds on the one before: own runs, their stops, those stops' orders.
create policy driver_reads on runs for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id())
    and driver_id = (select current_membership_id()));
create policy driver_reads on run_stops for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id())
    and exists (select from runs where runs.id = run_id));
create policy driver_reads on orders for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id())
    and exists (select from run_stops s where s.order_id = orders.id and s.removed_at is null));
create policy driver_reads on order_lines for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id())
    and exists (
      select from run_stops s where s.order_id = order_lines.order_id and s.removed_at is null));
create policy driver_reads on sites for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id())
    and exists (select from run_stops s where s.site_id = sites.id and s.removed_at is null));
create policy driver_reads on customers for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id())
    and exists (select from sites where sites.customer_id = customers.id));

-- The column lists exclude every price and billing detail.
grant select (id, supplier_id, name, contact_phone) on customers to dawnrun_driver;
grant select on runs, run_stops, sites to dawnrun_driver;
grant select (id, supplier_id, customer_id, site_id, number, delivery_date, status, note)
  on orders to dawnrun_driver;
grant select (
  id, supplier_id, customer_id, order_id, product_id, position, name, sku, unit, pack_size,
  category_icon, sold_by_weight, ordered_qty, approved_qty, actual_weight_kg, delivered_qty, note
) on order_lines to dawnrun_driver;

-- Gives a customer their position on a run in progress without exposing its other stops.
create function get_run_position(requested_order_id uuid) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (
    select jsonb_build_object(
      'stopNumber', count(*) filter (where other.sequence <= own.sequence),
      'driverStopNumber', count(*) filter (where other.status <> 'pending') + 1)
    from run_stops own
    join runs on runs.id = own.run_id and runs.status = 'in_progress'
    join run_stops other
      on other.supplier_id = own.supplier_id and other.run_id = own.run_id
      and other.removed_at is null
    where own.supplier_id = current_supplier_id() and own.order_id = requested_order_id
      and own.customer_id = coalesce(current_customer_id(), own.customer_id)
      and own.status = 'pending' and own.removed_at is null
    group by own.id
  );
end $$;
grant execute on function get_run_position to dawnrun_customer, dawnrun_staff, dawnrun_system;
