/** With up to 60 columns, a statement stays below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export function* chunks<Item>(
  items: readonly Item[],
  size = ROWS_PER_STATEMENT,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
