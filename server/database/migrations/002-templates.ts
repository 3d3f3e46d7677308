export default `
create table templates (
  facility_id uuid not null,
  id uuid not null default gen_random_uuid(),
  surgeon_id uuid not null,
  version integer not null,
  archived boolean not null default false,
  updated_at timestamptz not null,
  primary key (facility_id, id),
  foreign key (facility_id, surgeon_id) references members
);

-- A version is immutable and always read whole, so its steps and items are documents.
create table template_versions (
  facility_id uuid not null,
  template_id uuid not null,
  version integer not null,
  name text not null,
  procedure_type text not null,
  expected_min integer not null,
  required_roles text[] not null,
  steps jsonb not null,
  setup_items jsonb not null,
  primary key (facility_id, template_id, version),
  foreign key (facility_id, template_id) references templates
);
`;
