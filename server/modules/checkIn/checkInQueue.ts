import {ApiError} from '@core/api/ApiError';
import type {RouteResponse} from '@core/api/routeTable';
import type {CaseDetail} from '@core/api/schemas/cases';
import {indexById} from '@core/collections';
import {getTeamMemberIds} from '@core/rules/access';
import {getCheckInQueue, getEarliestNoShowTime} from '@core/rules/checkIn';
import {createStateError} from '@core/rules/journey/transitions';
import {toWallTime} from '@core/rules/zonedTime';
import {getNowInstant, publishChange, type MemberScope} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import {getCaseDetail} from '../cases/caseDetail';
import {listDayCases} from '../cases/dayQueries';
import {recordHistory} from '../cases/history';
import {runWithFacilityLock} from '../facility/lockFacility';
import {deactivateCase} from '../scheduling/deactivateCases';
import {queueText} from '../texts/outbox';

export async function listCheckInQueue(
  scope: MemberScope,
  date: string,
): Promise<RouteResponse<'listCheckInQueue'>> {
  const queue = getCheckInQueue(await listDayCases(scope, date));
  const patients = indexById(
    await scope.database
      .selectFrom('patients')
      .select(['id', 'fullName'])
      .where('facilityId', '=', scope.facility.id)
      .where(
        isAnyId(
          'id',
          queue.map(({patientId}) => patientId),
        ),
      )
      .execute(),
  );
  return {
    cases: queue.map(summary => ({
      ...summary,
      patientName: patients.get(summary.patientId)?.fullName ?? '',
    })),
  };
}

export async function callNextPatient(
  scope: MemberScope,
  date: string,
): Promise<CaseDetail> {
  // The lock keeps two desks from calling the same patient.
  const caseId = await runWithFacilityLock(scope, async transaction => {
    const next = getCheckInQueue(await listDayCases(transaction, date)).find(
      ({calledAt}) => !calledAt,
    );
    if (!next) {
      throw new ApiError(
        409,
        'queue_empty',
        'Everyone who is waiting has been called.',
      );
    }
    const {facilityId, id, patientId} = next;
    await transaction.database
      .updateTable('cases')
      .set({calledAt: getNowInstant(scope)})
      .where(eb => eb.and({facilityId, id}))
      .execute();
    await queueText(transaction, {
      kind: 'come_to_desk',
      facilityId,
      patientId,
      caseId: id,
    });
    await recordHistory(transaction, [{caseId: id, event: {type: 'called'}}]);
    publishChange(transaction, 'cases', {
      caseId: id,
      memberIds: getTeamMemberIds(next),
    });
    return id;
  });
  return getCaseDetail(scope, caseId);
}

export function markNoShow(
  scope: MemberScope,
  caseId: string,
): Promise<CaseDetail> {
  return deactivateCase(scope, caseId, {type: 'no_show'}, summary => {
    if (summary.state !== 'scheduled') {
      throw createStateError(
        'Only a patient who has not checked in can be a no-show.',
      );
    }
    const earliestTime = getEarliestNoShowTime(summary);
    if (scope.clock.now() < earliestTime) {
      throw createStateError(
        `A no-show can be marked from 30 min past the target, which is ${toWallTime(earliestTime, scope.facility.timezone).time}.`,
      );
    }
  });
}
