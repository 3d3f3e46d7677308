import type {Milestone} from '@core/api/schemas/cases';
import translate from '@locales/translate';

export const MILESTONE_LABELS: Record<
  Milestone,
  {name: string; action: string}
> = {
  checked_in: {
    name: translate('journey.checkIn'),
    action: translate('journey.markCheckedIn'),
  },
  in_room: {
    name: translate('cases.state.inRoom'),
    action: translate('journey.markInRoom'),
  },
  procedure_started: {
    name: translate('journey.started'),
    action: translate('journey.markStarted'),
  },
  closing: {
    name: translate('cases.state.closing'),
    action: translate('journey.markClosing'),
  },
  in_recovery: {
    name: translate('journey.recovery'),
    action: translate('journey.markOutOfRoom'),
  },
};
