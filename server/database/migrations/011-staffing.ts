export default `
alter table members add previous_role text;

alter table facilities
  add import_count integer not null default 0,
  add import_headings jsonb not null default '{}',
  add import_matches jsonb not null default '[]';
`;
