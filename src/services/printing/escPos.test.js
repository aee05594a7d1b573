import fc from 'fast-check';
import {DRAWER_PULSE, getPrintedLines} from 'test/fakes/printer';
import {COLUMNS_BY_PAPER, encodeBlocks, encodeDrawerPulse} from './escPos';

const createText = text => ({type: 'text', text});
const createRow = (left, right) => ({type: 'row', left, right});

function printLines(blocks, paper = 'mm58') {
  return getPrintedLines(encodeBlocks(blocks, paper)).filter(line =>
    line.trim(),
  );
}

function encodeAsLatin1(blocks) {
  return Buffer.from(encodeBlocks(blocks, 'mm58')).toString('latin1');
}

function listControlBytes(blocks) {
  const codePageSwitch = /\x1bt[^]/g; // eslint-disable-line no-control-regex
  return [...encodeAsLatin1(blocks).replace(codePageSwitch, '')].filter(
    character => character < ' ' && character !== '\n',
  );
}

test.each(Object.entries(COLUMNS_BY_PAPER))(
  'a row and a divider fill the width of %s paper',
  (paper, columnCount) => {
    expect(
      printLines([createRow('Tea', '$4.50'), {type: 'divider'}], paper),
    ).toEqual([
      `Tea${'$4.50'.padStart(columnCount - 3)}`,
      '-'.repeat(columnCount),
    ]);
  },
);

test('a long name wraps beside its amount', () => {
  expect(
    printLines([createRow('Organic fair trade coffee beans', '$1,234,567.89')]),
  ).toEqual([
    'Organic fair trade $1,234,567.89',
    'coffee beans                    ',
  ]);
});

test('centred text is padded to the middle', () => {
  expect(printLines([{...createText('Shop'), align: 'center'}])).toEqual([
    `${' '.repeat(14)}Shop`,
  ]);
});

test('umlauts, the section sign and the euro sign print in Windows-1252', () => {
  expect(encodeAsLatin1([createText('§ Größe 1,50\u00a0€')])).toContain(
    '\x1bt\x10\xa7 Gr\xf6\xdfe 1,50 \x80',
  );
});

test.each([
  ['Чай', '\x1bt\x2e\xd7\xe0\xe9'],
  ['Τσάι', '\x1bt\x2f\xd4\xf3\xdc\xe9'],
  ['Łosoś', '\x1bt\x2d\xa3oso\x9c'],
])('%s prints in the code page of its script', (name, expectedBytes) => {
  expect(encodeAsLatin1([createRow(name, '1,50 €')])).toContain(expectedBytes);
});

test('a row of Western text uses Windows-1252', () => {
  expect(encodeAsLatin1([createRow('Käse', '€')])).toMatch(
    /t\x10K\xe4se +\x80/, // eslint-disable-line no-control-regex
  );
});

test('a currency sign that no code page holds is spelled out', () => {
  expect(printLines([createText('₹120.00')])).toEqual(['Rs 120.00']);
});

test('a large bold total is emphasized and of double height', () => {
  expect(
    encodeAsLatin1([
      {...createRow('Total', '$1'), isBold: true, isLarge: true},
    ]),
  ).toContain('\x1bE\x01\x1d!\x01');
});

test('a barcode is Code 128 with two dots per module', () => {
  expect(encodeAsLatin1([{type: 'barcode', value: 'R0123456789AB'}])).toContain(
    '\x1dw\x02\x1dH\x02\x1dkI\x0f{BR0123456789AB',
  );
});

test('a barcode value with a control character is refused', () => {
  expect(() => encodeAsLatin1([{type: 'barcode', value: 'A\x1bp'}])).toThrow(
    'Barcode value',
  );
});

test('a receipt ends with a cut', () => {
  expect(encodeAsLatin1([createText('Thanks')])).toMatch(/\n.V.\n?$/);
});

test('the drawer pulse feeds no paper', () => {
  const bytes = encodeDrawerPulse('mm80');

  expect(Buffer.from(bytes).includes(DRAWER_PULSE)).toBe(true);
  expect(getPrintedLines(bytes)).toEqual(['']);
});

test('a drawer command in a product name prints as text', () => {
  expect(printLines([createText('Tea\x1bp\x00AA ←p')])).toEqual([
    'Tea p AA ?p',
  ]);
});

test('no character becomes a control byte', () => {
  const text = Array.from({length: 0x3000}, (item, code) =>
    String.fromCharCode(code),
  ).join('');

  expect(listControlBytes([createText(text)])).toEqual(
    listControlBytes([createText('a')]),
  );
});

test('no row is wider than the paper', () => {
  const text = fc.string({unit: 'binary', maxLength: 80, size: 'max'});
  fc.assert(
    fc.property(text, text, (left, right) => {
      const lengths = printLines([createRow(left, right)]).map(
        line => line.length,
      );

      expect(Math.max(0, ...lengths)).toBeLessThanOrEqual(32);
    }),
    {numRuns: 25},
  );
});
