export const getLineKey = line => line.productId;

const findLine = (lines, productId) =>
  lines.find(line => line.productId === productId);

/** Returns `lines` with `changes` applied to one product's line. */
export function updateLine(lines, productId, changes) {
  return lines.map(line =>
    line.productId === productId ? {...line, ...changes} : line,
  );
}

/** Replaces the line of `line.productId` in its position, or adds it at the top. */
export function upsertLine(lines, line) {
  return findLine(lines, line.productId)
    ? updateLine(lines, line.productId, line)
    : [line, ...lines];
}

export function removeLine(lines, productId) {
  return lines.filter(line => line.productId !== productId);
}

/** Adds 1 to `field` of the line of `newLine.productId`, creating it if needed, and moves it to the top. */
export function incrementLine(lines, newLine, field) {
  const line = findLine(lines, newLine.productId) ?? newLine;
  return [
    {...line, [field]: (line[field] || 0) + 1},
    ...removeLine(lines, newLine.productId),
  ];
}
