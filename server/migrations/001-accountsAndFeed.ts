export const accountsAndFeed = `
  -- Compares bytewise, like strings in JavaScript, so both stores order records alike.
  create domain identifier as text collate "C";

  create table users (
    id identifier primary key,
    version bigint not null,
    email text not null unique,
    display_name text collate "C" not null,
    role text not null check (role in ('staff', 'manager', 'admin')),
    language text not null check (language in ('tr', 'en', 'de')),
    status text not null check (status in ('invited', 'active', 'disabled')),
    search_text text collate "C" not null
  );

  create table passwords (
    id identifier primary key references users,
    hash text not null
  );

  create table installations (
    id identifier primary key,
    created_at timestamptz not null
  );

  create table sessions (
    id identifier primary key,
    token_hash identifier not null unique,
    user_id identifier not null references users,
    device_name text,
    installation_code identifier references installations,
    created_at timestamptz not null,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);

  create table attempt_counters (
    id identifier primary key,
    attempt_count integer not null,
    expires_at timestamptz not null
  );
  create index on attempt_counters (expires_at);

  create table change_counter (
    is_only_row boolean primary key default true check (is_only_row),
    version bigint not null,
    commit_id identifier not null
  );
  insert into change_counter (version, commit_id) values (0, '');

  create table commits (
    id identifier primary key,
    user_id identifier references users,
    idempotency_key identifier,
    command_name text,
    record_id identifier,
    record_keys text[] not null,
    unique (user_id, idempotency_key)
  );

  create table feed_entries (
    id identifier primary key,
    scope identifier not null,
    version bigint not null,
    collection text not null,
    record_id identifier not null,
    event_id identifier,
    is_removed boolean not null
  );
  create index on feed_entries (scope, version);
`;
