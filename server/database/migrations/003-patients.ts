export default `
create extension if not exists pg_trgm;

-- A deleted patient keeps a row with empty names, so that their cases keep their timings.
create table patients (
  facility_id uuid not null references facilities,
  id uuid not null default gen_random_uuid(),
  full_name text not null,
  first_name text not null,
  mrn text not null,
  search_text text not null,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (facility_id, id)
);
create unique index patients_mrn_key on patients (facility_id, lower(mrn)) where deleted_at is null;
create index on patients (facility_id, created_at);
create index on patients using gin (search_text gin_trgm_ops);

create table contacts (
  facility_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity,
  patient_id uuid not null,
  name text not null,
  phone_e164 text not null,
  phone_hash text not null,
  language text not null,
  consent boolean not null default false,
  consent_at timestamptz,
  primary key (facility_id, id),
  constraint contacts_phone_key unique (patient_id, phone_e164),
  foreign key (facility_id, patient_id) references patients
);
create index on contacts (phone_hash);

-- Outlives its contact. The number is erased with the contact; its keyed hash stays.
create table consent_changes (
  facility_id uuid not null references facilities,
  id bigint generated always as identity,
  contact_id uuid not null,
  phone_e164 text,
  phone_hash text not null,
  consent boolean not null,
  cause text not null,
  member_id uuid,
  at timestamptz not null,
  primary key (facility_id, id),
  foreign key (facility_id, member_id) references members
);
create index on consent_changes (contact_id);

-- An opt-out belongs to the number, across patients and facilities.
create table opt_outs (
  phone_hash text primary key,
  at timestamptz not null
);
`;
