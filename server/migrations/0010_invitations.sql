-- A row is a pending invitation. Accepting or revoking it deletes the row.
create table invitations (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null references suppliers,
  email text not null check (email = lower(trim(email))),
  role membership_role not null,
  customer_id uuid,
  -- The email job writes these three columns.
  code_hash bytea,
  expires_at timestamptz,
  is_sent boolean not null default false,
  created_at timestamptz not null,
  check ((role = 'customer') = (customer_id is not null)),
  constraint invitations_one_pending
    unique nulls not distinct (supplier_id, email, role, customer_id),
  constraint invitations_customer_key
    foreign key (supplier_id, customer_id) references customers (supplier_id, id) on delete cascade
);
create index invitations_by_code on invitations (code_hash);

call enable_supplier_isolation('invitations');
-- No role can read code_hash, and staff cannot write it.
grant select (id, supplier_id, email, role, customer_id, expires_at, is_sent, created_at),
  insert (supplier_id, email, role, customer_id, created_at), update (is_sent)
  on invitations to dawnrun_staff, dawnrun_system;
grant delete on invitations to dawnrun_staff;
grant update (code_hash, expires_at) on invitations to dawnrun_system;

create function find_invitation(invited_email text, given_code_hash bytea, request_time timestamptz)
returns table (
  id uuid, supplier_name text, role membership_role, customer_name text, has_account boolean
) language sql stable security definer set search_path = public, pg_temp as $$
  select i.id, s.name, i.role, c.name, u.id is not null
  from invitations i
  join suppliers s on s.id = i.supplier_id
  left join customers c on c.id = i.customer_id
  left join users u on u.email = i.email
  where i.email = invited_email and i.code_hash = given_code_hash and i.expires_at > request_time
    and u.active is not false
$$;

-- Returns the user's id, or null for an invalid code. An existing user keeps their name and password.
create function accept_invitation(
  invited_email text, given_code_hash bytea, request_time timestamptz,
  new_display_name text, new_password_hash text
) returns uuid language plpgsql security definer set search_path = public, pg_temp as $$
declare
  invitation invitations;
  invited_user_id uuid;
begin
  delete from invitations
  where id = (select id from find_invitation(invited_email, given_code_hash, request_time))
  returning * into invitation;
  if not found then
    return null;
  end if;

  if new_password_hash is not null then
    insert into users (email, display_name, password_hash, created_at)
    values (invited_email, new_display_name, new_password_hash, request_time)
    on conflict do nothing;
  end if;
  select id into strict invited_user_id from users where email = invited_email;

  insert into memberships (supplier_id, user_id, role, customer_id, created_at)
  values (
    invitation.supplier_id, invited_user_id, invitation.role, invitation.customer_id, request_time)
  on conflict do nothing;
  return invited_user_id;
end $$;

grant execute on function find_invitation, accept_invitation to dawnrun_anonymous;
