import type {Revisions} from '@core/api/schemas/sync';
import type {Change, FacilityContext, ServerContext} from '@server/context';
import {sql} from 'kysely';

export async function incrementRevision(
  {database}: ServerContext,
  {facilityId, topic}: Change,
): Promise<number> {
  const {revision} = await database
    .insertInto('revisions')
    .values({facilityId, topic, revision: 1})
    .onConflict(conflict =>
      conflict
        .columns(['facilityId', 'topic'])
        .doUpdateSet({revision: sql`revisions.revision + 1`}),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

export async function getRevisions({
  database,
  facility,
}: FacilityContext): Promise<Revisions> {
  const rows = await database
    .selectFrom('revisions')
    .select(['topic', 'revision'])
    .where('facilityId', '=', facility.id)
    .execute();
  return Object.fromEntries(rows.map(({topic, revision}) => [topic, revision]));
}
