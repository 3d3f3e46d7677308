import AppText from '@components/AppText';
import ConfirmSheet from '@components/ConfirmSheet';
import SegmentedControl from '@components/SegmentedControl';
import SwitchRow from '@components/SwitchRow';
import type {ConsentMethod, Contact} from '@core/api/schemas/patients';
import joinDetails from '@helpers/joinDetails';
import useBackendMutation from '@hooks/useBackendMutation';
import useDisclosure from '@hooks/useDisclosure';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {useState, type ReactElement} from 'react';
import {
  CONSENT_CAUSE_LABELS,
  CONSENT_METHOD_OPTIONS,
} from '../Helpers/textLabels';

type Props = Readonly<{contact: Contact}>;

/** Switching consent off takes one tap. Switching it on asks how it was given. */
export default function ConsentSwitch({contact}: Props): ReactElement {
  const {formatDateTime} = useFacilityTime();
  const {showResult} = useSnackbar();
  const update = useBackendMutation('updateContact', ['patients']);
  const methodSheet = useDisclosure();
  const [consentMethod, setConsentMethod] =
    useState<ConsentMethod>('in_person');
  const {
    id,
    name,
    consent,
    optedOut,
    consentChanges: [latestChange],
  } = contact;
  const saveConsent = (value: boolean): Promise<unknown> =>
    update.mutateAsync({
      params: {contactId: id},
      body: {consent: value, consentMethod},
    });
  const changeSummary = latestChange
    ? joinDetails(
        CONSENT_CAUSE_LABELS[latestChange.cause],
        formatDateTime(latestChange.at),
        latestChange.memberName,
      )
    : translate('patients.neverConsented');
  return (
    <>
      <SwitchRow
        title={translate('patients.consent')}
        subtitle={optedOut ? translate('patients.optOutHint') : changeSummary}
        value={consent}
        disabled={update.isPending}
        onChange={isOn =>
          isOn
            ? methodSheet.open()
            : showResult(
                saveConsent(false),
                translate('patients.consentEnded', {name}),
              )
        }
      />
      {methodSheet.isOpen && (
        <ConfirmSheet
          title={translate('patients.consentTitle', {name})}
          confirmLabel={translate('patients.recordConsent')}
          onConfirm={() => saveConsent(true)}
          onClose={methodSheet.close}>
          <SegmentedControl
            label={translate('patients.consentMethod')}
            options={CONSENT_METHOD_OPTIONS}
            value={consentMethod}
            onChange={setConsentMethod}
          />
          <AppText tone="muted">
            {optedOut
              ? translate('patients.optOutHint')
              : translate('patients.welcomeHint')}
          </AppText>
        </ConfirmSheet>
      )}
    </>
  );
}
