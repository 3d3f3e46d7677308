import type {CaseRecord} from '@core/api/schemas/cases';
import {indexById} from '@core/collections';
import translate from '@locales/translate';
import useFacilityTime, {
  type TimeFormatter,
} from '@modules/AccessModule/Hooks/useFacilityTime';
import useMembersQuery from '@modules/RosterModule/Hooks/useMembersQuery';
import {useMemo} from 'react';

/** What is needed to put a conflict or advice into words. */
export type PlanNames = TimeFormatter & {
  getCase(caseId: string | undefined): CaseRecord | undefined;
  getMemberName(memberId: string | undefined): string;
};

export default function usePlanNames(cases: readonly CaseRecord[]): PlanNames {
  const time = useFacilityTime();
  const members = useMembersQuery().data?.members;
  return useMemo(() => {
    const casesById = indexById(cases);
    const membersById = indexById(members ?? []);
    return {
      ...time,
      getCase: (caseId = '') => casesById.get(caseId),
      getMemberName: (memberId = '') =>
        membersById.get(memberId)?.displayName ??
        // An import's preview can name a surgeon who is not on the roster yet.
        cases.find(({surgeonId}) => surgeonId === memberId)?.surgeonName ??
        translate('booking.someMember'),
    };
  }, [time, cases, members]);
}
