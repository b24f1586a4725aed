export const matches = `
-- A booking with a match cannot move, so its venue and hours are safe to repeat here.
create table matches (
  id uuid primary key,
  booking_id uuid not null unique references bookings,
  host_id uuid references users on delete set null,
  venue_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  slots_total int not null check (slots_total between 2 and 14),
  host_spots int not null check (host_spots >= 1 and host_spots < slots_total),
  spots_left int not null check (spots_left >= 0),
  share_npr int not null check (share_npr >= 1),
  skill text not null check (skill in ('casual', 'competitive')),
  status text not null check (status in ('open', 'full', 'cancelled', 'played')),
  settle_after timestamptz,
  created_at timestamptz not null
);
create index on matches (starts_at, id) where status in ('open', 'full');
create index on matches (host_id);
create index on matches (settle_after) where settle_after is not null;

create table match_players (
  match_id uuid not null references matches,
  user_id uuid not null references users on delete cascade,
  payment_id uuid not null references payments,
  held_until timestamptz,
  joined_at timestamptz,
  primary key (match_id, user_id),
  check (num_nulls(held_until, joined_at) = 1)
);
create index on match_players (user_id);
create index on match_players (held_until) where held_until is not null;
`;
