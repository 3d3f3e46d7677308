export default `
create table installation (
  is_development boolean not null default false,
  secret_fingerprint text
);
insert into installation default values;

create table facilities (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  country text not null,
  invite_code text not null unique,
  invite_code_expires_at timestamptz not null,
  prep_lead_min integer not null default 60,
  turnover_target_min integer not null default 30,
  supervision_limit integer not null default 4,
  onboarding_dismissed boolean not null default false,
  created_at timestamptz not null
);

-- Composite keys make a reference to another facility's row impossible.
create table rooms (
  facility_id uuid not null references facilities,
  id uuid not null default gen_random_uuid(),
  name text not null,
  active boolean not null default true,
  primary key (facility_id, id)
);
create unique index rooms_name_key on rooms (facility_id, lower(name));

create table members (
  facility_id uuid not null references facilities,
  id uuid not null default gen_random_uuid(),
  display_name text not null,
  role text not null,
  active boolean not null default true,
  confirmed boolean not null default true,
  primary key (facility_id, id)
);

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null constraint accounts_email_key unique,
  password_hash text not null,
  facility_id uuid not null,
  member_id uuid not null unique,
  reset_code_hash text,
  reset_code_expires_at timestamptz,
  foreign key (facility_id, member_id) references members
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  token_hash text not null unique,
  previous_token_hash text unique,
  expires_at timestamptz not null
);
create index on sessions (account_id);

create table invites (
  facility_id uuid not null,
  member_id uuid not null,
  email text not null,
  code_hash text not null,
  expires_at timestamptz not null,
  primary key (facility_id, member_id),
  foreign key (facility_id, member_id) references members on delete cascade
);
create index on invites (email);

create table throttles (
  key_hash text primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);

-- Unlogged: if a crash resets the counters, apps see a change and refetch.
create unlogged table revisions (
  facility_id uuid not null,
  topic text not null,
  revision bigint not null,
  primary key (facility_id, topic)
);

-- Required by @socket.io/postgres-adapter.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
`;
