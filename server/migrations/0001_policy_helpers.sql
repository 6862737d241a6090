-- Transaction-local settings read as '' after commit, hence nullif.
create function current_user_id() returns uuid language sql stable
  return nullif(current_setting('dawnrun.user_id', true), '')::uuid;
create function current_membership_id() returns uuid language sql stable
  return nullif(current_setting('dawnrun.membership_id', true), '')::uuid;
create function current_supplier_id() returns uuid language sql stable
  return nullif(current_setting('dawnrun.supplier_id', true), '')::uuid;
create function current_customer_id() returns uuid language sql stable
  return nullif(current_setting('dawnrun.customer_id', true), '')::uuid;

-- Every routine created from here on needs an explicit EXECUTE grant.
alter default privileges revoke execute on routines from public;

-- Enables row-level security and confines the staff and system roles to the current supplier.
create procedure enable_supplier_isolation(table_name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', table_name);
  execute format(
    'create policy supplier_rows on %s to dawnrun_staff, dawnrun_system
       using (supplier_id = (select current_supplier_id()))', table_name);
end $$;

-- Confines the customer role's reads to rows of the current customer.
create procedure create_customer_read_policy(table_name regclass) language plpgsql as $$
begin
  execute format(
    'create policy customer_reads on %s for select to dawnrun_customer
       using (supplier_id = (select current_supplier_id())
         and customer_id = (select current_customer_id()))', table_name);
end $$;
