export default `
alter table facilities
  add text_wording jsonb not null default '[]',
  add schedule_text_kinds text[] not null default '{}';

-- Also the delivery queue. facility_id is null only in an answer to a number that no facility has texted.
create table messages (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  facility_id uuid references facilities,
  patient_id uuid,
  case_id uuid,
  contact_id uuid,
  phone_hash text not null,
  answer_phone_e164 text,
  kind text not null,
  body text not null,
  redacted_body text not null,
  status text not null default 'queued',
  reason text,
  withdrawn_reason text,
  is_held boolean not null default false,
  is_forced boolean not null default false,
  attempt_count integer not null default 0,
  auto_retry_count integer not null default 0,
  provider_id text,
  error text,
  arrival_at timestamptz,
  delay_min integer,
  occurred_at timestamptz not null,
  due_at timestamptz not null,
  claimed_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  foreign key (facility_id, patient_id) references patients,
  foreign key (facility_id, case_id) references cases,
  foreign key (facility_id, contact_id) references contacts on delete set null (contact_id)
);
create index on messages (case_id);
create index on messages (contact_id);
create index on messages (phone_hash, claimed_at);
create index on messages (facility_id, claimed_at) include (phone_hash);
create index on messages (patient_id);
create index on messages (provider_id);
create index messages_queued_idx on messages (sequence) where status = 'queued';
create index messages_failed_by_case_idx on messages (case_id) where status = 'failed';
create index messages_failed_by_day_idx on messages (facility_id, created_at) where status = 'failed';

create table receipts (
  provider_id text primary key,
  status text not null,
  error text,
  expires_at timestamptz not null
);
`;
