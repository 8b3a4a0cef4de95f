export const followUps = `
  create table follow_ups (
    id identifier primary key,
    version bigint not null,
    event_id identifier not null references events,
    person_id identifier references people,
    lead_id identifier references leads,
    conversation_id identifier references conversations,
    assignee_id identifier not null references users,
    title text not null,
    due_at timestamptz not null,
    note text not null,
    status text not null check (status in ('open', 'completed')),
    completed_at timestamptz check ((completed_at is not null) = (status = 'completed')),
    created_by identifier not null references users,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on follow_ups (event_id, status, due_at, id);
  create index on follow_ups (event_id, status, completed_at, id);
  create index on follow_ups (event_id, due_at, id);
  create index on follow_ups (assignee_id, status, event_id);
  create index on follow_ups (person_id, event_id);
  create index on follow_ups (lead_id);
  create index on follow_ups (conversation_id);
`;
