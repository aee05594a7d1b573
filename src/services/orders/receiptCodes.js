/*
 * A receipt code is "R", the order's second (8 hex digits), and the low bytes of
 * its register number and its number. An order id is too long for 58 mm paper;
 * these 13 characters fit, and every register derives them from the synced row.
 * Hex digits also survive a scanner that is set to QWERTY on a QWERTZ tablet.
 */

const HEX_RADIX = 16;
const SECOND_MS = 1000;
const RECEIPT_CODE_PATTERN = /^R([0-9A-F]{8})[0-9A-F]{4}$/;

function formatHex(value, digitCount) {
  return value.toString(HEX_RADIX).padStart(digitCount, '0').slice(-digitCount);
}

export function getReceiptCode({createdAt, registerNumber, number}) {
  return [
    'R',
    formatHex(Math.floor(createdAt / SECOND_MS), 8),
    formatHex(registerNumber, 2),
    formatHex(number, 2),
  ]
    .join('')
    .toUpperCase();
}

/** Returns the `createdAt` range (`end` exclusive) of a normalized `code`, or null for other text. */
export function getReceiptCodeTimeRange(code) {
  const match = RECEIPT_CODE_PATTERN.exec(code);
  if (!match) {
    return null;
  }
  const start = parseInt(match[1], HEX_RADIX) * SECOND_MS;
  return {start, end: start + SECOND_MS};
}
