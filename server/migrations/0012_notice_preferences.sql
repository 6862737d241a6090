-- Every kind of notice is sent unless the user has turned it off for this membership.
alter table memberships add column disabled_notice_kinds text[] not null default '{}';

create policy own_membership on memberships to dawnrun_customer
  using (id = (select current_membership_id()));
grant select (id, disabled_notice_kinds), update (disabled_notice_kinds)
  on memberships to dawnrun_customer;
