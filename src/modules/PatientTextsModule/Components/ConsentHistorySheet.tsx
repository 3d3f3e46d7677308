import ListRow from '@components/ListRow';
import Sheet from '@components/Sheet';
import type {Contact} from '@core/api/schemas/patients';
import {formatPhoneNumber} from '@core/rules/phoneNumbers';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import type {ReactElement} from 'react';
import {CONSENT_CAUSE_LABELS} from '../Helpers/textLabels';

type Props = Readonly<{contact: Contact; onClose(): void}>;

export default function ConsentHistorySheet({
  contact,
  onClose,
}: Props): ReactElement {
  const {country} = useProfile().facility;
  const {formatDateTime} = useFacilityTime();
  return (
    <Sheet
      title={translate('patients.consentHistory')}
      subtitle={contact.name}
      onClose={onClose}>
      {contact.consentChanges.map(
        ({consent, cause, phoneE164, memberName, at}, index) => (
          <ListRow
            key={index}
            icon={consent ? 'check-circle-outline' : 'cancel'}
            title={joinDetails(
              consent
                ? translate('patients.agreed')
                : translate('patients.ended'),
              CONSENT_CAUSE_LABELS[cause],
            )}
            subtitle={joinDetails(
              phoneE164 && formatPhoneNumber(phoneE164, country),
              formatDateTime(at),
              memberName,
            )}
          />
        ),
      )}
    </Sheet>
  );
}
