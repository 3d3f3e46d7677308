export default `
create table cases (
  facility_id uuid not null,
  id uuid not null,
  revision integer not null,
  state text not null,
  patient_id uuid not null,
  template_id uuid not null,
  template_version integer not null,
  surgeon_id uuid not null,
  room_id uuid not null,
  planned_start timestamptz not null,
  planned_min integer not null,
  start_moved_at timestamptz,
  cancel_reason text,
  called_at timestamptz,
  checked_in_at timestamptz,
  in_room_at timestamptz,
  procedure_started_at timestamptz,
  incision_at timestamptz,
  close_at timestamptz,
  out_room_at timestamptz,
  destination text,
  estimated_end_at timestamptz,
  setup_complete boolean not null,
  texts_paused boolean not null default false,
  text_prompt jsonb,
  text_decided_at timestamptz,
  primary key (facility_id, id),
  foreign key (facility_id, patient_id) references patients,
  foreign key (facility_id, template_id, template_version) references template_versions,
  foreign key (facility_id, surgeon_id) references members,
  foreign key (facility_id, room_id) references rooms
);
create index on cases (facility_id, planned_start);
create index on cases (facility_id, out_room_at) where out_room_at is not null;
create index cases_running_idx on cases (facility_id) where state in ('in_room', 'in_progress', 'closing');
create index on cases (patient_id);
create index on cases (template_id, surgeon_id, out_room_at) where out_room_at is not null;
create index on cases (facility_id, start_moved_at) where start_moved_at is not null;

create table assignments (
  facility_id uuid not null,
  case_id uuid not null,
  position integer not null,
  member_id uuid not null,
  role text not null,
  supervising boolean not null,
  from_min integer not null,
  to_min integer,
  primary key (facility_id, case_id, position),
  foreign key (facility_id, case_id) references cases,
  foreign key (facility_id, member_id) references members
);

-- A conflict between two cases has a row for each of them.
create table confirmed_conflicts (
  facility_id uuid not null,
  case_id uuid not null,
  kind text not null,
  other_case_id uuid,
  member_id uuid,
  foreign key (facility_id, case_id) references cases,
  foreign key (facility_id, other_case_id) references cases,
  foreign key (facility_id, member_id) references members
);
create index on confirmed_conflicts (case_id);
create index on confirmed_conflicts (other_case_id);

create table absences (
  facility_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  note text not null,
  primary key (facility_id, id),
  foreign key (facility_id, member_id) references members
);
create index on absences (facility_id, ends_at);

create table step_events (
  facility_id uuid not null,
  case_id uuid not null,
  step_id uuid not null,
  step_order integer not null,
  started_at timestamptz not null,
  done_at timestamptz,
  by_member_id uuid not null,
  primary key (facility_id, case_id, step_order),
  foreign key (facility_id, case_id) references cases,
  foreign key (facility_id, by_member_id) references members
);

create table setup_checks (
  facility_id uuid not null,
  case_id uuid not null,
  item_id uuid not null,
  checked boolean not null,
  by_member_id uuid not null,
  at timestamptz not null,
  primary key (facility_id, case_id, item_id),
  foreign key (facility_id, case_id) references cases,
  foreign key (facility_id, by_member_id) references members
);

-- Makes replays idempotent, and keeps the server's time beside the device's.
create table case_actions (
  facility_id uuid not null,
  case_id uuid not null,
  action_id text not null,
  type text not null,
  at timestamptz not null,
  received_at timestamptz not null,
  primary key (facility_id, case_id, action_id),
  foreign key (facility_id, case_id) references cases
);

create table case_history (
  facility_id uuid not null,
  case_id uuid not null,
  id bigint generated always as identity,
  member_id uuid not null,
  event jsonb not null,
  at timestamptz not null,
  primary key (facility_id, case_id, id),
  foreign key (facility_id, case_id) references cases,
  foreign key (facility_id, member_id) references members
);
`;
