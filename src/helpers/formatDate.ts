import {format, parseISO} from 'date-fns';

/** Formats a wall date (YYYY-MM-DD). The default `pattern` gives "Thu 7 Jan". */
export default function formatDate(
  date: string,
  pattern: string = 'EEE d MMM',
): string {
  return format(parseISO(date), pattern);
}
