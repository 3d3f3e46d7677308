import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Column from '@components/Column';
import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import Row from '@components/Row';
import type {InboxReply} from '@core/api/schemas/texts';
import {formatPhoneNumber} from '@core/rules/phoneNumbers';
import joinDetails from '@helpers/joinDetails';
import useBackendMutation from '@hooks/useBackendMutation';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import TextBubble from './TextBubble';

type Props = Readonly<{reply: InboxReply}>;

export default function ReplyRow({reply}: Props): ReactElement {
  const navigation = useNavigation();
  const {country} = useProfile().facility;
  const {formatDateTime} = useFacilityTime();
  const {showResult} = useSnackbar();
  const update = useBackendMutation('setReplyHandled', ['replies']);
  const {id, body, contacts, receivedAt, handledAt, handledByName} = reply;
  return (
    <Column gap="xs">
      {contacts.map(({name, phoneE164, patientId, patientName}) => (
        <ListRow
          key={patientId}
          hasChevron
          leading={
            <InitialsAvatar
              name={name}
              tone={handledAt ? 'neutral' : 'brand'}
            />
          }
          title={name}
          subtitle={joinDetails(
            formatPhoneNumber(phoneE164, country),
            translate('texts.contactOf', {patientName}),
          )}
          onPress={() => navigation.navigate('Patient', {patientId})}
        />
      ))}
      <TextBubble body={body} />
      <Row spread wrap>
        <AppText variant="bodySmall" tone="muted">
          {joinDetails(
            formatDateTime(receivedAt),
            handledByName &&
              translate('texts.handledBy', {name: handledByName}),
          )}
        </AppText>
        <ActionButton
          variant="text"
          icon={handledAt ? 'undo' : 'check'}
          label={
            handledAt
              ? translate('facility.reopen')
              : translate('texts.markHandled')
          }
          loading={update.isPending}
          onPress={() =>
            showResult(
              update.mutateAsync({
                params: {replyId: id},
                body: {handled: !handledAt},
              }),
            )
          }
        />
      </Row>
    </Column>
  );
}
