import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Row from '@components/Row';
import StatusChip, {type Status} from '@components/StatusChip';
import type {Message} from '@core/api/schemas/texts';
import useBackendMutation from '@hooks/useBackendMutation';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FAILED_TEXT_STATUS, REASON_LABELS} from '../Helpers/textLabels';

type Props = Readonly<{message: Message}>;

function getMessageStatus({status}: Message, time: string): Status {
  switch (status) {
    case 'queued':
      return {
        tone: 'neutral',
        icon: 'clock-outline',
        label: translate('texts.status.queued'),
      };
    case 'sent':
      return {
        tone: 'success',
        icon: 'check',
        label: translate('texts.status.sent', {time}),
      };
    case 'delivered':
      return {
        tone: 'success',
        icon: 'check-all',
        label: translate('texts.status.delivered', {time}),
      };
    case 'blocked':
      return {
        tone: 'neutral',
        icon: 'cancel',
        label: translate('texts.status.blocked'),
      };
    case 'failed':
      return FAILED_TEXT_STATUS;
  }
}

export default function MessageStatusRow({message}: Props): ReactElement {
  const {formatTime} = useFacilityTime();
  const {showResult} = useSnackbar();
  const retry = useBackendMutation('retryMessage', ['cases']);
  const name = message.contactName ?? translate('texts.removedContact');
  const retryLabel =
    message.status === 'failed'
      ? translate('common.retry')
      : translate('texts.sendNow');
  return (
    <View>
      <Row wrap style={styles.row}>
        <AppText style={styles.name}>{name}</AppText>
        <StatusChip
          {...getMessageStatus(message, formatTime(message.updatedAt))}
        />
        {message.canRetry && (
          <ActionButton
            variant="text"
            label={retryLabel}
            accessibilityLabel={`${retryLabel}: ${name}`}
            loading={retry.isPending}
            onPress={() =>
              showResult(retry.mutateAsync({params: {messageId: message.id}}))
            }
          />
        )}
      </Row>
      {message.reason && (
        <AppText variant="bodySmall" tone="muted">
          {REASON_LABELS[message.reason]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 28},
  name: {flexGrow: 1},
});
