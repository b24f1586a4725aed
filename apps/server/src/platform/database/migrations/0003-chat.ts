export const chat = `
create table conversations (
  id uuid primary key,
  member_ids uuid[] not null check (cardinality(member_ids) <= 2 and member_ids[1] < member_ids[2]),
  venue_id uuid references venues,
  last_message_at timestamptz,
  last_sender_id uuid,
  preview text
);
create unique index on conversations (member_ids, venue_id) nulls not distinct
  where cardinality(member_ids) = 2;

create table inbox_entries (
  id uuid not null references conversations on delete cascade,
  user_id uuid not null references users on delete cascade,
  other_id uuid,
  unread_count int not null default 0 check (unread_count >= 0),
  listed_at timestamptz,
  primary key (id, user_id)
);
create index on inbox_entries (user_id, listed_at, id);
create index on inbox_entries (user_id) where unread_count > 0;

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  sender_id uuid references users on delete set null,
  body text not null,
  sent_at timestamptz not null,
  read_at timestamptz
);
create index on messages (conversation_id, sent_at, id);
create index on messages (conversation_id) where read_at is null;
create index on messages (sender_id);
`;
