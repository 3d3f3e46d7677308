import type {CaseRecord, Conflict} from '@core/api/schemas/cases';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import {createBlankCase} from '@core/rules/scheduling/draftCase';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import {getDaySpan} from '@core/rules/zonedTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useTemplatesQuery from '@modules/TemplatesModule/Hooks/useTemplatesQuery';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {
  applyBookingValues,
  type BookingForm,
  type BookingValues,
} from '../Helpers/bookingForm';
import findNewConflicts from '../Helpers/findNewConflicts';
import useDayScheduleQuery from './useDayScheduleQuery';

export type BookingDraft = {
  draft: CaseRecord;
  day: DaySchedule;
  conflicts: Conflict[];
};

/** Runs the server's conflict rule on the form as it is filled in. Undefined until there is a start and a length. */
export default function useBookingDraft(
  form: BookingForm,
  saved: CaseRecord | undefined,
): BookingDraft | undefined {
  const {facility} = useProfile();
  const values = useWatch({control: form.control}) as BookingValues;
  const templates = useTemplatesQuery().data?.templates;
  const plan = useMemo(
    () =>
      applyBookingValues(
        saved ?? createBlankCase(facility.id, ''),
        values,
        facility.timezone,
      ),
    [saved, facility, values],
  );
  const runsPastMidnight =
    plan !== undefined &&
    getPlannedSpan(plan).end > getDaySpan(values.date, facility.timezone).end;
  const day = useDayScheduleQuery(values.date, runsPastMidnight).data;

  return useMemo(() => {
    if (!plan || !day) {
      return undefined;
    }
    const template =
      plan.templateId === saved?.templateId
        ? undefined
        : templates?.find(({id}) => id === plan.templateId);
    const draft: CaseRecord = {
      ...plan,
      ...(template && {
        procedureName: template.name,
        requiredRoles: template.requiredRoles,
      }),
      roomName: day.rooms.find(({id}) => id === plan.roomId)?.name ?? '',
      surgeonName: day.staff.get(plan.surgeonId)?.displayName ?? '',
    };
    return {draft, day, conflicts: findNewConflicts({saved, draft}, day)};
  }, [plan, day, saved, templates]);
}
