create type membership_role as enum ('customer', 'staff', 'driver');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(trim(email))),
  display_name text not null,
  password_hash text not null,
  active boolean not null default true,
  created_at timestamptz not null default now()
);

create table memberships (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null references suppliers,
  user_id uuid not null references users,
  role membership_role not null,
  customer_id uuid,
  active boolean not null default true,
  created_at timestamptz not null default now(),
  check ((role = 'customer') = (customer_id is not null)),
  unique (supplier_id, id),
  unique nulls not distinct (user_id, supplier_id, role, customer_id),
  foreign key (supplier_id, customer_id) references customers (supplier_id, id)
);
create index memberships_by_customer on memberships (supplier_id, customer_id);

call enable_supplier_isolation('memberships');
grant select, update (active) on memberships to dawnrun_staff;
grant select on memberships to dawnrun_system;

alter table users enable row level security;
create policy supplier_members on users for select to dawnrun_staff, dawnrun_system
  using (exists (select from memberships where memberships.user_id = users.id));
grant select (id, email, display_name, active) on users to dawnrun_staff, dawnrun_system;

-- No role has a grant on sessions; the functions below are the only access.
create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users,
  last_used_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
alter table sessions enable row level security;

create function find_credentials(user_email text)
returns table (user_id uuid, password_hash text, can_sign_in boolean)
language sql stable security definer set search_path = public, pg_temp as $$
  select id, password_hash,
    active and exists (select from memberships m where m.user_id = users.id and m.active)
  from users where email = user_email
$$;

-- Returns false if the password changed after it was verified. The lock makes a concurrent
-- password change wait for the new session, and so end it.
create function create_session(
  new_token_hash bytea, session_user_id uuid, verified_password_hash text, request_time timestamptz
) returns boolean language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into sessions
  select new_token_hash, id, request_time from users
  where id = session_user_id and password_hash = verified_password_hash for share;
  return found;
end $$;

create function delete_session(session_token_hash bytea)
returns void language sql security definer set search_path = public, pg_temp as $$
  delete from sessions where token_hash = session_token_hash
$$;

-- Returns no row for an invalid session, and null membership columns for an invalid membership.
create function authenticate_request(
  session_token_hash bytea, requested_membership_id uuid, request_time timestamptz
) returns table (
  user_id uuid, display_name text, membership_id uuid, supplier_id uuid, role membership_role,
  customer_id uuid, timezone text, has_expired_orders boolean
) language plpgsql security definer set search_path = public, pg_temp as $$
declare
  valid_session sessions;
begin
  select * into valid_session from sessions
  where token_hash = session_token_hash and last_used_at > request_time - interval '90 days';
  if not found then
    return;
  end if;

  -- Hourly resolution keeps most requests read-only; SKIP LOCKED keeps them concurrent.
  if valid_session.last_used_at < request_time - interval '1 hour' then
    update sessions set last_used_at = request_time
    where token_hash = (
      select token_hash from sessions where token_hash = session_token_hash for update skip locked
    );
  end if;

  return query
    select u.id, u.display_name, m.id, m.supplier_id, m.role, m.customer_id, s.timezone,
      exists (
        select from orders o
        where o.supplier_id = m.supplier_id and o.status = 'open' and o.cutoff_at <= request_time
      )
    from users u
    left join memberships m on m.id = requested_membership_id and m.user_id = u.id and m.active
    left join suppliers s on s.id = m.supplier_id
    where u.id = valid_session.user_id and u.active;
end $$;

create function get_session_profile(session_token_hash bytea)
returns jsonb language sql stable security definer set search_path = public, pg_temp as $$
  select jsonb_build_object(
    'user', jsonb_build_object('id', u.id, 'email', u.email, 'displayName', u.display_name),
    'memberships', array(
      select jsonb_build_object(
        'id', m.id,
        'role', m.role,
        'customerId', c.id,
        'customerName', c.name,
        'supplier', jsonb_build_object(
          'id', s.id, 'name', s.name, 'timezone', s.timezone,
          'contactEmail', s.contact_email, 'contactPhone', s.contact_phone,
          'isVatRegistered', s.vat_number is not null),
        'sites', array(
          select jsonb_build_object(
            'id', id, 'name', name, 'addressLines', address_lines, 'postcode', postcode)
          from sites
          where supplier_id = m.supplier_id and customer_id = m.customer_id and not archived
          order by name))
      from memberships m
      join suppliers s on s.id = m.supplier_id
      left join customers c on c.id = m.customer_id
      where m.user_id = u.id and m.active
      order by s.name, m.role, c.name))
  from sessions join users u on u.id = sessions.user_id
  where token_hash = session_token_hash
$$;

create function list_supplier_ids()
returns table (id uuid) language sql stable security definer set search_path = public, pg_temp as $$
  select id from suppliers
$$;

grant execute on function find_credentials, create_session, delete_session, authenticate_request,
  get_session_profile, list_supplier_ids to dawnrun_anonymous;
