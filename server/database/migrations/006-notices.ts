export default `
alter table members
  add push_token text,
  add muted_notice_kinds text[] not null default '{}';
create index on members using hash (push_token);

create table notices (
  facility_id uuid not null,
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity,
  member_id uuid not null,
  kinds text[] not null,
  text text not null,
  case_id uuid,
  date date not null,
  created_at timestamptz not null,
  is_read boolean not null default false,
  primary key (facility_id, id),
  foreign key (facility_id, member_id) references members on delete cascade
);
create index on notices (member_id, sequence);
create index notices_unread_idx on notices (member_id) where is_read is false;
`;
