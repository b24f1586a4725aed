export const marketplace = `
create table installation (
  id int primary key check (id = 1),
  mode text not null check (mode in ('demo', 'live'))
);

create table counters (
  key text primary key,
  uses int not null,
  resets_at timestamptz not null
);
create index on counters (resets_at);

create table users (
  id uuid primary key,
  role text not null check (role in ('player', 'owner')),
  display_name text not null,
  phone text,
  email text,
  avatar_url text,
  push_token text,
  muted_notifications text[] not null default '{}',
  suspended_at timestamptz,
  deletion_requested_at timestamptz,
  created_at timestamptz not null
);
-- Partial, or PostgreSQL would count them as keys. Erasing a contact would then wait for every
-- transaction that refers to the user, and could deadlock with it.
create unique index on users (phone) where phone is not null;
create unique index on users (email) where email is not null;
create index on users (deletion_requested_at) where deletion_requested_at is not null;
create index on users using hash (push_token);

create table request_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  fingerprint text not null,
  result_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on request_keys (created_at);

create table sign_in_codes (
  contact_hash text primary key,
  code_hash text,
  sent_at timestamptz not null,
  failures int not null default 0,
  locked_until timestamptz
);
create index on sign_in_codes (sent_at);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table user_blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on user_blocks (blocked_id, blocker_id);

create table images (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  width int not null,
  height int not null,
  thumbhash text not null,
  list_bytes bytea not null,
  full_bytes bytea not null,
  uses int not null default 0 check (uses >= 0),
  created_at timestamptz not null
);
create index on images (owner_id);
create index on images (created_at) where uses = 0;

create table notifications (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  actor_id uuid references users on delete cascade,
  kind text not null,
  payload jsonb not null,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at, id);
create index on notifications (actor_id) where actor_id is not null;

create table unsent_pushes (
  notification_id uuid primary key references notifications on delete cascade,
  retry_at timestamptz not null
);

create table venues (
  id uuid primary key,
  -- No foreign key: a closed venue outlives its owner's account, as its payments do.
  owner_id uuid not null,
  name text not null,
  address text not null,
  area text not null,
  lat float8 not null,
  lng float8 not null,
  pictures jsonb not null default '[]',
  amenities text[] not null default '{}',
  open_hours jsonb not null,
  deposit_pct int not null check (deposit_pct between 0 and 100),
  allow_counter_payment boolean not null,
  refund_policy jsonb not null,
  active boolean not null default true,
  barred boolean not null default false,
  created_at timestamptz not null,
  check (deposit_pct > 0 or allow_counter_payment)
);
create index on venues (owner_id, created_at, id);

create table courts (
  id uuid primary key,
  venue_id uuid not null references venues,
  name text not null,
  format int not null check (format in (5, 7)),
  surface text not null default 'artificial_turf',
  price_npr int not null check (price_npr >= 1),
  peak_price_npr int check (peak_price_npr >= 1),
  peak_start text,
  peak_end text,
  active boolean not null default true,
  check (num_nulls(peak_price_npr, peak_start, peak_end) in (0, 3))
);
create index on courts (venue_id, id);

create table blocks (
  id uuid primary key,
  court_id uuid not null references courts,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  reason text
);
create index on blocks (court_id, ends_at, id);

create table slot_alerts (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues,
  starts_at timestamptz not null,
  unique (user_id, venue_id, starts_at)
);
create index on slot_alerts (starts_at, venue_id);

create table bookings (
  id uuid primary key,
  code text not null,
  venue_id uuid not null references venues,
  court_id uuid not null references courts,
  player_id uuid references users on delete set null,
  walk_in_name text,
  walk_in_phone text,
  match_id uuid,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  price_npr int not null check (price_npr >= 1),
  deposit_pct int not null,
  deposit_npr int not null,
  paid_npr int not null default 0,
  refund_npr int check (refund_npr between 0 and paid_npr),
  shares_npr int not null default 0 check (shares_npr >= 0),
  refund_policy jsonb not null,
  source text not null check (source in ('online', 'offline')),
  status text not null
    check (status in ('pending', 'confirmed', 'cancelled', 'completed', 'no_show')),
  expires_at timestamptz,
  cancelled_by text check (cancelled_by in ('player', 'owner')),
  cancel_reason text,
  timeline jsonb not null default '[]',
  created_at timestamptz not null
);
create index on bookings (player_id, starts_at, id) where player_id is not null;
create index on bookings (venue_id, starts_at, id);
create index on bookings (walk_in_phone) where walk_in_phone is not null;
create index bookings_lapse_idx on bookings (coalesce(expires_at, ends_at))
  where status in ('pending', 'confirmed');

create table payments (
  id uuid primary key,
  booking_id uuid not null references bookings,
  venue_id uuid not null,
  match_id uuid,
  user_id uuid references users on delete set null,
  amount_npr int not null check (amount_npr >= 1),
  kind text not null check (kind in ('deposit', 'balance', 'full', 'share', 'refund')),
  method text not null check (method in ('online', 'cash')),
  status text not null check (status in ('initiated', 'succeeded', 'failed', 'refunded')),
  charge_id uuid references payments,
  provider_ref text,
  checkout_url text,
  tries int not null default 0,
  retry_at timestamptz,
  created_at timestamptz not null,
  settled_at timestamptz,
  check ((kind = 'refund') = (charge_id is not null))
);
create index on payments (booking_id);
create index on payments (user_id, created_at, id) where user_id is not null;
create index on payments (venue_id, settled_at) where settled_at is not null;
create index on payments (retry_at) where retry_at is not null;

-- The primary key is what refuses a double booking. Triggers keep the rows, so that no writer,
-- not even one typing SQL, can store a booking or a block without claiming its hours.
create table slot_claims (
  court_id uuid not null,
  hour int not null,
  booking_id uuid,
  block_id uuid,
  primary key (court_id, hour) include (block_id),
  check (num_nulls(booking_id, block_id) = 1)
);

-- Every hour that a period touches, counted in Nepal time from 1970.
create function hours_touched(starts_at timestamptz, ends_at timestamptz) returns setof int
language sql stable as $$
  select generate_series(
    floor((extract(epoch from starts_at) + 20700) / 3600)::int,
    ceil((extract(epoch from ends_at) + 20700) / 3600)::int - 1
  )
$$;

create function claim_hours() returns trigger language plpgsql as $$
begin
  insert into slot_claims (court_id, hour, booking_id, block_id)
  select new.court_id, hour,
    case when tg_table_name = 'bookings' then new.id end,
    case when tg_table_name = 'blocks' then new.id end
  from hours_touched(new.starts_at, new.ends_at) as hour;
  return null;
end $$;

create function release_hours() returns trigger language plpgsql as $$
begin
  delete from slot_claims
  where court_id = old.court_id
    and hour = any(array(select hours_touched(old.starts_at, old.ends_at)));
  return null;
end $$;

-- Triggers fire in the order of their names, so a change releases before it claims.
create trigger on_insert after insert on bookings for each row
  when (new.status <> 'cancelled') execute function claim_hours();
create trigger on_delete after delete on bookings for each row
  when (old.status <> 'cancelled') execute function release_hours();
create trigger on_update_1 after update on bookings for each row
  when (old.status <> 'cancelled' and (new.status = 'cancelled'
    or (old.court_id, old.starts_at, old.ends_at) <> (new.court_id, new.starts_at, new.ends_at)))
  execute function release_hours();
create trigger on_update_2 after update on bookings for each row
  when (new.status <> 'cancelled' and (old.status = 'cancelled'
    or (old.court_id, old.starts_at, old.ends_at) <> (new.court_id, new.starts_at, new.ends_at)))
  execute function claim_hours();
create trigger on_change_1 after update of court_id, starts_at, ends_at or delete on blocks
  for each row execute function release_hours();
create trigger on_change_2 after insert or update of court_id, starts_at, ends_at on blocks
  for each row execute function claim_hours();
`;
