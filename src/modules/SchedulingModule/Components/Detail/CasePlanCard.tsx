import ActionButton from '@components/ActionButton';
import FactRow from '@components/FactRow';
import Row from '@components/Row';
import SectionCard from '@components/SectionCard';
import type {CaseDetail} from '@core/api/schemas/cases';
import {isInactive, isRunning, isUpcoming} from '@core/rules/caseStates';
import {getExpectedSpan} from '@core/rules/scheduling/advice';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import formatDate from '@helpers/formatDate';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import {useState, type ReactElement} from 'react';
import formatPatientLabel from '../../Helpers/formatPatientLabel';
import getStartDelayMin from '../../Helpers/getStartDelayMin';
import BookingSheet from '../Booking/BookingSheet';
import CancelCaseForm from './CancelCaseForm';
import LatestVersionCallout from './LatestVersionCallout';

type Props = Readonly<{detail: CaseDetail}>;

export default function CasePlanCard({detail}: Props): ReactElement {
  const {isAdmin} = useProfile();
  const {getDate, formatTime, formatSpan} = useFacilityTime();
  const [sheet, setSheet] = useState<'edit' | 'cancel'>();
  const closeSheet = (): void => setSheet(undefined);
  const {state, cancelReason} = detail;
  return (
    <SectionCard title={translate('cases.plan')}>
      <FactRow
        label={translate('patients.patient')}
        value={formatPatientLabel(detail.patientName, detail.patientMrn)}
      />
      <FactRow
        label={translate('cases.planned')}
        value={joinDetails(
          formatDate(getDate(detail.plannedStart)),
          formatSpan(getPlannedSpan(detail)),
        )}
      />
      {(isRunning(detail) ||
        (isUpcoming(detail) && getStartDelayMin(detail) > 0)) && (
        <FactRow
          label={translate('cases.expected')}
          value={formatSpan(getExpectedSpan(detail))}
        />
      )}
      {isUpcoming(detail) && (
        <>
          <FactRow
            label={translate('cases.roomReady')}
            value={formatTime(detail.roomReadyAt)}
          />
          <FactRow
            label={translate('cases.surgeonReady')}
            value={formatTime(detail.surgeonReadyAt)}
          />
          <FactRow
            label={translate('cases.targetCheckIn')}
            value={formatTime(detail.targetCheckInAt)}
          />
        </>
      )}
      {cancelReason ? (
        <FactRow label={translate('cases.cancelReason')} value={cancelReason} />
      ) : null}
      {isAdmin &&
        isUpcoming(detail) &&
        detail.latestTemplateVersion > detail.templateVersion && (
          <LatestVersionCallout detail={detail} />
        )}
      {isAdmin && (
        <Row wrap>
          <ActionButton
            grow
            variant="outlined"
            label={
              isInactive(detail)
                ? translate('booking.reinstate')
                : translate('common.edit')
            }
            onPress={() => setSheet('edit')}
          />
          {state !== 'completed' && state !== 'cancelled' && (
            <ActionButton
              grow
              variant="outlined"
              destructive
              label={translate('cases.cancel')}
              onPress={() => setSheet('cancel')}
            />
          )}
        </Row>
      )}
      {sheet === 'edit' && (
        <BookingSheet target={{saved: detail}} onClose={closeSheet} />
      )}
      {sheet === 'cancel' && (
        <CancelCaseForm detail={detail} onClose={closeSheet} />
      )}
    </SectionCard>
  );
}
