import {getTeamMemberIds} from '@core/rules/access';
import {composeNotices} from '@core/rules/scheduling/composeNotices';
import type {PlanChange} from '@core/rules/scheduling/planChanges';
import {publishChange, type MemberScope} from '@server/context';
import {createNotices} from '../notices/notices';

/** Gives each affected member one notice, except the admin who made the changes, and refreshes open screens. */
export async function announcePlanChanges(
  scope: MemberScope,
  changes: readonly PlanChange[],
): Promise<void> {
  const notices = composeNotices(
    changes,
    scope.facility.timezone,
    scope.clock.now(),
  );
  await createNotices(
    scope,
    notices.filter(({memberId}) => memberId !== scope.member.id),
  );

  const records = changes.flatMap(({saved, draft}) =>
    saved ? [saved, draft] : [draft],
  );
  publishChange(scope, 'cases', {
    caseId: changes.length === 1 ? records[0]?.id : undefined,
    memberIds: [...new Set(records.flatMap(getTeamMemberIds))],
  });
}
