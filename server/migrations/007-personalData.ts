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
`;
