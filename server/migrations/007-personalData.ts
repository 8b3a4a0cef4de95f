export const personalData = `
  create table audit_entries (
    id identifier primary key,
    action text not null check (action in ('event_export', 'person_export', 'merge', 'erasure')),
    user_id identifier not null references users,
    event_id identifier references events,
    person_id identifier,
    created_at timestamptz not null
  );
  create index on audit_entries (created_at, id);

  create table distinct_pairs (
    id identifier primary key,
    person_ids text[] not null
  );
  create index on distinct_pairs using gin (person_ids);

  create table card_photos (
    id identifier primary key,
    person_id identifier not null references people
  );
  create index on card_photos (person_id);

  -- No foreign key: an erasure that is repeated after a restore may name a person whom the backup lacks.
  create table erasures (
    id identifier primary key,
    version bigint not null,
    erased_at timestamptz not null,
    record_ids text[] not null,
    media_ids text[] not null
  );

  create table erased_identities (
    id identifier primary key,
    erasure_id identifier not null,
    erased_at timestamptz not null
  );
  create index on erased_identities (erasure_id);

  create table lookup_digests (
    id identifier primary key,
    digest identifier not null,
    collection text not null,
    record_id identifier not null
  );
  create index on lookup_digests (digest);
  create index on lookup_digests (record_id);
`;
