import {format, parseISO} from 'date-fns';
import type {CaseRecord} from '../../api/schemas/cases';
import type {Notice, NoticeKind} from '../../api/schemas/notices';
import {groupBy, sortBy} from '../../collections';
import {getTeamMemberIds} from '../access';
import {isInactive} from '../caseStates';
import {getDaySpan, toWallTime} from '../zonedTime';
import {hasMoved, type PlanChange} from './planChanges';
import {getPlannedSpan} from './reservations';

export type NewNotice = Pick<Notice, 'kinds' | 'text' | 'caseId' | 'date'> & {
  memberId: string;
};
type NoticeItem = {memberId: string; kind: NoticeKind; record: CaseRecord};

const SINGLE_PREFIXES: Record<NoticeKind, string> = {
  assigned: 'You are assigned to',
  removed: 'You are no longer on',
  moved: 'Moved:',
  cancelled: 'Cancelled:',
};

function getActiveTeam(record: CaseRecord | undefined): string[] {
  return record && !isInactive(record) ? getTeamMemberIds(record) : [];
}

function getNoticeItems({saved, draft}: PlanChange): NoticeItem[] {
  const savedTeam = getActiveTeam(saved);
  const draftTeam = getActiveTeam(draft);
  return [...new Set([...savedTeam, ...draftTeam])].flatMap(
    (memberId): NoticeItem[] => {
      if (!saved || !savedTeam.includes(memberId)) {
        return [{memberId, kind: 'assigned', record: draft}];
      }
      if (!draftTeam.includes(memberId)) {
        return [
          {
            memberId,
            kind: isInactive(draft) ? 'cancelled' : 'removed',
            record: saved,
          },
        ];
      }
      return hasMoved(saved, draft)
        ? [{memberId, kind: 'moved', record: draft}]
        : [];
    },
  );
}

function formatDay({record}: NoticeItem, timeZone: string): string {
  return format(
    parseISO(toWallTime(record.plannedStart, timeZone).date),
    'EEE d MMM',
  );
}

function describeItem(item: NoticeItem, timeZone: string): string {
  const {procedureName, roomName} = item.record;
  const {start, end} = getPlannedSpan(item.record);
  const times = `${toWallTime(start, timeZone).time}–${toWallTime(end, timeZone).time}`;
  return `${SINGLE_PREFIXES[item.kind]} ${procedureName} in ${roomName}, ${formatDay(item, timeZone)} ${times}`;
}

function describeItems(items: readonly NoticeItem[], timeZone: string): string {
  const days = [...new Set(items.map(item => formatDay(item, timeZone)))];
  const period =
    days.length === 1 ? `for ${days[0]}` : `from ${days[0]} to ${days.at(-1)}`;
  const counts = [...groupBy(items, ({kind}) => kind)].map(
    ([kind, group]) =>
      `${group.length} ${group.length === 1 ? 'case' : 'cases'} ${kind}`,
  );
  return `Your list ${period} changed: ${counts.join(', ')}`;
}

/** Returns one notice per affected member. Notices name no patient, and cases of past days cause none. */
export function composeNotices(
  changes: readonly PlanChange[],
  timeZone: string,
  now: number,
): NewNotice[] {
  const todayStart = getDaySpan(toWallTime(now, timeZone).date, timeZone).start;
  const currentChanges = changes.filter(({saved, draft}) =>
    [saved, draft].some(
      record => record && getPlannedSpan(record).end > todayStart,
    ),
  );
  const items = sortBy(
    currentChanges.flatMap(getNoticeItems),
    ({record}) => record.plannedStart,
  );

  return [...groupBy(items, ({memberId}) => memberId)].map(
    ([memberId, memberItems]) => {
      const [first] = memberItems;
      const isSingle = memberItems.length === 1;
      return {
        memberId,
        kinds: [...new Set(memberItems.map(({kind}) => kind))],
        text: isSingle
          ? describeItem(first, timeZone)
          : describeItems(memberItems, timeZone),
        // A member who was removed can no longer open the case.
        caseId: isSingle && first.kind !== 'removed' ? first.record.id : null,
        date: toWallTime(first.record.plannedStart, timeZone).date,
      };
    },
  );
}
