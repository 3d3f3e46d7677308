import type {CaseRecord, Confirmation} from '@core/api/schemas/cases';
import useBackendMutation from '@hooks/useBackendMutation';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import type {ReactElement, ReactNode} from 'react';
import BatchReview from './BatchReview';

type Props = Readonly<{
  header: ReactNode;
  /** Each case with its proposed start and team, and the revision that the proposal was made from. */
  drafts: readonly CaseRecord[];
  /** The drafts to save. Defaults to all. */
  changedDrafts?: readonly CaseRecord[];
  renderDetails(draft: CaseRecord): ReactNode;
  emptyState: ReactElement;
}>;

export default function PlanEditsReview({
  drafts,
  changedDrafts = drafts,
  ...reviewProps
}: Props): ReactElement {
  const edits = changedDrafts.map(
    ({id, revision, plannedStart, assignments}) => ({
      caseId: id,
      revision,
      plannedStart,
      assignments,
    }),
  );
  const count = edits.length;
  const preview = useBackendQuery(
    'previewPlanEdits',
    {body: {edits}},
    {topics: [], isSnapshot: true, keepsPreviousData: true},
  );
  const application = useBackendMutation('applyPlanEdits', ['cases']);

  async function applyEdits(confirm: Confirmation): Promise<string> {
    await application.mutateAsync({body: {edits, confirm}});
    return translate('staffing.applied', {count});
  }

  return (
    <BatchReview
      {...reviewProps}
      cases={drafts}
      preview={preview}
      applyLabel={count > 0 ? translate('staffing.apply', {count}) : undefined}
      onApply={applyEdits}
    />
  );
}
