import type {NameKind} from '../../api/schemas/imports';
import {sortBy} from '../../collections';
import {isNameWord} from '../personNames';
import {normalizeText, splitSearchTerms} from '../searchText';
import {normalizeHeading} from './matchColumns';

const ROOM_PREFIX_PATTERN =
  /^(or|ot|operating)?(room|rm|suite|theatre|theater)?0*(?=\d)/;

function getNameWords(fullName: string): string[] {
  return splitSearchTerms(fullName).filter(isNameWord);
}

/** True if every word of `shorter` is in `longer`, in full or as its initial. */
function isAbbreviationOf(
  shorter: readonly string[],
  longer: readonly string[],
): boolean {
  return (
    shorter.length > 0 &&
    shorter.every(word =>
      longer.some(other => other === word || other[0] === word),
    )
  );
}

/** True for "Gomez, Maria E." and "Maria Gomez". A shared surname or initial alone is not enough. */
export function isSamePatientName(
  firstName: string,
  secondName: string,
): boolean {
  const [shorter = [], longer = []] = sortBy(
    [firstName, secondName].map(name =>
      getNameWords(name).filter(word => word.length > 1),
    ),
    words => words.length,
  );
  return (
    shorter.every(word => longer.includes(word)) &&
    (shorter.length > 1 ||
      normalizeText(firstName) === normalizeText(secondName))
  );
}

const NAME_TESTS: Record<
  NameKind,
  (fileName: string, knownName: string) => boolean
> = {
  room: (fileName, knownName) =>
    normalizeHeading(fileName).replace(ROOM_PREFIX_PATTERN, '') ===
    normalizeHeading(knownName).replace(ROOM_PREFIX_PATTERN, ''),
  surgeon: (fileName, knownName) =>
    isAbbreviationOf(getNameWords(fileName), getNameWords(knownName)) &&
    getNameWords(fileName).some(word => word.length > 1),
  procedure: () => false,
};

/** Returns the records that `name` means: those spelled the same, or else the only one that it abbreviates. */
export function findNamedRecords<Named extends {name: string}>(
  kind: NameKind,
  name: string,
  records: readonly Named[],
): Named[] {
  const key = normalizeHeading(name);
  const exactMatches = records.filter(
    record => normalizeHeading(record.name) === key,
  );
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  const looseMatches = records.filter(record =>
    NAME_TESTS[kind](name, record.name),
  );
  return looseMatches.length === 1 ? looseMatches : [];
}
