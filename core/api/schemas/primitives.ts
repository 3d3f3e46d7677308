import {z} from 'zod';

// `…Input` schemas validate what clients send. `…Schema` schemas describe responses: they
// strip unlisted fields, and skip format checks because they run on every row.

export const idSchema = z.string().meta({format: 'uuid'});
export const instantSchema = z.string().meta({format: 'date-time'});
export const emptySchema = z.object({});

export function createIdInput(message: string): z.ZodGUID {
  return z.guid(message).toLowerCase();
}

export const idInput = createIdInput('Expected a UUID');

const YEAR_RANGE_MESSAGE = 'Enter a date between 1970 and 2199';

function hasSupportedYear(value: string): boolean {
  return value >= '1970' && value < '2200';
}

/** An ISO 8601 instant with any offset, normalized to UTC so that instants compare as strings. */
export const instantInput = z.iso
  .datetime({
    offset: true,
    error: 'Expected an ISO 8601 instant with an offset',
  })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .transform(value => new Date(value).toISOString());

export const dateInput = z.iso
  .date('Enter a date as YYYY-MM-DD')
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
function isStorable(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

export function createOptionalTextInput(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine(isStorable, 'Remove the unreadable character');
}

export function createTextInput(
  maxLength: number,
  emptyMessage: string,
): z.ZodString {
  return createOptionalTextInput(maxLength).min(1, emptyMessage);
}

export function createIntegerInput(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const emailInput = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use 254 characters or fewer')
  .regex(z.regexes.html5Email, 'Enter a valid e-mail address')
  .meta({format: 'email'});
