import ActionButton from '@components/ActionButton';
import Callout from '@components/Callout';
import FormSheet from '@components/FormSheet';
import type {CaseDetail, CaseRecord} from '@core/api/schemas/cases';
import {DEFAULT_CASE_MIN} from '@core/api/schemas/templates';
import {pick} from '@core/collections';
import {isInactive} from '@core/rules/caseStates';
import {createBlankCase} from '@core/rules/scheduling/draftCase';
import useSchemaForm from '@hooks/useSchemaForm';
import useServices from '@hooks/useServices';
import useSnackbar from '@hooks/useSnackbar';
import useStableCallback from '@hooks/useStableCallback';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import {useEffect, useState, type ReactElement} from 'react';
import {
  applyBookingValues,
  createBookingSchema,
  setBookingValues,
  toBookingValues,
  type BookingValues,
} from '../../Helpers/bookingForm';
import describeConflict from '../../Helpers/describeConflict';
import formatPatientLabel from '../../Helpers/formatPatientLabel';
import getDefaultStartTime from '../../Helpers/getDefaultStartTime';
import useBookingDraft, {type BookingDraft} from '../../Hooks/useBookingDraft';
import usePlanNames from '../../Hooks/usePlanNames';
import useSavePlan from '../../Hooks/useSavePlan';
import ConflictSheet from '../Conflicts/ConflictSheet';
import CaseFields from './CaseFields';
import PlanWarnings from './PlanWarnings';
import SlotFields from './SlotFields';
import TeamFields from './TeamFields';

/** A case to edit or reinstate, or where a new one should go. */
export type BookingTarget =
  | {saved: CaseDetail}
  | {saved?: undefined; date: string; time?: string; roomId?: string};

type Props = Readonly<{
  target: BookingTarget;
  isDocked?: boolean;
  onDraftChange?(draft: BookingDraft | undefined): void;
  onClose(): void;
}>;

function getDefaultValues(
  target: BookingTarget,
  timeZone: string,
  now: number,
): BookingValues {
  if (target.saved) {
    return {
      ...toBookingValues(target.saved, timeZone),
      patientLabel: formatPatientLabel(
        target.saved.patientName,
        target.saved.patientMrn,
      ),
    };
  }
  const {
    date,
    time = getDefaultStartTime(date, timeZone, now),
    roomId = '',
  } = target;
  return {
    patientId: '',
    patientLabel: '',
    templateId: '',
    surgeonId: '',
    roomId,
    date,
    time,
    occurrenceIndex: null,
    plannedMin: DEFAULT_CASE_MIN,
    assignments: [],
  };
}

function getLabels(saved: CaseRecord | undefined): {
  title: string;
  submit: string;
} {
  if (!saved) {
    return {
      title: translate('booking.schedule'),
      submit: translate('booking.submit'),
    };
  }
  return isInactive(saved)
    ? {
        title: translate('booking.reinstateTitle'),
        submit: translate('booking.reinstate'),
      }
    : {title: translate('booking.editTitle'), submit: translate('common.save')};
}

export default function BookingSheet({
  target,
  isDocked,
  onDraftChange,
  onClose,
}: Props): ReactElement {
  const {facility} = useProfile();
  const {formatDateTime} = useFacilityTime();
  const {clock} = useServices();
  const {showMessage} = useSnackbar();
  // The copy that the form was filled from. Its revision is what the server checks.
  const [saved, setSaved] = useState(target.saved);
  const saver = useSavePlan(({procedureName, roomName, plannedStart}) => {
    showMessage(
      translate('booking.saved', {
        procedureName,
        roomName,
        time: formatDateTime(plannedStart),
      }),
    );
    onClose();
  });
  const form = useSchemaForm(
    createBookingSchema(facility.timezone),
    getDefaultValues(target, facility.timezone, clock.now()),
    values => {
      const draft =
        booking?.draft ??
        applyBookingValues(
          saved ?? createBlankCase(facility.id, ''),
          values,
          facility.timezone,
        );
      return draft && saver.savePlan({saved, draft});
    },
  );
  const booking: BookingDraft | undefined = useBookingDraft(form, saved);

  useEffect(() => {
    onDraftChange?.(booking);
    return () => onDraftChange?.(undefined);
  }, [booking, onDraftChange]);

  // Tapping another slot of the grid beside the open form moves the draft there.
  const moveToTarget = useStableCallback(
    () =>
      !target.saved &&
      target.time &&
      setBookingValues(form, pick(target, ['date', 'time', 'roomId'])),
  );
  useEffect(() => void moveToTarget(), [target, moveToTarget]);

  function loadLatestCopy(): void {
    setSaved(target.saved);
    form.reset(getDefaultValues(target, facility.timezone, clock.now()));
  }

  const names = usePlanNames(booking?.day.cases ?? []);
  const firstConflict = booking?.conflicts[0];
  const labels = getLabels(saved);
  const conflictCount = booking?.conflicts.length ?? 0;
  return (
    <>
      <FormSheet
        title={labels.title}
        form={form}
        submitLabel={
          conflictCount > 0
            ? translate('booking.review', {count: conflictCount})
            : labels.submit
        }
        warning={firstConflict && describeConflict(firstConflict, names).title}
        isDocked={isDocked}
        onClose={onClose}>
        {target.saved?.revision !== saved?.revision && (
          <Callout tone="warning" title={translate('booking.changedMeanwhile')}>
            <ActionButton
              label={translate('booking.loadLatest')}
              onPress={loadLatestCopy}
            />
          </Callout>
        )}
        <CaseFields form={form} saved={saved} />
        <SlotFields form={form} booking={booking} />
        {booking && (
          <>
            <TeamFields
              booking={booking}
              onChange={assignments => setBookingValues(form, {assignments})}
            />
            <PlanWarnings
              booking={booking}
              onFix={fixedDraft =>
                setBookingValues(
                  form,
                  toBookingValues(fixedDraft, facility.timezone),
                )
              }
            />
          </>
        )}
      </FormSheet>
      {saver.refusal && <ConflictSheet refusal={saver.refusal} saver={saver} />}
    </>
  );
}
