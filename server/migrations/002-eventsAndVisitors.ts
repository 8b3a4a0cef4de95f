export const eventsAndVisitors = `
  create extension if not exists pg_trgm;

  create table events (
    id identifier primary key,
    version bigint not null,
    name text not null,
    start_date date not null,
    end_date date not null check (end_date >= start_date),
    time_zone text not null,
    currency text not null,
    member_ids text[] not null,
    created_by identifier not null references users,
    created_at timestamptz not null,
    archived boolean not null
  );

  create table stands (
    id identifier primary key,
    version bigint not null,
    event_id identifier not null references events,
    name text collate "C" not null,
    hall text,
    archived boolean not null
  );
  create index on stands (event_id);

  create table people (
    id identifier primary key,
    version bigint not null,
    first_name text not null,
    last_name text not null,
    company text not null,
    job_title text,
    email text,
    phone text,
    country text,
    source text not null check (source in ('manual', 'qr', 'card', 'search')),
    card_image_url text,
    privacy_notice jsonb,
    marketing_consent jsonb,
    alternate_values jsonb not null,
    name_key text collate "C" not null,
    search_text text collate "C" not null,
    created_by identifier not null references users,
    created_at timestamptz not null,
    erased_at timestamptz
  );
  create index on people (name_key);
  create index on people using gin (search_text gin_trgm_ops);
  create index on people (left(search_text, 40));

  create table attendances (
    id identifier primary key,
    version bigint not null,
    event_id identifier not null references events,
    person_id identifier not null references people,
    badge_ids text[] not null,
    unique (person_id, event_id)
  );
  create index on attendances (event_id);

  create table aliases (
    id identifier primary key,
    version bigint not null,
    target_id identifier not null,
    event_id identifier references events
  );
  create index on aliases (target_id);

  create table conversations (
    id identifier primary key,
    version bigint not null,
    event_id identifier not null references events,
    stand_id identifier not null references stands,
    person_id identifier not null references people,
    user_id identifier not null references users,
    type text not null check (type in ('advertising', 'sales', 'purchasing', 'distributor_dealer', 'other')),
    topics text[] not null,
    interest_areas text[] not null,
    interest_note text not null,
    general_note text not null,
    search_text text collate "C" not null,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on conversations (stand_id, created_at, id);
  create index on conversations (event_id, created_at, id);
  create index on conversations (person_id, event_id);

  create table leads (
    id identifier primary key,
    version bigint not null,
    event_id identifier not null references events,
    person_id identifier not null references people,
    owner_id identifier not null references users,
    stage text not null check (stage in ('new', 'qualified', 'contacted', 'proposal', 'won', 'lost')),
    stage_history jsonb not null,
    last_activity_at timestamptz not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    -- Deferrable means checked at the end of the statement, which may move one lead and delete another.
    unique (person_id, event_id) deferrable
  );
  create index on leads (event_id, last_activity_at, id);
  create index on leads (owner_id, event_id, last_activity_at, id);
  -- Stores each pair once, so counting a workload reads few pages.
  create index on leads (owner_id, event_id);
`;
