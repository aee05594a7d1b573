export function normalizeCode(code) {
  return code.trim().toUpperCase();
}

export function getPromoCodeId(code) {
  return `promo:${normalizeCode(code)}`;
}

export function getGiftCardId(code) {
  return `gift:${normalizeCode(code)}`;
}

/** Returns each spelling of a barcode: UPC-A equals EAN-13 with a leading 0. */
export function getBarcodeVariants(barcode) {
  const text = barcode.trim();
  if (/^\d{12}$/.test(text)) {
    return [text, `0${text}`];
  }
  return /^0\d{12}$/.test(text) ? [text.slice(1), text] : [text];
}

/** Lowercases `text` and strips accents, for searching and sorting. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}

export function splitSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** `2-0041` on a device that is one of several registers, `0041` otherwise. */
export function formatSequenceNumber(number, {mode, registerNumber}) {
  const paddedNumber = String(number).padStart(4, '0');
  const hasSeveralRegisters = mode !== 'standalone' || registerNumber > 1;
  return hasSeveralRegisters
    ? `${registerNumber}-${paddedNumber}`
    : paddedNumber;
}
