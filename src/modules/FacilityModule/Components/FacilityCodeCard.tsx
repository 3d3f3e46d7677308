import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Callout from '@components/Callout';
import Row from '@components/Row';
import SectionCard from '@components/SectionCard';
import useBackendMutation from '@hooks/useBackendMutation';
import useDisclosure from '@hooks/useDisclosure';
import useNow from '@hooks/useNow';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import InviteForm from './InviteForm';

export default function FacilityCodeCard(): ReactElement | null {
  const {inviteCode, inviteCodeExpiresAt} = useProfile().facility;
  const {formatDateTime} = useFacilityTime();
  const {showResult} = useSnackbar();
  const now = useNow();
  const renewal = useBackendMutation('renewFacilityCode', ['facility']);
  const mailing = useBackendMutation('emailFacilityCode', []);
  const inviteForm = useDisclosure();
  if (!inviteCodeExpiresAt) {
    return null;
  }
  const isExpired = Date.parse(inviteCodeExpiresAt) <= now;
  const hint = translate('facility.codeHint');
  return (
    <SectionCard title={translate('facility.code')}>
      {isExpired ? (
        <Callout tone="warning" message={translate('facility.codeExpired')} />
      ) : (
        <Row gap="md" wrap>
          <AppText
            variant="headlineSmall"
            tone="brand"
            selectable
            style={styles.code}>
            {inviteCode}
          </AppText>
          <AppText tone="muted">
            {translate('facility.codeExpiry', {
              time: formatDateTime(inviteCodeExpiresAt),
            })}
          </AppText>
        </Row>
      )}
      <AppText tone="muted">{hint}</AppText>
      <Row wrap>
        <ActionButton
          variant="outlined"
          icon="email-outline"
          label={translate('facility.emailCode')}
          disabled={isExpired}
          onPress={inviteForm.open}
        />
        <ActionButton
          variant="text"
          label={translate('facility.renew')}
          loading={renewal.isPending}
          onPress={() =>
            showResult(renewal.mutateAsync({}), translate('facility.renewed'))
          }
        />
      </Row>
      {inviteForm.isOpen && (
        <InviteForm
          title={translate('facility.emailCode')}
          hint={hint}
          onInvite={email => mailing.mutateAsync({body: {email}})}
          onClose={inviteForm.close}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({code: {letterSpacing: 3}});
