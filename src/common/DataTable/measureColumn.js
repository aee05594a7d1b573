export const CELL_PADDING = 8;
const SORT_ICON_WIDTH = 18;

/** React Native cannot measure text before it is drawn. This is a wide font's average, per unit of font size. */
const CHARACTER_WIDTH = 0.58;
/** A short bold text exceeds the average. */
const SPARE_LENGTH = 0.7;
/** What each of the letters m and w adds to a text's length. */
const WIDE_LETTER_EXCESS = 0.8;
/** Longer text wraps when the table is short of room. */
const MAX_UNWRAPPED_LENGTH = 12;
const HEADER_FONT_RATIO = 0.9;
const MAX_PREFERRED_LENGTH = 40;

function getLength(text) {
  return text.length + WIDE_LETTER_EXCESS * (text.match(/[mw]/gi)?.length ?? 0);
}

function getMaxLength(texts) {
  return Math.max(0, ...texts.map(getLength));
}

/** Returns the width that a column needs for its `label` and cell `texts`, and the one that it would like. */
export function measureColumn({label, type, isSorted}, texts, fontSize) {
  const getWidth = length =>
    Math.ceil((length + SPARE_LENGTH) * CHARACTER_WIDTH * fontSize) +
    2 * CELL_PADDING;
  const headerWidth =
    getWidth(HEADER_FONT_RATIO * getMaxLength(label.split(' '))) +
    (isSorted ? SORT_ICON_WIDTH : 0);
  const length = Math.min(getMaxLength(texts), MAX_PREFERRED_LENGTH);
  const canWrap = type === 'text' || type === 'time';
  return {
    minWidth: Math.max(
      headerWidth,
      getWidth(canWrap ? Math.min(length, MAX_UNWRAPPED_LENGTH) : length),
    ),
    preferredWidth: Math.max(headerWidth, getWidth(length)),
  };
}
