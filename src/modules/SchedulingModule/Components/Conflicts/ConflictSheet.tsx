import ActionButton from '@components/ActionButton';
import Callout from '@components/Callout';
import Sheet from '@components/Sheet';
import type {CaseRecord, Confirmation} from '@core/api/schemas/cases';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import describeError from '@helpers/describeError';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import describeConflict from '../../Helpers/describeConflict';
import useDayScheduleQuery from '../../Hooks/useDayScheduleQuery';
import usePlanNames from '../../Hooks/usePlanNames';
import type {PlanRefusal, PlanSaver} from '../../Hooks/useSavePlan';
import FixList from './FixList';
import OverlapBars from './OverlapBars';
import ReasonInput from './ReasonInput';

type Props = Readonly<{refusal: PlanRefusal; saver: PlanSaver}>;

/** Shows the conflicts that the server refused a plan with. A fix saves at once, and so does confirming them. */
export default function ConflictSheet({refusal, saver}: Props): ReactElement {
  const {saved, draft, conflicts, conflictingCases} = refusal;
  const names = usePlanNames(conflictingCases);
  const {start, end} = getPlannedSpan(draft);
  const day = useDayScheduleQuery(
    names.getDate(start),
    names.getDate(start) !== names.getDate(end),
  ).data;
  const [reason, setReason] = useState('');
  const saving = useMutation({
    mutationFn: (plan: {draft: CaseRecord; confirm?: Confirmation}) =>
      saver.savePlan({saved, draft: plan.draft}, plan.confirm),
  });
  return (
    <Sheet
      title={translate('booking.conflictCount', {count: conflicts.length})}
      subtitle={joinDetails(
        draft.procedureName,
        draft.roomName,
        names.formatSpan({start, end}),
      )}
      onClose={saver.dismissRefusal}
      footer={
        <>
          <ActionButton
            grow
            variant="outlined"
            label={translate('common.back')}
            onPress={saver.dismissRefusal}
          />
          <ActionButton
            grow
            variant="outlined"
            destructive
            label={translate('booking.scheduleAnyway')}
            loading={saving.isPending}
            onPress={() =>
              saving.mutate({
                draft,
                confirm: {keys: conflicts.map(({key}) => key), reason},
              })
            }
          />
        </>
      }>
      {saving.error && (
        <Callout tone="danger" message={describeError(saving.error)} />
      )}
      {conflicts.map(conflict => (
        <Callout
          key={conflict.key}
          tone="danger"
          {...describeConflict(conflict, names)}
        />
      ))}
      {conflictingCases.length > 0 && (
        <OverlapBars draft={draft} otherCases={conflictingCases} />
      )}
      {day && (
        <FixList
          draft={draft}
          conflicts={conflicts}
          day={day}
          onFix={fixedDraft =>
            !saving.isPending && saving.mutate({draft: fixedDraft})
          }
        />
      )}
      <ReasonInput onChange={setReason} />
    </Sheet>
  );
}
