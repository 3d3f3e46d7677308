import type {NoticeKind} from '@core/api/schemas/notices';
import {indexById} from '@core/collections';
import type {NewNotice} from '@core/rules/scheduling/composeNotices';
import {
  runTransaction,
  type MemberScope,
  type ServerContext,
} from '@server/context';
import {isAnyId} from '@server/database/expressions';

type Preferences = {mutedKinds: NoticeKind[]};

export async function pushNotices(
  {database, pushChannel}: ServerContext,
  facilityId: string,
  notices: readonly NewNotice[],
): Promise<void> {
  if (!pushChannel) {
    return;
  }
  const members = indexById(
    await database
      .selectFrom('members')
      .select(['id', 'pushToken', 'mutedNoticeKinds'])
      .where(eb => eb.and({facilityId, active: true}))
      .where(
        isAnyId(
          'id',
          notices.map(({memberId}) => memberId),
        ),
      )
      .execute(),
  );
  await Promise.all(
    notices.map(async ({memberId, kinds, text}) => {
      const member = members.get(memberId);
      if (
        member &&
        kinds.some(kind => !member.mutedNoticeKinds.includes(kind))
      ) {
        await pushChannel.notify(memberId, text, member.pushToken);
      }
    }),
  );
}

export function savePushToken(
  scope: MemberScope,
  pushToken: string,
): Promise<void> {
  const {facilityId, id} = scope.member;
  return runTransaction(scope, async ({database}) => {
    // A shared device must stop receiving its previous member's notices.
    await database
      .updateTable('members')
      .set({pushToken: null})
      .where('pushToken', '=', pushToken)
      .execute();
    await database
      .updateTable('members')
      .set({pushToken})
      .where(eb => eb.and({facilityId, id}))
      .execute();
  });
}

export function getPreferences({
  database,
  member: {facilityId, id},
}: MemberScope): Promise<Preferences> {
  return database
    .selectFrom('members')
    .select('mutedNoticeKinds as mutedKinds')
    .where(eb => eb.and({facilityId, id}))
    .executeTakeFirstOrThrow();
}

export async function savePreferences(
  {database, member: {facilityId, id}}: MemberScope,
  preferences: Preferences,
): Promise<Preferences> {
  await database
    .updateTable('members')
    .set({mutedNoticeKinds: preferences.mutedKinds})
    .where(eb => eb.and({facilityId, id}))
    .execute();
  return preferences;
}
