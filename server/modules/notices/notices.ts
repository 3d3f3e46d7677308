import type {RouteResponse} from '@core/api/routeTable';
import type {NewNotice} from '@core/rules/scheduling/composeNotices';
import {
  getNowInstant,
  publishChange,
  type FacilityContext,
  type MemberScope,
} from '@server/context';
import {insertInBatches} from '@server/database/expressions';

const LISTED_NOTICE_LIMIT = 100;

export async function createNotices(
  context: FacilityContext,
  notices: readonly NewNotice[],
): Promise<void> {
  if (notices.length === 0) {
    return;
  }
  const facilityId = context.facility.id;
  await insertInBatches(
    notices.map(notice => ({
      ...notice,
      facilityId,
      createdAt: getNowInstant(context),
    })),
    rows => context.database.insertInto('notices').values(rows),
  );
  publishChange(context, 'notices', {
    memberIds: notices.map(({memberId}) => memberId),
  });
  context.publish({type: 'noticesCreated', facilityId, notices});
}

export async function listNotices({
  database,
  member,
}: MemberScope): Promise<RouteResponse<'listNotices'>> {
  const ownNotices = database
    .selectFrom('notices')
    .where('memberId', '=', member.id);
  const [notices, {unreadCount}] = await Promise.all([
    ownNotices
      .selectAll()
      .orderBy('sequence', 'desc')
      .limit(LISTED_NOTICE_LIMIT)
      .execute(),
    ownNotices
      .select(({fn}) => fn.countAll<number>().as('unreadCount'))
      .where('isRead', 'is', false)
      .executeTakeFirstOrThrow(),
  ]);
  return {notices, unreadCount};
}

export async function markNoticesRead(
  {database, member}: MemberScope,
  upTo: string,
): Promise<void> {
  await database
    .updateTable('notices')
    .set({isRead: true})
    .where('memberId', '=', member.id)
    .where('isRead', 'is', false)
    .where('createdAt', '<=', upTo)
    .execute();
}
