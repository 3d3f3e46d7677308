export default `
create table media (
  facility_id uuid not null references facilities,
  id uuid not null,
  kind text not null,
  storage_path text not null,
  duration_sec integer,
  -- Cleared once a template version uses the file. Versions are never deleted, so then neither is the file.
  expires_at timestamptz,
  primary key (facility_id, id)
);
`;
