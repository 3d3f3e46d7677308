import Callout from '@components/Callout';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import {REASON_LABELS} from '../Helpers/textLabels';
import useTextSettingsQuery from '../Hooks/useTextSettingsQuery';

/** Tells an admin when no text can be sent, and who can change that. */
export default function SendingStatusCallout(): ReactElement | null {
  const sendingStatus = useTextSettingsQuery().data?.sendingStatus ?? 'ready';
  if (sendingStatus === 'ready') {
    return null;
  }
  return (
    <Callout
      tone="warning"
      title={REASON_LABELS[sendingStatus]}
      message={translate('texts.notSendingHint')}
    />
  );
}
