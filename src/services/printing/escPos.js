import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

/** Characters per line. 80 mm printers have 576 dots per line, or 512 at 180 dpi. */
export const COLUMNS_BY_PAPER = {mm80: 48, mm80Narrow: 42, mm58: 32};

/*
 * Windows code pages only. The encoder's DOS pages map symbols to control bytes:
 * "←" would become ESC and "↔" GS, so a product's name could be a command.
 */
const CODE_PAGES = [
  'windows1252',
  'windows1250',
  'windows1251',
  'windows1253',
  'windows1254',
  'windows1257',
];
/** Text that one code page holds entirely. */
const PATTERNS_BY_CODE_PAGE = {
  windows1252: /^[\n -~€‘’‚“”„–—…•\xa1-\xff]*$/,
  windows1251: /^[\n -~€‘’‚“”„–—…•«»№А-яЁёЄєІіЇї]*$/,
  windows1253: /^[\n -~€‘’‚“”„–—…•«»ΆΈ-ΊΌΎ-ΡΣ-ώ]*$/,
};
/** The cutter sits a few lines above the print head. */
const FEED_LINES_BEFORE_CUT = 5;
/** The encoder's width 1 is two dots per module, at which a receipt code fits 58 mm. */
const BARCODE_OPTIONS = {width: 1, height: 64, text: 'below'};
/** "{" would switch the Code 128 code set. */
const BARCODE_PATTERN = /^[\w -]{1,13}$/;

/** What Intl emits for amounts and none of the code pages holds. */
const SUBSTITUTES = {
  '\u2212': '-',
  '₹': 'Rs ',
  '₱': 'PHP ',
  '₩': 'KRW ',
  '₪': 'ILS ',
  '₫': 'VND ',
  '฿': 'THB ',
};

function createEncoder(paper) {
  return new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: COLUMNS_BY_PAPER[paper],
    codepageCandidates: CODE_PAGES,
    feedBeforeCut: FEED_LINES_BEFORE_CUT,
    newline: '\n',
  }).initialize();
}

/** The 'auto' mode clones a code page for each character, which is 25 times slower. */
function chooseCodePage({text, left, right}) {
  const printableText = toPrintableText([text, left, right].join(''));
  return (
    CODE_PAGES.find(name => PATTERNS_BY_CODE_PAGE[name]?.test(printableText)) ??
    'auto'
  );
}

/** Control characters other than the line break become spaces, as do Intl's narrow spaces. */
function toPrintableText(text = '') {
  return text
    .normalize('NFC')
    .replace(/[^\n\x21-\x7e\xa1-\uffff]|[^\S\n]/g, ' ')
    .replace(/[\u200b-\u200f\ufe0f]/g, '')
    .replace(/[^ -~]/g, character => SUBSTITUTES[character] ?? character);
}

const BLOCK_WRITERS = {
  text(encoder, {text, align = 'left'}) {
    encoder.align(align).line(toPrintableText(text)).align('left');
  },

  row(encoder, block, columnCount) {
    const right = toPrintableText(block.right);
    const rightWidth = Math.min(
      Math.max(right.length, 1),
      Math.floor((columnCount * 2) / 3),
    );
    encoder.table(
      [
        {width: columnCount - rightWidth - 1, marginRight: 1},
        {width: rightWidth, align: 'right'},
      ],
      [[toPrintableText(block.left), right]],
    );
  },

  divider(encoder, block, columnCount) {
    encoder.line('-'.repeat(columnCount));
  },

  barcode(encoder, {value}) {
    if (!BARCODE_PATTERN.test(value)) {
      throw new Error(`Barcode value does not match ${BARCODE_PATTERN}`);
    }
    encoder
      .newline()
      .align('center')
      .barcode(value, 'code128', BARCODE_OPTIONS)
      .align('left');
  },
};

/** Returns the ESC/POS bytes that print `blocks` and cut the paper. */
export function encodeBlocks(blocks, paper) {
  const encoder = createEncoder(paper);
  for (const block of blocks) {
    encoder.codepage(chooseCodePage(block));
    // Large text is taller, not wider, so a large total still fits its line.
    encoder.bold(Boolean(block.isBold)).height(block.isLarge ? 2 : 1);
    BLOCK_WRITERS[block.type](encoder, block, COLUMNS_BY_PAPER[paper]);
  }
  return encoder.bold(false).height(1).cut('partial').encode();
}

export function encodeDrawerPulse(paper) {
  return createEncoder(paper).pulse().encode();
}
