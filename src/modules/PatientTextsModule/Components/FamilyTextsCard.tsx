import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Callout from '@components/Callout';
import QueryView from '@components/QueryView';
import SectionCard from '@components/SectionCard';
import type {CaseDetail} from '@core/api/schemas/cases';
import {isInactive} from '@core/rules/caseStates';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import useEnqueueCaseAction from '@modules/SyncModule/Hooks/useEnqueueCaseAction';
import {selectIsOffline} from '@modules/SyncModule/State/connectionSlice';
import {selectQueuedActions} from '@modules/SyncModule/State/queueSlice';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useSelector} from 'react-redux';
import CaseTextList from './CaseTextList';

type Props = Readonly<{detail: CaseDetail}>;

export default function FamilyTextsCard({detail}: Props): ReactElement {
  const navigation = useNavigation();
  const {isAdmin} = useProfile();
  const {id: caseId, patientId, patientName, recipients, textsPaused} = detail;
  const query = useBackendQuery(
    'listCaseMessages',
    {params: {caseId}},
    {topics: ['cases', 'patients']},
  );
  const enqueueCaseAction = useEnqueueCaseAction();
  const isOffline = useSelector(selectIsOffline);
  const isPauseQueued = useSelector(selectQueuedActions).some(
    ({type, params}) => type === 'setTextsPaused' && params.caseId === caseId,
  );
  return (
    <SectionCard
      title={translate('texts.familyTexts')}
      action={
        !isInactive(detail) && (
          <ActionButton
            variant="text"
            icon={textsPaused ? 'play' : 'pause'}
            label={
              textsPaused ? translate('texts.resume') : translate('texts.pause')
            }
            onPress={() =>
              enqueueCaseAction(
                'setTextsPaused',
                {caseId},
                {paused: !textsPaused},
              )
            }
          />
        )
      }>
      {textsPaused && isPauseQueued && (
        <Callout
          tone="warning"
          title={translate('texts.pauseQueued')}
          message={translate('texts.pauseQueuedHint')}
        />
      )}
      {textsPaused && !isPauseQueued && (
        <Callout
          tone="warning"
          icon="pause"
          title={translate('texts.paused')}
          message={translate('texts.pausedHint')}
        />
      )}
      {recipients.length === 0 && (
        <AppText tone="muted">{translate('texts.noRecipients')}</AppText>
      )}
      {isOffline && !query.data ? (
        <AppText tone="muted">{translate('texts.offlineHint')}</AppText>
      ) : (
        <QueryView query={query}>
          {({messages}) => (
            <CaseTextList messages={messages} recipients={recipients} />
          )}
        </QueryView>
      )}
      {isAdmin && patientName !== '' && (
        <ActionButton
          variant="outlined"
          label={translate('texts.manageContacts')}
          onPress={() => navigation.navigate('Patient', {patientId})}
        />
      )}
    </SectionCard>
  );
}
