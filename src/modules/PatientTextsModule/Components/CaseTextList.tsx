import AppText from '@components/AppText';
import Column from '@components/Column';
import ExpandToggle from '@components/ExpandToggle';
import type {Recipient} from '@core/api/schemas/patients';
import type {Message} from '@core/api/schemas/texts';
import {groupBy} from '@core/collections';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {useState, type ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {TEXT_KIND_LABELS} from '../Helpers/textLabels';
import MessageStatusRow from './MessageStatusRow';
import RecipientRows from './RecipientRows';
import TextBubble from './TextBubble';

type Props = Readonly<{
  messages: readonly Message[];
  recipients: readonly Recipient[];
}>;

/** Shows the latest text and any that can be retried. The rest are behind a toggle. */
export default function CaseTextList({
  messages,
  recipients,
}: Props): ReactElement {
  const {formatDateTime} = useFacilityTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const texts = [
    ...groupBy(
      messages,
      ({kind, occurredAt}) => `${kind} ${occurredAt}`,
    ).values(),
  ].reverse();
  const pinnedTexts = texts.filter(
    (copies, index) => index === 0 || copies.some(({canRetry}) => canRetry),
  );
  const earlierCount = texts.length - pinnedTexts.length;
  return (
    <>
      {texts.length === 0 && <RecipientRows recipients={recipients} />}
      {(isExpanded ? texts : pinnedTexts).map((copies, index) => (
        <Column key={copies[0].id} gap="sm">
          {index > 0 && <Divider />}
          <AppText variant="labelSmall" tone="muted">
            {joinDetails(
              TEXT_KIND_LABELS[copies[0].kind],
              formatDateTime(copies[0].occurredAt),
            )}
          </AppText>
          {[...new Set(copies.map(({body}) => body))].map(body => (
            <TextBubble key={body} body={body} />
          ))}
          {copies.map(message => (
            <MessageStatusRow key={message.id} message={message} />
          ))}
          {index === 0 && (
            <RecipientRows
              recipients={recipients.filter(
                ({id}) => !copies.some(({contactId}) => contactId === id),
              )}
            />
          )}
        </Column>
      ))}
      {earlierCount > 0 && (
        <ExpandToggle
          label={translate('texts.earlierCount', {count: earlierCount})}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </>
  );
}
