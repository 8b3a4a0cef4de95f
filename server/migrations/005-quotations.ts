export const quotations = `
  create table quotations (
    id identifier primary key,
    version bigint not null,
    event_id identifier not null references events,
    person_id identifier not null references people,
    lead_id identifier references leads,
    number text not null,
    revision integer not null,
    status text not null check (status in ('draft', 'saved', 'sent')),
    currency text not null,
    total numeric not null,
    created_by identifier not null references users,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on quotations (person_id);
`;
