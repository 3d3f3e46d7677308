import Callout from '@components/Callout';
import type {CaseDetail} from '@core/api/schemas/cases';
import {getUncheckedRequiredItems} from '@core/rules/journey/progress';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{detail: CaseDetail}>;

const MAX_LISTED_ITEMS = 6;

export default function SetupWarning({detail}: Props): ReactElement | null {
  const names = getUncheckedRequiredItems(detail).map(({name}) => name);
  if (names.length === 0) {
    return null;
  }
  const items =
    names.slice(0, MAX_LISTED_ITEMS).join('; ') +
    (names.length > MAX_LISTED_ITEMS ? '…' : '');
  return (
    <Callout
      tone="warning"
      title={translate('journey.uncheckedCount', {count: names.length})}
      message={translate('journey.overrideHint', {items})}
    />
  );
}
