import ActionButton from '@components/ActionButton';
import Callout from '@components/Callout';
import CardList from '@components/CardList';
import Column from '@components/Column';
import ConfirmSheet from '@components/ConfirmSheet';
import ListRow from '@components/ListRow';
import PageFooter from '@components/PageFooter';
import {NetworkError} from '@core/api/Backend';
import type {CaseRecord, Confirmation} from '@core/api/schemas/cases';
import type {BatchPreview} from '@core/api/schemas/proposals';
import {groupBy, sortBy} from '@core/collections';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import type {QueryState} from '@helpers/combineQueries';
import describeError from '@helpers/describeError';
import formatDate from '@helpers/formatDate';
import joinDetails from '@helpers/joinDetails';
import useDisclosure from '@hooks/useDisclosure';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import ReasonInput from '@modules/SchedulingModule/Components/Conflicts/ReasonInput';
import describeConflict from '@modules/SchedulingModule/Helpers/describeConflict';
import usePlanNames from '@modules/SchedulingModule/Hooks/usePlanNames';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement, type ReactNode} from 'react';

type ChangedCase = Pick<
  CaseRecord,
  | 'id'
  | 'roomName'
  | 'procedureName'
  | 'patientInitials'
  | 'surgeonName'
  | 'plannedStart'
  | 'plannedMin'
>;

type Props<Case> = Readonly<{
  header: ReactNode;
  /** As they would be after the changes. */
  cases: readonly Case[];
  renderDetails(changedCase: Case): ReactNode;
  preview: QueryState<BatchPreview>;
  emptyState?: ReactElement;
  /** Undefined while there is nothing to apply. */
  applyLabel: string | undefined;
  /** Resolves to the message for the snackbar. */
  onApply(confirm: Confirmation): Promise<string>;
}>;

/** The one preview of every scheduling tool: each changed case with its conflicts, and a button that applies all or none. */
export default function BatchReview<Case extends ChangedCase>({
  header,
  cases,
  renderDetails,
  preview,
  emptyState,
  applyLabel,
  onApply,
}: Props<Case>): ReactElement {
  const navigation = useNavigation();
  const {showMessage} = useSnackbar();
  const confirmSheet = useDisclosure();
  const [reason, setReason] = useState('');
  const {conflicts = [], conflictingCases = []} = preview.data ?? {};
  const names = usePlanNames(conflictingCases);
  const conflictsByCase = groupBy(
    conflicts,
    ({changedCaseId}) => changedCaseId,
  );
  const conflictCount = translate('booking.conflictCount', {
    count: conflicts.length,
  });

  const application = useMutation({
    mutationFn: () => onApply({keys: conflicts.map(({key}) => key), reason}),
    onSuccess: message => {
      showMessage(message);
      navigation.goBack();
    },
    onError: () => void preview.refetch(),
  });
  const error = preview.error ?? application.error;

  return (
    <>
      <CardList
        header={header}
        items={sortBy(cases, ({id}) => !conflictsByCase.has(id))}
        emptyState={emptyState}
        renderItem={changedCase => (
          <Column gap="xs">
            <ListRow
              title={joinDetails(
                changedCase.roomName,
                names.formatSpan(getPlannedSpan(changedCase)),
                changedCase.procedureName,
              )}
              subtitle={joinDetails(
                formatDate(
                  names.getDate(changedCase.plannedStart),
                  'EEE d MMM yyyy',
                ),
                changedCase.patientInitials,
                changedCase.surgeonName,
              )}
            />
            {renderDetails(changedCase)}
            {conflictsByCase.get(changedCase.id)?.map(conflict => (
              <Callout
                key={conflict.key}
                tone="danger"
                {...describeConflict(conflict, names)}
              />
            ))}
          </Column>
        )}
      />
      <PageFooter>
        {error && (
          <Callout tone="danger" message={describeError(error)}>
            {preview.error instanceof NetworkError && (
              <ActionButton
                variant="outlined"
                label={translate('common.retry')}
                onPress={preview.refetch}
              />
            )}
          </Callout>
        )}
        {applyLabel ? (
          <ActionButton
            size="large"
            label={joinDetails(
              applyLabel,
              conflicts.length > 0 && conflictCount,
            )}
            loading={preview.isFetching || application.isPending}
            disabled={preview.error !== null}
            onPress={
              conflicts.length > 0 ? confirmSheet.open : application.mutate
            }
          />
        ) : null}
      </PageFooter>
      {confirmSheet.isOpen && (
        <ConfirmSheet
          destructive
          title={conflictCount}
          message={translate('staffing.confirmHint')}
          confirmLabel={translate('booking.scheduleAnyway')}
          onConfirm={application.mutate}
          onClose={confirmSheet.close}>
          <ReasonInput onChange={setReason} />
        </ConfirmSheet>
      )}
    </>
  );
}
