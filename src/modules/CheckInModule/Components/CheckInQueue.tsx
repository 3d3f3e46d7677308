import ActionButton from '@components/ActionButton';
import CardList from '@components/CardList';
import EmptyState from '@components/EmptyState';
import PageFooter from '@components/PageFooter';
import QueryView from '@components/QueryView';
import type {CaseDetail} from '@core/api/schemas/cases';
import useBackendMutation from '@hooks/useBackendMutation';
import useBackendQuery from '@hooks/useBackendQuery';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useToday from '@modules/AccessModule/Hooks/useToday';
import formatRecipientNames from '@modules/PatientTextsModule/Helpers/formatRecipientNames';
import previewQueuedActions from '@modules/SchedulingModule/Helpers/previewQueuedActions';
import {CASE_QUERY_OPTIONS} from '@modules/SchedulingModule/Hooks/useCaseQuery';
import {selectQueuedActions} from '@modules/SyncModule/State/queueSlice';
import type {ReactElement} from 'react';
import {useSelector} from 'react-redux';
import QueueRow from './QueueRow';

type Props = Readonly<{date: string}>;

export default function CheckInQueue({date}: Props): ReactElement {
  const {member} = useProfile();
  const {showMessage, showError} = useSnackbar();
  const today = useToday();
  const queuedActions = useSelector(selectQueuedActions);
  const query = useBackendQuery(
    'listCheckInQueue',
    {query: {date}},
    CASE_QUERY_OPTIONS,
  );
  const calling = useBackendMutation('callNextPatient', ['cases']);
  const entries =
    query.data?.cases.filter(
      entry =>
        previewQueuedActions(entry, queuedActions, member).state ===
        'scheduled',
    ) ?? [];

  function announceCall(called: CaseDetail): void {
    const values = {
      name: called.patientName,
      names: called.textsPaused ? '' : formatRecipientNames(called),
    };
    showMessage(
      values.names
        ? translate('checkIn.calledAndTexted', values)
        : translate('checkIn.calledOnly', values),
    );
  }

  return (
    <QueryView query={query}>
      {() => (
        <>
          <CardList
            items={entries}
            renderItem={entry => <QueueRow entry={entry} />}
            emptyState={
              <EmptyState
                icon="account-check-outline"
                title={translate('checkIn.empty')}
                message={translate('checkIn.emptyHint')}
              />
            }
          />
          {date === today && entries.length > 0 && (
            <PageFooter>
              <ActionButton
                size="large"
                icon="bullhorn-outline"
                label={translate('checkIn.callNext')}
                disabled={entries.every(({calledAt}) => calledAt)}
                loading={calling.isPending}
                onPress={() =>
                  calling.mutate(
                    {body: {date}},
                    {onSuccess: announceCall, onError: showError},
                  )
                }
              />
            </PageFooter>
          )}
        </>
      )}
    </QueryView>
  );
}
