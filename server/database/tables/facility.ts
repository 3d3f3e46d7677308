import type {Absence, Shift, WeeklyShift} from '@core/api/schemas/availability';
import type {NameMatch} from '@core/api/schemas/imports';
import type {MemberRole} from '@core/api/schemas/members';
import type {Notice, NoticeKind} from '@core/api/schemas/notices';
import type {ScheduleTextKind, Wording} from '@core/api/schemas/textKinds';
import type {RememberedHeadings} from '@core/rules/import/matchColumns';
import type {Generated, JSONColumnType} from 'kysely';

export type FacilityTables = {
  facilities: {
    id: Generated<string>;
    name: string;
    timezone: string;
    country: string;
    inviteCode: string;
    inviteCodeExpiresAt: string;
    prepLeadMin: Generated<number>;
    turnoverTargetMin: Generated<number>;
    supervisionLimit: Generated<number>;
    onboardingDismissed: Generated<boolean>;
    /** Counts applied imports. It seeds their records' ids, so that no two imports generate the same. */
    importCount: Generated<number>;
    importHeadings: JSONColumnType<RememberedHeadings, string | undefined>;
    importMatches: JSONColumnType<NameMatch[], string | undefined>;
    textWording: JSONColumnType<Wording[], string | undefined>;
    scheduleTextKinds: Generated<ScheduleTextKind[]>;
    createdAt: string;
  };
  rooms: {
    facilityId: string;
    id: Generated<string>;
    name: string;
    active: Generated<boolean>;
  };
  members: {
    facilityId: string;
    id: Generated<string>;
    displayName: string;
    role: MemberRole;
    /** Assignments in this role were made before the last role change, and need cover. */
    previousRole: MemberRole | null;
    phone: string | null;
    active: Generated<boolean>;
    confirmed: Generated<boolean>;
    weeklyShifts: JSONColumnType<WeeklyShift[], string | undefined>;
    pushToken: string | null;
    mutedNoticeKinds: Generated<NoticeKind[]>;
  };
  notices: Omit<Notice, 'id' | 'isRead'> & {
    facilityId: string;
    id: Generated<string>;
    sequence: Generated<number>;
    memberId: string;
    isRead: Generated<boolean>;
  };
  absences: Omit<Absence, 'id'> & {facilityId: string; id: Generated<string>};
  shiftOverrides: {
    facilityId: string;
    date: string;
    memberId: string;
    shifts: JSONColumnType<Shift[]>;
  };
};
