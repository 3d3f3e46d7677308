import Callout from '@components/Callout';
import type {CaseRecord} from '@core/api/schemas/cases';
import {findAdvice} from '@core/rules/scheduling/advice';
import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {describeAdvice} from '../../Helpers/describeAdvice';
import describeConflict from '../../Helpers/describeConflict';
import type {BookingDraft} from '../../Hooks/useBookingDraft';
import usePlanNames from '../../Hooks/usePlanNames';
import FixList from '../Conflicts/FixList';

type Props = Readonly<{booking: BookingDraft; onFix(draft: CaseRecord): void}>;

export default function PlanWarnings({booking, onFix}: Props): ReactElement {
  // Searching for fixes must not delay typing.
  const {draft, day, conflicts} = useDeferredValue(booking);
  const names = usePlanNames(day.cases);
  const advice = useMemo(
    () => findAdvice(draft, day).filter(({type}) => type !== 'open_role'),
    [draft, day],
  );
  return (
    <>
      {conflicts.map(conflict => (
        <Callout
          key={conflict.key}
          tone="danger"
          {...describeConflict(conflict, names)}
        />
      ))}
      <FixList draft={draft} conflicts={conflicts} day={day} onFix={onFix} />
      {advice.length > 0 && (
        <Callout
          tone="warning"
          message={advice
            .map(item => describeAdvice(item, draft, names))
            .join('\n')}
        />
      )}
    </>
  );
}
