import type {IconName} from '@components/AppIcon';
import type {CaseRecord} from '@core/api/schemas/cases';
import type {HistoryEvent} from '@core/api/schemas/history';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import formatDate from '@helpers/formatDate';
import formatList from '@helpers/formatList';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import type {TimeFormatter} from '@modules/AccessModule/Hooks/useFacilityTime';
import {TEXT_KIND_LABELS} from '@modules/PatientTextsModule/Helpers/textLabels';
import {CASE_STATUSES} from '@modules/SchedulingModule/Helpers/caseStatuses';
import {MILESTONE_LABELS} from './milestoneLabels';

type Description = {icon: IconName; title: string; detail?: string};

export default function describeHistoryEvent(
  event: HistoryEvent,
  getMemberName: (memberId: string) => string,
  time: TimeFormatter,
): Description {
  const formatSlot = (
    slot: Pick<CaseRecord, 'roomName' | 'plannedStart' | 'plannedMin'>,
  ): string =>
    `${slot.roomName}, ${formatDate(time.getDate(slot.plannedStart), 'd MMM')} ${time.formatSpan(getPlannedSpan(slot))}`;
  const formatNames = (memberIds: readonly string[]): string =>
    formatList(memberIds.map(getMemberName));
  const name =
    'milestone' in event ? MILESTONE_LABELS[event.milestone].name : '';

  switch (event.type) {
    case 'booked':
      return {
        icon: 'calendar-plus',
        title: translate('journey.event.booked'),
        detail: formatSlot(event.slot),
      };
    case 'moved':
      return {
        icon: 'clock-edit-outline',
        title: translate('journey.event.moved', {slot: formatSlot(event.to)}),
        detail: translate('journey.event.was', {value: formatSlot(event.from)}),
      };
    case 'reassigned':
      return {
        icon: 'account-switch-outline',
        title: translate('journey.event.reassigned'),
        detail: joinDetails(
          event.addedMemberIds.length > 0 &&
            translate('journey.event.added', {
              names: formatNames(event.addedMemberIds),
            }),
          event.removedMemberIds.length > 0 &&
            translate('journey.event.removed', {
              names: formatNames(event.removedMemberIds),
            }),
        ),
      };
    case 'patient_changed':
      return {
        icon: 'account-edit-outline',
        title: translate('journey.event.patientChanged'),
      };
    case 'procedure_changed':
      return {
        icon: 'clipboard-edit-outline',
        title: translate('journey.event.procedureChanged', event),
      };
    case 'conflicts_confirmed':
      return {
        icon: 'alert-outline',
        title: translate('journey.event.confirmed', {
          count: event.conflictCount,
        }),
        detail: event.reason,
      };
    case 'milestone_reached':
      return {
        icon: 'check-circle-outline',
        title:
          event.milestone === 'in_recovery'
            ? MILESTONE_LABELS.in_recovery.action
            : TEXT_KIND_LABELS[event.milestone],
      };
    case 'milestone_reverted':
      return {icon: 'undo', title: translate('journey.event.reverted', {name})};
    case 'timestamp_corrected':
      return {
        icon: 'clock-edit-outline',
        title: translate('journey.event.corrected', {
          name,
          time: time.formatDateTime(event.to),
        }),
        detail: translate('journey.event.was', {
          value: time.formatDateTime(event.from),
        }),
      };
    case 'setup_overridden':
      return {
        icon: 'alert-circle-outline',
        title: translate('journey.event.overridden', {
          count: event.uncheckedCount,
        }),
      };
    case 'cancelled':
      return {
        icon: 'cancel',
        title: CASE_STATUSES.cancelled.label,
        detail: event.reason,
      };
    case 'no_show':
      return {icon: 'account-off-outline', title: CASE_STATUSES.no_show.label};
    case 'reinstated':
      return {icon: 'restore', title: translate('journey.event.reinstated')};
    case 'called':
      return {
        icon: 'bullhorn-outline',
        title: translate('journey.event.called'),
      };
    case 'texts_paused':
      return {icon: 'pause', title: translate('journey.event.paused')};
    case 'texts_resumed':
      return {icon: 'play', title: translate('journey.event.resumed')};
  }
}
