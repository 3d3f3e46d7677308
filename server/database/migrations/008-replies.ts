export default `
create table replies (
  facility_id uuid not null references facilities,
  id uuid not null default gen_random_uuid(),
  phone_hash text not null,
  body text not null,
  received_at timestamptz not null,
  handled_at timestamptz,
  handled_by_member_id uuid,
  primary key (facility_id, id),
  foreign key (facility_id, handled_by_member_id) references members
);
create index on replies (facility_id, handled_at desc, received_at desc);
create index on replies (phone_hash);
`;
