export const productsAndMedia = `
  create table media_files (
    id identifier primary key,
    file_name text not null,
    media_type text not null,
    size_bytes integer not null,
    uploaded_by identifier not null references users,
    created_at timestamptz not null
  );
  create index on people (card_image_url) where card_image_url is not null;

  create table companies (
    id identifier primary key,
    version bigint not null,
    name text not null,
    address text not null,
    email text not null,
    phone text not null,
    website text not null,
    legal_details text not null,
    bank_details text not null,
    logo_url text not null,
    logo_history text[] not null,
    validity_days integer not null,
    vat_statement jsonb not null,
    terms jsonb not null,
    privacy_notice jsonb not null
  );

  create table brands (
    id identifier primary key,
    version bigint not null,
    name text collate "C" not null,
    active boolean not null
  );

  create table products (
    id identifier primary key,
    version bigint not null,
    name text not null,
    category text not null,
    "group" text not null check ("group" in ('implant', 'kit', 'single')),
    brand_ids text[] not null,
    active boolean not null,
    search_text text collate "C" not null,
    sort_key text collate "C" not null,
    category_key text not null
  );
  create index on products (sort_key);

  create table templates (
    id identifier primary key,
    version bigint not null,
    product_id identifier not null references products,
    brand_id identifier not null references brands,
    components jsonb not null,
    unique (product_id, brand_id)
  );

  create table catalog_files (
    id identifier primary key,
    version bigint not null,
    event_id identifier not null references events,
    title text collate "C" not null,
    file_url text not null,
    size_bytes integer not null,
    active boolean not null
  );
`;
