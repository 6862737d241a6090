-- No role has a grant on these tables; the functions below are the only access.
create table password_resets (
  user_id uuid primary key references users,
  code_hash bytea not null,
  expires_at timestamptz not null
);
alter table password_resets enable row level security;

create table attempt_counters (
  -- The hash of an attempt kind with an email or an IP address.
  key_hash bytea primary key,
  attempt_count integer not null check (attempt_count >= 0),
  expires_at timestamptz not null
);
alter table attempt_counters enable row level security;

-- Replaces the user's earlier code. Returns their email, or null for an inactive user.
create function create_password_reset(
  reset_user_id uuid, new_code_hash bytea, expiry_time timestamptz
) returns text language sql security definer set search_path = public, pg_temp as $$
  insert into password_resets
  select id, new_code_hash, expiry_time from users where id = reset_user_id and active
  on conflict (user_id) do update set code_hash = new_code_hash, expires_at = expiry_time
  returning (select email from users where id = reset_user_id)
$$;

-- Returns false for an invalid code.
create function reset_password(
  user_email text, given_code_hash bytea, request_time timestamptz, new_password_hash text
) returns boolean language plpgsql security definer set search_path = public, pg_temp as $$
declare
  reset_user_id uuid;
begin
  delete from password_resets
  where user_id = (select id from users where email = user_email and active)
    and code_hash = given_code_hash and expires_at > request_time
  returning user_id into reset_user_id;
  if not found then
    return false;
  end if;

  update users set password_hash = new_password_hash where id = reset_user_id;
  delete from sessions where user_id = reset_user_id;
  return true;
end $$;

create function change_own_password(new_password_hash text, kept_token_hash bytea)
returns void language sql security definer set search_path = public, pg_temp as $$
  delete from password_resets where user_id = current_user_id();
  update users set password_hash = new_password_hash where id = current_user_id();
  delete from sessions where user_id = current_user_id() and token_hash <> kept_token_hash;
$$;

create function change_own_display_name(new_display_name text)
returns void language sql security definer set search_path = public, pg_temp as $$
  update users set display_name = new_display_name where id = current_user_id()
$$;

-- Returns false, and counts nothing, once the counter has reached attempt_limit.
create function increment_attempt_counter(
  counter_key_hash bytea, attempt_limit integer, request_time timestamptz, expiry_time timestamptz
) returns boolean language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from attempt_counters where key_hash = counter_key_hash and expires_at <= request_time;
  insert into attempt_counters as counter values (counter_key_hash, 1, expiry_time)
  on conflict (key_hash) do update set attempt_count = counter.attempt_count + 1
    where counter.attempt_count < attempt_limit;
  return found;
end $$;

create function decrement_attempt_counter(counter_key_hash bytea, amount integer)
returns void language sql security definer set search_path = public, pg_temp as $$
  update attempt_counters set attempt_count = greatest(attempt_count - amount, 0)
  where key_hash = counter_key_hash;
  delete from attempt_counters where key_hash = counter_key_hash and attempt_count = 0;
$$;

create function delete_expired_credentials(job_time timestamptz)
returns void language sql security definer set search_path = public, pg_temp as $$
  delete from password_resets where expires_at <= job_time;
  delete from sessions where last_used_at <= job_time - interval '90 days';
  update invitations set code_hash = null where code_hash is not null and expires_at <= job_time;
  delete from attempt_counters where expires_at <= job_time;
$$;

grant execute on function create_password_reset, reset_password, change_own_password,
  change_own_display_name, increment_attempt_counter, decrement_attempt_counter,
  delete_expired_credentials to dawnrun_anonymous;
