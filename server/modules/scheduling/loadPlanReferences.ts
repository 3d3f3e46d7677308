import type {PlanFields} from '@core/api/schemas/cases';
import {indexById} from '@core/collections';
import type {PlanReferences} from '@core/rules/scheduling/draftCase';
import type {FacilityContext} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';

/** Loads, in one query, the records of this facility that `plans` refer to. */
export async function loadPlanReferences(
  {database, facility}: FacilityContext,
  plans: readonly Partial<PlanFields>[],
): Promise<PlanReferences> {
  function isReferenced(
    table: string,
    ids: readonly (string | undefined)[],
  ): RawBuilder<SqlBool> {
    const uniqueIds = [...new Set(ids)].filter(id => id !== undefined);
    return sql`${sql.ref(`${table}.facilityId`)} = ${facility.id} and ${isAnyId('id', uniqueIds)}`;
  }
  const memberIds = plans.flatMap(({surgeonId, assignments = []}) => [
    surgeonId,
    ...assignments.map(({memberId}) => memberId),
  ]);

  const {patients, rooms, members, templates} = await database
    .selectNoFrom(({selectFrom}) => [
      jsonArrayFrom(
        selectFrom('patients')
          .select(['id', 'fullName'])
          .where(
            isReferenced(
              'patients',
              plans.map(({patientId}) => patientId),
            ),
          )
          .where('deletedAt', 'is', null),
      ).as('patients'),
      jsonArrayFrom(
        selectFrom('rooms')
          .select(['id', 'name', 'active'])
          .where(
            isReferenced(
              'rooms',
              plans.map(({roomId}) => roomId),
            ),
          ),
      ).as('rooms'),
      jsonArrayFrom(
        selectFrom('members')
          .select(['id', 'displayName', 'role', 'active'])
          .where(isReferenced('members', memberIds)),
      ).as('members'),
      jsonArrayFrom(
        selectFrom('templates')
          .innerJoin('templateVersions as latest', join =>
            join.on(
              sql<boolean>`(latest.facility_id, latest.template_id, latest.version) = (templates.facility_id, templates.id, templates.version)`,
            ),
          )
          .select([
            'id',
            'name',
            'latest.version',
            'expectedMin',
            'requiredRoles',
            'archived',
          ])
          .select(
            sql<boolean>`setup_items @> '[{"required": true}]'`.as(
              'hasRequiredItems',
            ),
          )
          .where(
            isReferenced(
              'templates',
              plans.map(({templateId}) => templateId),
            ),
          ),
      ).as('templates'),
    ])
    .executeTakeFirstOrThrow();
  return {
    patients: indexById(patients),
    rooms: indexById(rooms),
    members: indexById(members),
    templates: indexById(templates),
  };
}
