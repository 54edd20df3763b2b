export interface BatchLimits {
  maxItemCount: number;
  /** The total length of the items' JSON texts. */
  maxJsonLength: number;
}

/** Splits `items` in order. An item longer than `maxJsonLength` gets a batch of its own. */
export function splitIntoBatches<Item>(items: Item[], limits: BatchLimits): Item[][] {
  const batches: Item[][] = [];
  let batchJsonLength = 0;
  for (const item of items) {
    const jsonLength = JSON.stringify(item).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < limits.maxItemCount &&
      batchJsonLength + jsonLength <= limits.maxJsonLength
    ) {
      batch.push(item);
      batchJsonLength += jsonLength;
    } else {
      batches.push([item]);
      batchJsonLength = jsonLength;
    }
  }
  return batches;
}
