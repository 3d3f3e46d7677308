import {pick} from '@core/collections';
import {countLateSteps, getStepSeconds} from '@core/rules/analytics';
import type {MemberScope} from '@server/context';
import {insertInBatches} from '@server/database/expressions';
import type {StoredCase} from '../cases/caseDetail';
import {scheduleBenchmarkRefresh} from '../insights/refreshBenchmarks';

const PROGRESS_COLUMNS = [
  'state',
  'checkedInAt',
  'inRoomAt',
  'procedureStartedAt',
  'incisionAt',
  'closeAt',
  'outRoomAt',
  'destination',
  'estimatedEndAt',
  'setupComplete',
  'textsPaused',
  'textPrompt',
  'textDecidedAt',
] as const;

/** Writes what `applyCaseAction` changed. It copies only changed entries, so identity finds them. */
export async function saveProgress(
  scope: MemberScope,
  before: StoredCase,
  after: StoredCase,
): Promise<void> {
  const {database} = scope;
  const caseKey = {facilityId: after.facilityId, caseId: after.id};
  await database
    .updateTable('cases')
    .set({
      ...pick(after, PROGRESS_COLUMNS),
      stepSeconds: getStepSeconds(after.stepEvents),
      lateStepCount: countLateSteps(after.stepEvents),
    })
    .where(eb => eb.and(pick(after, ['facilityId', 'id'])))
    .execute();

  if (before.outRoomAt || after.outRoomAt) {
    await scheduleBenchmarkRefresh(scope, after.facilityId);
  }

  if (after.stepEvents !== before.stepEvents) {
    const unchangedCount = after.stepEvents.filter(event =>
      before.stepEvents.includes(event),
    ).length;
    await database
      .deleteFrom('stepEvents')
      .where(eb => eb.and(caseKey))
      .where('stepOrder', '>', unchangedCount)
      .execute();
    await insertInBatches(
      after.stepEvents
        .slice(unchangedCount)
        .map(event => ({...caseKey, ...event})),
      rows => database.insertInto('stepEvents').values(rows),
    );
  }

  for (const {itemId, checked, byMemberId, at} of after.setupChecks.filter(
    check => !before.setupChecks.includes(check),
  )) {
    await database
      .insertInto('setupChecks')
      .values({...caseKey, itemId, checked, byMemberId, at})
      .onConflict(conflict =>
        conflict
          .columns(['facilityId', 'caseId', 'itemId'])
          .doUpdateSet({checked, byMemberId, at}),
      )
      .execute();
  }
}
