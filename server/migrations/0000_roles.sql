-- Roles are cluster-wide, so another database or a concurrent migration may have created them.
-- A dump holds no roles: a restore runs this file first, so it must create nothing else.
do $$
declare
  role_name text;
begin
  foreach role_name in array array[
    'dawnrun_anonymous', 'dawnrun_customer', 'dawnrun_staff', 'dawnrun_driver', 'dawnrun_system'
  ] loop
    begin
      if to_regrole(role_name) is null then
        execute format('create role %I nologin', role_name);
      end if;
      if not pg_has_role(role_name, 'usage') then
        execute format('grant %I to current_user', role_name);
      end if;
    exception when duplicate_object or unique_violation then
      null;
    end;
  end loop;
end $$;
