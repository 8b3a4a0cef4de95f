export const accountCodes = `
  create table mailed_codes (
    id identifier primary key references users,
    purpose text not null check (purpose in ('invitation', 'reset')),
    hash text not null,
    expires_at timestamptz not null,
    has_delivery_failed boolean not null
  );

  create table sso_identities (
    id identifier primary key references users,
    issuer text not null,
    subject text not null,
    unique (issuer, subject)
  );

  create table sso_attempts (
    id identifier primary key,
    nonce text not null,
    code_verifier text not null,
    device_challenge text not null,
    return_url text not null,
    expires_at timestamptz not null
  );

  create table sso_codes (
    id identifier primary key,
    issuer text not null,
    subject text not null,
    verified_email text,
    device_challenge text not null,
    expires_at timestamptz not null
  );
`;
