import {format, parseISO} from 'date-fns';
import {es} from 'date-fns/locale/es';
import type {Language} from '../../api/schemas/patients';
import type {TextKind, Wording} from '../../api/schemas/textKinds';
import {toWallTime} from '../zonedTime';
import {DEFAULT_WORDING} from './defaultWording';

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;
const UNNAMED_PATIENT: Record<Language, string> = {
  en: 'the patient',
  es: 'su familiar',
};

export type Placeholder =
  'facility' | 'firstName' | 'time' | 'arrivalDate' | 'arrivalTime';

type TextFacts = {
  facility: {name: string; timezone: string};
  language: Language;
  firstName: string;
  occurredAt: number;
  /** The planned arrival, for the texts that state it. */
  arrivalAt?: number;
};

export function getWording(
  customWording: readonly Wording[],
  kind: TextKind,
  language: Language,
): string {
  return (
    customWording.find(
      custom => custom.kind === kind && custom.language === language,
    )?.text ?? DEFAULT_WORDING[kind][language]
  );
}

function formatTwelveHourTime(epochMs: number, timeZone: string): string {
  const {time} = toWallTime(epochMs, timeZone);
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

function formatDate(
  epochMs: number,
  timeZone: string,
  language: Language,
): string {
  const date = parseISO(toWallTime(epochMs, timeZone).date);
  return language === 'es'
    ? format(date, "EEEE d 'de' MMMM", {locale: es})
    : format(date, 'EEE, MMM d');
}

/** Replaces typographic punctuation, which phone keyboards insert and which would more than halve a segment. */
function simplifyPunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/[\u00a0\u202f]/g, ' ');
}

/** Fills the placeholders of `wording` in one pass, so a name that looks like a placeholder stays as it is. */
export function composeText(
  wording: string,
  {
    facility,
    language,
    firstName,
    occurredAt,
    arrivalAt = occurredAt,
  }: TextFacts,
): string {
  const values = new Map([
    ['facility', facility.name],
    ['firstName', firstName || UNNAMED_PATIENT[language]],
    ['time', formatTwelveHourTime(occurredAt, facility.timezone)],
    ['arrivalDate', formatDate(arrivalAt, facility.timezone, language)],
    ['arrivalTime', formatTwelveHourTime(arrivalAt, facility.timezone)],
  ]);
  return simplifyPunctuation(
    wording.replace(
      PLACEHOLDER_PATTERN,
      (placeholder, name: string) => values.get(name) ?? placeholder,
    ),
  );
}

export function getPlaceholders(kind: TextKind): Placeholder[] {
  return kind === 'reminder' || kind === 'time_changed'
    ? ['facility', 'firstName', 'arrivalDate', 'arrivalTime']
    : ['facility', 'firstName', 'time'];
}

/** Returns what is wrong with custom `wording`, for the admin to read, or null. */
export function findWordingError(
  kind: TextKind,
  wording: string,
): string | null {
  const allowed = getPlaceholders(kind).map(name => `{${name}}`);
  const unknown = wording
    .match(PLACEHOLDER_PATTERN)
    ?.find(placeholder => !allowed.includes(placeholder));
  if (unknown) {
    return `${unknown} is not a placeholder. Use ${allowed.join(', ')}.`;
  }
  if (/[{}]/.test(wording.replace(PLACEHOLDER_PATTERN, ''))) {
    return 'A placeholder needs exactly one { before it and one } after it.';
  }
  return allowed.includes('{arrivalTime}') && !wording.includes('{arrivalTime}')
    ? 'This text needs {arrivalTime}.'
    : null;
}
