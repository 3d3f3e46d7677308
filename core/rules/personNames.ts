const TITLE_PATTERN =
  /^(mr|mrs|ms|miss|mx|dr|dra|prof|rev|sir|dame|sr|sra|srta)\.?$/i;
const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|md|m\.d|phd|rn|crna|esq)\.?$/i;

type NameParts = {givenName: string; surname: string};

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function isNameWord(word: string): boolean {
  return !TITLE_PATTERN.test(word) && !SUFFIX_PATTERN.test(word);
}

/** Reads "Given Surname" and "Surname, Given", ignoring titles and suffixes. A missing part is empty. */
export function splitName(fullName: string): NameParts {
  const [leadingWords = [], wordsAfterComma] = fullName
    .split(',')
    .map(part => splitWords(part).filter(isNameWord))
    .filter(words => words.length > 0);
  const [firstWord = '', ...otherWords] = leadingWords;
  if (wordsAfterComma) {
    return {
      givenName: wordsAfterComma[0] ?? '',
      surname: leadingWords.join(' '),
    };
  }
  // In "Mrs. Gomez" the only name is a surname, which a text must not contain.
  if (
    otherWords.length === 0 &&
    TITLE_PATTERN.test(splitWords(fullName)[0] ?? '')
  ) {
    return {givenName: '', surname: firstWord};
  }
  return {givenName: firstWord, surname: otherWords.at(-1) ?? ''};
}

/** Returns the given name for texts. Hospital systems export names in capitals, which are softened. */
export function deriveFirstName(fullName: string): string {
  const {givenName} = splitName(fullName);
  if (fullName !== fullName.toUpperCase()) {
    return givenName;
  }
  return givenName
    .toLowerCase()
    .replace(/(^|[-'’])./g, wordStart => wordStart.toUpperCase());
}

export function getInitials(fullName: string): string[] {
  const {givenName, surname} = splitName(fullName);
  return [givenName, surname].flatMap(([firstLetter]) =>
    firstLetter ? [firstLetter.toUpperCase()] : [],
  );
}

/** Returns "M.G." for "Maria Gomez". */
export function formatInitials(fullName: string): string {
  return getInitials(fullName)
    .map(letter => `${letter}.`)
    .join('');
}
