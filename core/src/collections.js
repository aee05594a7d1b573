export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns a Map from each key to its items, in order of first appearance. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById(items) {
  return new Map(items.map(item => [item.id, item]));
}

export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/** Sorts by `createdAt`, then `id`, which gives one order on every device. */
export function sortChronologically(rows) {
  return [...rows].sort(
    (left, right) =>
      left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1),
  );
}
