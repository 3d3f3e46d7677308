import SegmentedControl, {type Option} from '@components/SegmentedControl';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import useFailedTextsQuery from '../Hooks/useFailedTextsQuery';
import useRepliesQuery from '../Hooks/useRepliesQuery';

export type PatientTab = 'patients' | 'replies' | 'failures';

type Props = Readonly<{tab: PatientTab; onChange(tab: PatientTab): void}>;

function appendCount(label: string, count: number = 0): string {
  return count > 0 ? `${label} (${count})` : label;
}

export default function PatientTabs({tab, onChange}: Props): ReactElement {
  const unhandledCount = useRepliesQuery().data?.replies.filter(
    ({handledAt}) => !handledAt,
  ).length;
  const failureCount = useFailedTextsQuery().data?.messages.length;
  const options: Option<PatientTab>[] = [
    {value: 'patients', label: translate('patients.all')},
    {
      value: 'replies',
      label: appendCount(translate('texts.replies'), unhandledCount),
    },
    {
      value: 'failures',
      label: appendCount(translate('texts.failures'), failureCount),
    },
  ];
  return (
    <SegmentedControl
      label={translate('common.view')}
      options={options}
      value={tab}
      onChange={onChange}
    />
  );
}
