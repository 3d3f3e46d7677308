export default `
alter table members add weekly_shifts jsonb not null default '[]';

create table shift_overrides (
  facility_id uuid not null,
  date date not null,
  member_id uuid not null,
  shifts jsonb not null,
  primary key (facility_id, date, member_id),
  foreign key (facility_id, member_id) references members on delete cascade
);
`;
