import CardList from '@components/CardList';
import EmptyState from '@components/EmptyState';
import ListRow from '@components/ListRow';
import QueryView from '@components/QueryView';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {TEXT_KIND_LABELS} from '../Helpers/textLabels';
import useFailedTextsQuery from '../Hooks/useFailedTextsQuery';
import MessageStatusRow from './MessageStatusRow';
import SendingStatusCallout from './SendingStatusCallout';

export default function FailedTextList(): ReactElement {
  const navigation = useNavigation();
  const {formatTime} = useFacilityTime();
  const query = useFailedTextsQuery();
  return (
    <QueryView query={query}>
      {({messages, cases}) => (
        <CardList
          items={messages}
          header={<SendingStatusCallout />}
          emptyState={
            <EmptyState
              icon="check-all"
              title={translate('texts.noFailures')}
              message={translate('texts.noFailuresHint')}
            />
          }
          renderItem={message => {
            const record = cases.find(({id}) => id === message.caseId);
            return (
              <>
                <ListRow
                  hasChevron
                  title={joinDetails(
                    TEXT_KIND_LABELS[message.kind],
                    formatTime(message.occurredAt),
                  )}
                  subtitle={joinDetails(
                    record?.patientInitials,
                    record?.procedureName,
                    record?.roomName,
                  )}
                  onPress={() =>
                    navigation.navigate('CaseDetail', {caseId: message.caseId})
                  }
                />
                <MessageStatusRow message={message} />
              </>
            );
          }}
        />
      )}
    </QueryView>
  );
}
