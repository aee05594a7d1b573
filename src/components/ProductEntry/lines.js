/** Returns `lines` with `changes` applied to one product's line. */
export function updateLine(lines, productId, changes) {
  return lines.map(line =>
    line.productId === productId ? {...line, ...changes} : line,
  );
}

export function removeLine(lines, productId) {
  return lines.filter(line => line.productId !== productId);
}

/** Adds 1 to `field` of the line of `newLine.productId`, creating it if needed, and moves it to the top. */
export function incrementLine(lines, newLine, field) {
  const line =
    lines.find(({productId}) => productId === newLine.productId) ?? newLine;
  return [
    {...line, [field]: (line[field] || 0) + 1},
    ...removeLine(lines, newLine.productId),
  ];
}

export const getLineKey = line => line.productId;
