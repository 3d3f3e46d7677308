import type {Conflict} from '@core/api/schemas/cases';
import {parseSpan} from '@core/rules/spans';
import formatMinutes from '@helpers/formatMinutes';
import translate from '@locales/translate';
import type {PlanNames} from '../Hooks/usePlanNames';

export default function describeConflict(
  conflict: Omit<Conflict, 'key'>,
  names: PlanNames,
): {title: string; message: string} {
  const other = names.getCase(conflict.caseId);
  const values = {
    name: names.getMemberName(conflict.memberId),
    room: other?.roomName ?? '',
    procedure: other?.procedureName ?? '',
    times: names.formatSpan(parseSpan(conflict.from, conflict.to)),
    duration: formatMinutes(conflict.overlapMin),
  };
  const elsewhere = translate('booking.conflict.elsewhere', values);
  switch (conflict.kind) {
    case 'room':
      return {
        title: translate('booking.conflict.room', values),
        message: translate('booking.conflict.roomDetail', values),
      };
    case 'patient':
      return {title: translate('booking.conflict.patient'), message: elsewhere};
    case 'member':
      return {
        title: translate('booking.conflict.member', values),
        message: elsewhere,
      };
    case 'time_off':
      return {
        title: translate('booking.conflict.timeOff', values),
        message: translate('booking.conflict.timeOffDetail', values),
      };
    case 'supervision':
      return {
        title: translate('booking.conflict.supervision', values),
        message: translate('booking.conflict.supervisionDetail', values),
      };
  }
}
