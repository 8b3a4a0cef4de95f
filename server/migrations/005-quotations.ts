export const quotations = `
  create table quotations (
    id identifier primary key,
    version bigint not null,
    client_request_id identifier not null unique,
    event_id identifier not null references events,
    person_id identifier not null references people,
    lead_id identifier references leads,
    number text not null,
    server_counter integer not null,
    revision integer not null,
    -- No foreign key: erasing a person keeps a sent revision but not its unsent parent.
    parent_id identifier,
    installation_code text,
    status text not null check (status in ('draft', 'saved', 'sent')),
    language text not null check (language in ('tr', 'en', 'de')),
    currency text not null,
    general_note text not null,
    sections jsonb not null,
    total numeric not null check (total >= 0),
    buyer jsonb not null,
    seller jsonb not null,
    terms jsonb not null,
    vat_statement jsonb not null,
    issued_on date not null,
    valid_until date not null,
    edit_ids text[] not null,
    search_text text collate "C" not null,
    created_by identifier not null references users,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on quotations (event_id, updated_at, id);
  create index on quotations (person_id, event_id);
  create index on quotations (lead_id);
  create index on quotations (number);
  create index on quotations (server_counter, id);
  create index on quotations using gin (edit_ids);
`;
