export const feed = `
create table posts (
  id uuid primary key,
  author_id uuid references users on delete set null,
  body text not null,
  kind text check (kind in ('players_wanted', 'opponent_wanted')),
  area text,
  area_key text,
  picture json,
  venue_id uuid references venues,
  court_id uuid references courts,
  starts_at timestamptz,
  match_id uuid references matches,
  like_count int not null default 0 check (like_count >= 0),
  comment_count int not null default 0,
  reported_count int not null default 0,
  hidden boolean not null default false,
  created_at timestamptz not null,
  check ((court_id is null) = (starts_at is null))
);
create index on posts (created_at, id);
create index on posts (author_id, created_at, id);
create index on posts (kind, created_at, id) where kind is not null;
create index on posts (area_key, created_at, id) where area_key is not null;

create table likes (
  user_id uuid not null references users on delete cascade,
  post_id uuid not null references posts on delete cascade,
  primary key (post_id, user_id)
);
create index on likes (user_id);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  author_id uuid references users on delete set null,
  body text not null,
  reported_count int not null default 0,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on comments (post_id, created_at, id);
create index on comments (author_id);

create table reports (
  reporter_id uuid not null references users on delete cascade,
  post_id uuid not null references posts on delete cascade,
  comment_id uuid references comments on delete cascade,
  target_id uuid generated always as (coalesce(comment_id, post_id)) stored,
  reason text,
  reviewed boolean not null default false,
  created_at timestamptz not null,
  primary key (reporter_id, target_id)
);
create index on reports (post_id);
create index on reports (comment_id) where comment_id is not null;
create index on reports (target_id) where not reviewed;
`;
