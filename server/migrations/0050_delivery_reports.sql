-- Every driver a run has had: one who was replaced while offline may still report on it.
create table run_assignments (
  supplier_id uuid not null,
  run_id uuid not null,
  driver_id uuid not null,
  primary key (supplier_id, run_id, driver_id),
  foreign key (supplier_id, run_id) references runs (supplier_id, id),
  foreign key (supplier_id, driver_id) references memberships (supplier_id, id)
);

call enable_supplier_isolation('run_assignments');
create policy driver_reads on run_assignments for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id())
    and driver_id = (select current_membership_id()));
grant select on run_assignments to dawnrun_driver;
grant insert on run_assignments to dawnrun_staff;

create function record_run_assignment() returns trigger language plpgsql as $$
begin
  insert into run_assignments values (new.supplier_id, new.id, new.driver_id) on conflict do nothing;
  return null;
end $$;
create trigger record_run_assignment after insert or update of driver_id on runs
  for each row when (new.driver_id is not null) execute function record_run_assignment();

-- Authorises the report of a replaced driver, who can no longer read the stop.
create function was_driver_of_stop(requested_stop_id uuid) returns boolean
language sql stable security definer set search_path = public, pg_temp as $$
  select exists (
    select from run_stops join run_assignments using (supplier_id, run_id)
    where supplier_id = current_supplier_id() and run_stops.id = requested_stop_id
      and driver_id = current_membership_id())
$$;
grant execute on function was_driver_of_stop to dawnrun_driver;

create type delivery_conflict_reason as enum (
  'order_changed', 'order_cancelled', 'stop_removed', 'run_reassigned', 'already_recorded'
);
create type delivery_conflict_resolution as enum ('accepted', 'dismissed');

-- Each completion or skip as it was received. One with a conflict_reason was not applied.
create table delivery_reports (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null,
  -- The idempotency key.
  client_id uuid not null,
  stop_id uuid not null,
  -- The membership of the driver, or of the staff user who recorded it for them.
  reporter_id uuid not null,
  status stop_status not null check (status <> 'pending'),
  completed_at timestamptz not null,
  received_at timestamptz not null default clock_timestamp(),
  -- An array of { lineId, approvedQty, deliveredQty }; approvedQty is what the reporter saw.
  lines jsonb not null,
  comment text not null,
  recipient_name text not null,
  signature_path text,
  conflict_reason delivery_conflict_reason,
  resolution delivery_conflict_resolution,
  resolved_by uuid references users,
  resolved_at timestamptz,
  check (resolution is null or conflict_reason is not null),
  unique (supplier_id, client_id),
  foreign key (supplier_id, stop_id) references run_stops (supplier_id, id),
  foreign key (supplier_id, reporter_id) references memberships (supplier_id, id)
);
create index delivery_conflicts_by_stop on delivery_reports (supplier_id, stop_id)
  where conflict_reason is not null;

call enable_supplier_isolation('delivery_reports');
create policy driver_reads on delivery_reports for select to dawnrun_driver
  using (supplier_id = (select current_supplier_id())
    and reporter_id = (select current_membership_id()));
grant select on delivery_reports to dawnrun_driver;
grant select, update (resolution, resolved_by, resolved_at) on delivery_reports to dawnrun_staff;
grant select, insert on delivery_reports to dawnrun_system;

-- Finds the undelivered orders of earlier dates without reading a supplier's history.
create index orders_undelivered_by_date on orders (supplier_id, delivery_date)
  where status in ('open', 'closed', 'approved');
