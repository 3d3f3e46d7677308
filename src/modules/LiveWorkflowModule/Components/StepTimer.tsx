import StatusChip from '@components/StatusChip';
import {SECOND_MS} from '@core/rules/spans';
import useNow from '@hooks/useNow';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{startedAt: string; expectedMin: number | null}>;

export default function StepTimer({
  startedAt,
  expectedMin,
}: Props): ReactElement {
  const seconds = Math.max(
    0,
    Math.floor((useNow(SECOND_MS) - Date.parse(startedAt)) / SECOND_MS),
  );
  const elapsed = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  if (expectedMin === null) {
    return <StatusChip tone="info" icon="timer-outline" label={elapsed} />;
  }
  const isOver = seconds > expectedMin * 60;
  return (
    <StatusChip
      tone={isOver ? 'warning' : 'info'}
      icon={isOver ? 'timer-alert-outline' : 'timer-outline'}
      label={translate('workflow.elapsed', {elapsed, expectedMin})}
    />
  );
}
