import type {BadRow} from '../../api/schemas/imports';

/** Why one row cannot be imported. The message is shown to the admin. */
export class BadRowError extends Error {}

/** Maps `items` with `readItem`, and collects those that throw a `BadRowError` in `badRows`. */
export function mapGoodRows<Item extends {rowNumber: number}, Result>(
  items: readonly Item[],
  badRows: BadRow[],
  readItem: (item: Item) => Result,
): Result[] {
  return items.flatMap(item => {
    try {
      return [readItem(item)];
    } catch (error) {
      if (!(error instanceof BadRowError)) {
        throw error;
      }
      badRows.push({rowNumber: item.rowNumber, cause: error.message});
      return [];
    }
  });
}
