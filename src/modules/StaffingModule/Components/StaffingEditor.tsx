import Callout from '@components/Callout';
import IconAction from '@components/IconAction';
import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import type {CaseRecord} from '@core/api/schemas/cases';
import type {CaseSlot, StaffingProposal} from '@core/api/schemas/proposals';
import {groupBy, sortBy} from '@core/collections';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import translate from '@locales/translate';
import {describeSlot} from '@modules/SchedulingModule/Helpers/describeAdvice';
import usePlanNames from '@modules/SchedulingModule/Hooks/usePlanNames';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import PlanEditsReview from './PlanEditsReview';
import ProposalMemberPicker from './ProposalMemberPicker';

type Props = Readonly<{
  proposal: StaffingProposal;
  header?: ReactNode;
  /** The member whom the proposal takes off its cases. */
  absentMemberId?: string;
  emptyState: ReactElement;
}>;

/** A role to fill. A line without `memberId` stays open. */
type Line = CaseSlot & {memberId?: string; reason?: string};

/** Lets the admin change or drop each proposed assignment before applying them. */
export default function StaffingEditor({
  proposal,
  header,
  absentMemberId,
  emptyState,
}: Props): ReactElement {
  const names = usePlanNames(proposal.cases);
  const [lines, setLines] = useState<Line[]>([
    ...proposal.assignments,
    ...proposal.unfilled,
  ]);
  const [editing, setEditing] = useState<{line: Line; draft: CaseRecord}>();
  const linesByCase = groupBy(lines, ({caseId}) => caseId);
  const filledLines = lines.filter(({memberId}) => memberId);
  const drafts = sortBy(proposal.cases, ({roomName}) =>
    roomName.padStart(40),
  ).map(record => ({
    ...record,
    assignments: [
      ...record.assignments,
      ...(linesByCase.get(record.id) ?? []).flatMap(({memberId, ...slot}) =>
        memberId
          ? {...slot, memberId, displayName: names.getMemberName(memberId)}
          : [],
      ),
    ],
  }));
  const changedIds = new Set(
    (absentMemberId ? lines : filledLines).map(({caseId}) => caseId),
  );

  function setLineMember(
    changedLine: Line,
    memberId: string | undefined,
  ): void {
    setLines(
      lines.map(line => (line === changedLine ? {...line, memberId} : line)),
    );
  }

  function renderLines(draft: CaseRecord): ReactNode {
    return (
      <View>
        {draft.surgeonId === absentMemberId && (
          <Callout
            tone="warning"
            message={translate('staffing.surgeonAbsent', {
              name: draft.surgeonName,
            })}
          />
        )}
        {linesByCase.get(draft.id)?.map((line, index) => {
          const slot = describeSlot(line, getPlannedSpan(draft), names);
          const name = names.getMemberName(line.memberId);
          return line.memberId ? (
            <ListRow
              key={index}
              leading={<InitialsAvatar name={name} />}
              title={name}
              subtitle={slot}
              onPress={() => setEditing({line, draft})}
              action={
                <IconAction
                  icon="close"
                  label={translate('staffing.dropLine', {name})}
                  onPress={() => setLineMember(line, undefined)}
                />
              }
            />
          ) : (
            <ListRow
              key={index}
              hasChevron
              leading={<InitialsAvatar name="?" tone="warning" />}
              tone="warning"
              title={translate('staffing.staysOpen', {slot})}
              subtitle={line.reason}
              onPress={() => setEditing({line, draft})}
            />
          );
        })}
      </View>
    );
  }

  const summary = lines.length > 0 && (
    <Callout
      tone={filledLines.length === lines.length ? 'success' : 'warning'}
      title={translate('staffing.filledCount', {
        filledCount: filledLines.length,
        count: lines.length,
      })}
      message={
        proposal.isOptimal
          ? translate('staffing.editHint')
          : translate('staffing.timeLimitHint')
      }
    />
  );
  return (
    <>
      <PlanEditsReview
        header={
          <>
            {header}
            {summary}
          </>
        }
        drafts={drafts}
        changedDrafts={drafts.filter(({id}) => changedIds.has(id))}
        renderDetails={renderLines}
        emptyState={emptyState}
      />
      {editing && (
        <ProposalMemberPicker
          draft={editing.draft}
          slot={editing.line}
          drafts={drafts}
          onSelect={({id}) => setLineMember(editing.line, id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
