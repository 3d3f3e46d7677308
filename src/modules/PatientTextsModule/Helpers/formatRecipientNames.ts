import type {CaseDetail} from '@core/api/schemas/cases';
import {canReceiveTexts} from '@core/rules/texts/consent';
import formatList from '@helpers/formatList';

/** Returns who would be texted, as "Luis and Ana", or an empty string. */
export default function formatRecipientNames({
  recipients,
}: Pick<CaseDetail, 'recipients'>): string {
  return formatList(recipients.filter(canReceiveTexts).map(({name}) => name));
}
