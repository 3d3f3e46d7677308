import type {Status} from '@components/StatusChip';
import type {CaseState} from '@core/api/schemas/cases';
import translate from '@locales/translate';

export const CASE_STATUSES: Record<CaseState, Status> = {
  scheduled: {
    tone: 'neutral',
    icon: 'calendar-blank-outline',
    label: translate('cases.state.scheduled'),
  },
  checked_in: {
    tone: 'brand',
    icon: 'account-check',
    label: translate('cases.state.checkedIn'),
  },
  in_room: {
    tone: 'info',
    icon: 'door-open',
    label: translate('cases.state.inRoom'),
  },
  in_progress: {
    tone: 'info',
    icon: 'play-circle',
    label: translate('cases.state.inProgress'),
  },
  closing: {
    tone: 'info',
    icon: 'needle',
    label: translate('cases.state.closing'),
  },
  completed: {
    tone: 'success',
    icon: 'check-circle',
    label: translate('cases.state.completed'),
  },
  cancelled: {
    tone: 'neutral',
    icon: 'cancel',
    label: translate('cases.state.cancelled'),
  },
  no_show: {
    tone: 'neutral',
    icon: 'account-off-outline',
    label: translate('cases.state.noShow'),
  },
};
