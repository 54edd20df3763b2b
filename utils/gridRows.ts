/** Splits `items` into rows of `columnCount`. Any shorter row comes first. */
export function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  const rows: Item[][] = [];
  for (let end = items.length; end > 0; end -= columnCount) {
    rows.unshift(items.slice(Math.max(0, end - columnCount), end));
  }
  return rows;
}
