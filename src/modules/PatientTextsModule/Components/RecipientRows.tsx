import AppText from '@components/AppText';
import Row from '@components/Row';
import StatusChip from '@components/StatusChip';
import type {Recipient} from '@core/api/schemas/patients';
import {getConsentBlockReason} from '@core/rules/texts/consent';
import type {ReactNode} from 'react';
import {RECIPIENT_STATUSES} from '../Helpers/textLabels';

type Props = Readonly<{recipients: readonly Recipient[]}>;

/** Says, for each contact, whether they would be texted and why not. */
export default function RecipientRows({recipients}: Props): ReactNode {
  return recipients.map(recipient => (
    <Row key={recipient.id} spread wrap>
      <AppText>{recipient.name}</AppText>
      <StatusChip
        {...RECIPIENT_STATUSES[getConsentBlockReason(recipient) ?? 'reachable']}
      />
    </Row>
  ));
}
