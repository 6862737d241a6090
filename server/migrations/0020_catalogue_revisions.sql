-- A supplier's set of ids changes with each write to its products, categories or prices, so the
-- catalogue's ETag needs no scan. Unlike a counter row, it makes no writer wait for another.
create table catalogue_revisions (
  id bigint generated always as identity,
  supplier_id uuid not null references suppliers,
  primary key (supplier_id, id)
);

call enable_supplier_isolation('catalogue_revisions');
create policy customer_reads on catalogue_revisions for select to dawnrun_customer
  using (supplier_id = (select current_supplier_id()));
grant select on catalogue_revisions to dawnrun_customer, dawnrun_staff;

create function replace_catalogue_revision() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from catalogue_revisions where (supplier_id, id) in (
    select supplier_id, id from catalogue_revisions
    where supplier_id in (select supplier_id from changed_rows)
    for update skip locked
  );
  insert into catalogue_revisions (supplier_id) select distinct supplier_id from changed_rows;
  return null;
end $$;

-- A trigger with a transition table can have only one event.
do $$
declare
  table_name text;
  event_name text;
begin
  foreach table_name in array array['categories', 'products', 'price_list_items'] loop
    foreach event_name in array array['insert', 'update', 'delete'] loop
      execute format(
        'create trigger replace_catalogue_revision_on_%1$s after %1$s on %2$I
           referencing %3$s table as changed_rows
           for each statement execute function replace_catalogue_revision()',
        event_name, table_name, case event_name when 'delete' then 'old' else 'new' end);
    end loop;
  end loop;
end $$;
