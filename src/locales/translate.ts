import access from './en/access.json';
import board from './en/board.json';
import booking from './en/booking.json';
import cases from './en/cases.json';
import checkIn from './en/checkIn.json';
import common from './en/common.json';
import facility from './en/facility.json';
import insights from './en/insights.json';
import journey from './en/journey.json';
import navigation from './en/navigation.json';
import notices from './en/notices.json';
import patients from './en/patients.json';
import roster from './en/roster.json';
import staffing from './en/staffing.json';
import templates from './en/templates.json';
import texts from './en/texts.json';
import workflow from './en/workflow.json';

const catalog = {
  access,
  board,
  booking,
  cases,
  checkIn,
  common,
  facility,
  insights,
  journey,
  navigation,
  notices,
  patients,
  roster,
  staffing,
  templates,
  texts,
  workflow,
};

type Catalog = typeof catalog;
type Entry = string | {one: string; other: string};

type TranslationKey = {
  [
    Namespace in keyof Catalog
  ]: `${Namespace}.${keyof Catalog[Namespace] & string}`;
}[keyof Catalog];

const entries = new Map(
  Object.entries<Record<string, Entry>>(catalog).flatMap(
    ([namespace, namespaceEntries]) =>
      Object.entries(namespaceEntries).map(
        ([key, entry]) => [`${namespace}.${key}`, entry] as const,
      ),
  ),
);

/** Returns the wording of `key` with its `{placeholders}` filled. `values.count` selects a plural form. */
export default function translate(
  key: TranslationKey,
  values: Record<string, string | number> = {},
): string {
  const entry = entries.get(key) ?? key;
  const text =
    typeof entry === 'string'
      ? entry
      : entry[values.count === 1 ? 'one' : 'other'];
  return text.replace(/\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );
}
