import AppText from '@components/AppText';
import ConfirmSheet from '@components/ConfirmSheet';
import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import MenuButton from '@components/MenuButton';
import type {MenuItems} from '@components/MenuSheet';
import Row from '@components/Row';
import SectionCard from '@components/SectionCard';
import StatusChip, {type Status} from '@components/StatusChip';
import type {MessageStatus} from '@core/api/schemas/messageStatus';
import type {Contact} from '@core/api/schemas/patients';
import {formatPhoneNumber} from '@core/rules/phoneNumbers';
import joinDetails from '@helpers/joinDetails';
import useBackendMutation from '@hooks/useBackendMutation';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import {useState, type ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {
  LANGUAGE_LABELS,
  REASON_LABELS,
  RECIPIENT_STATUSES,
} from '../Helpers/textLabels';
import ConsentHistorySheet from './ConsentHistorySheet';
import ConsentSwitch from './ConsentSwitch';
import ContactForm from './ContactForm';

type Props = Readonly<{contact: Contact}>;

const WELCOME_STATUSES: Record<MessageStatus, Status> = {
  queued: {
    tone: 'neutral',
    icon: 'clock-outline',
    label: translate('patients.welcome.queued'),
  },
  sent: {
    tone: 'success',
    icon: 'check',
    label: translate('patients.welcome.sent'),
  },
  delivered: {
    tone: 'success',
    icon: 'check-all',
    label: translate('patients.welcome.delivered'),
  },
  failed: {
    tone: 'danger',
    icon: 'message-alert-outline',
    label: translate('patients.welcome.failed'),
  },
  blocked: {
    tone: 'neutral',
    icon: 'cancel',
    label: translate('patients.welcome.blocked'),
  },
};

export default function ContactCard({contact}: Props): ReactElement {
  const {country} = useProfile().facility;
  const {formatDateTime} = useFacilityTime();
  const [sheet, setSheet] = useState<'edit' | 'history' | 'remove'>();
  const closeSheet = (): void => setSheet(undefined);
  const deletion = useBackendMutation('deleteContact', ['patients']);
  const {id, name, consent, optedOutAt, welcome} = contact;
  const menuItems: MenuItems = [
    {
      label: translate('patients.editContact'),
      icon: 'pencil-outline',
      onPress: () => setSheet('edit'),
    },
    contact.consentChanges.length > 0 && {
      label: translate('patients.consentHistory'),
      icon: 'history',
      onPress: () => setSheet('history'),
    },
    {
      label: translate('patients.removeContact'),
      icon: 'delete-outline',
      destructive: true,
      onPress: () => setSheet('remove'),
    },
  ];
  return (
    <SectionCard>
      <ListRow
        leading={<InitialsAvatar name={name} />}
        title={name}
        subtitle={joinDetails(
          formatPhoneNumber(contact.phoneE164, country),
          LANGUAGE_LABELS[contact.language],
        )}
        action={
          <MenuButton
            label={translate('common.optionsFor', {name})}
            items={menuItems}
          />
        }
      />
      <Divider />
      <ConsentSwitch contact={contact} />
      {optedOutAt ? (
        <Row>
          <StatusChip
            {...RECIPIENT_STATUSES.opted_out}
            label={joinDetails(
              RECIPIENT_STATUSES.opted_out.label,
              formatDateTime(optedOutAt),
            )}
          />
        </Row>
      ) : null}
      {!optedOutAt && consent && welcome && (
        <Row wrap>
          <StatusChip {...WELCOME_STATUSES[welcome.status]} />
          {welcome.reason && (
            <AppText variant="bodySmall" tone="muted">
              {REASON_LABELS[welcome.reason]}
            </AppText>
          )}
        </Row>
      )}
      {sheet === 'edit' && (
        <ContactForm
          patientId={contact.patientId}
          contact={contact}
          onClose={closeSheet}
        />
      )}
      {sheet === 'history' && (
        <ConsentHistorySheet contact={contact} onClose={closeSheet} />
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          destructive
          title={translate('patients.removeTitle', {name})}
          message={translate('patients.removeMessage')}
          confirmLabel={translate('common.remove')}
          onConfirm={() => deletion.mutateAsync({params: {contactId: id}})}
          onClose={closeSheet}
        />
      )}
    </SectionCard>
  );
}
