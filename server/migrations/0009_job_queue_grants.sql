-- Request roles enqueue jobs in their own transaction and cannot read any job's payload.
grant usage on schema pgboss
  to dawnrun_anonymous, dawnrun_customer, dawnrun_staff, dawnrun_driver, dawnrun_system;
grant select on pgboss.queue
  to dawnrun_anonymous, dawnrun_customer, dawnrun_staff, dawnrun_driver, dawnrun_system;
grant insert, select (id) on pgboss.job_common
  to dawnrun_anonymous, dawnrun_customer, dawnrun_staff, dawnrun_driver, dawnrun_system;
