export default `
alter table members add phone text;

-- Derived when a case is saved, so that a year's analytics read one row per case.
alter table cases
  add step_seconds integer[] not null default '{}',
  add late_step_count integer not null default 0,
  add has_open_role boolean not null default false;
create index on cases (facility_id, in_room_at) where in_room_at is not null;

alter table template_versions
  add procedure_key text collate "C" not null generated always as (lower(regexp_replace(procedure_type, '\\s', '', 'g'))) stored;

create table surgeon_medians (
  facility_id uuid not null,
  surgeon_id uuid not null,
  procedure_key text collate "C" not null,
  metric text not null,
  median_min double precision not null,
  case_count integer not null,
  primary key (facility_id, surgeon_id, procedure_key, metric),
  foreign key (facility_id, surgeon_id) references members
);
create index on surgeon_medians (procedure_key, metric);

-- Without a unique key, so that completing a case never waits for a running refresh.
create table benchmark_refreshes (
  facility_id uuid not null references facilities,
  due_at timestamptz not null
);

-- Daily totals only: no row refers to a member, facility, device or address.
create table screen_counts (
  date date not null,
  screen text not null,
  count bigint not null,
  primary key (date, screen)
);

create table error_reports (
  date date not null,
  screen text not null,
  error_name text not null,
  stack text not null,
  count bigint not null,
  primary key (date, screen, error_name, stack)
);
`;
