import translate from '@locales/translate';

/** Joins `items` as "A, B and C". Hermes has no `Intl.ListFormat`. */
export default function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  return items.length > 1
    ? translate('common.list', {others: items.slice(0, -1).join(', '), last})
    : last;
}
