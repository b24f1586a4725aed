export const search = `
create table favourites (
  user_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues on delete cascade,
  primary key (user_id, venue_id)
);

-- When each venue or one of its courts last changed, so that a process can tell whether its copy
-- of the catalogue is behind, and by which venues.
create sequence catalogue_version;
create table venue_versions (
  venue_id uuid primary key,
  version int8 not null unique default nextval('catalogue_version')
);
insert into venue_versions (venue_id) select id from venues;

-- The lock lasts until the commit, so versions become visible in their order and none is skipped.
create function stamp_venue() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('catalogue_version'));
  insert into venue_versions (venue_id)
  values ((to_jsonb(coalesce(new, old)) ->> tg_argv[0])::uuid)
  on conflict (venue_id) do update set version = excluded.version;
  return null;
end $$;

-- Deferred to the commit, the lock is the last that a writer takes, and so cannot deadlock.
create constraint trigger stamp after insert or update or delete on venues
  deferrable initially deferred for each row execute function stamp_venue('id');
create constraint trigger stamp after insert or update or delete on courts
  deferrable initially deferred for each row execute function stamp_venue('venue_id');
`;
