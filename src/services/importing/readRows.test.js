import {DomainError} from '@tillwell/core';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import {matchColumns} from './matchColumns';
import {readRows} from './readRows';
import {MAX_FILE_SIZE, MAX_ROW_COUNT, readTable} from './readTable';

function readCsv(
  content,
  {kind = 'products', exponent = 2, locationName} = {},
) {
  const table = readTable(
    Buffer.from(Array.isArray(content) ? content.join('\n') : content),
    kind,
  );
  const columns = matchColumns(kind, table.headers, locationName);
  const {rows, errors} = readRows(table, columns, exponent);
  return {
    values: rows.map(row => row.values),
    errors: errors.map(({lineNumber, code}) => [lineNumber, code]),
  };
}

describe('files as people save them', () => {
  const CLEAN_TEXT =
    'Name,Barcode,Price,Stock\nKäse für die Küche,0401234500017,1049.50,1200\n';
  const GERMAN_TEXT =
    "Artikelliste\r\n\r\nBEZEICHNUNG;EAN;Preis (€);Bestand\r\n;;;\r\nKäse für die Küche;'0401234500017;1.049,50 €;1.200\r\n";

  test.each([
    ['UTF-8', CLEAN_TEXT],
    ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
    ['tabs in UTF-16', iconv.encode(CLEAN_TEXT.replace(/,/g, '\t'), 'utf16')],
    ['carriage returns', CLEAN_TEXT.replace(/\n/g, '\r')],
    ['German Excel', iconv.encode(GERMAN_TEXT, 'windows-1252')],
    ['a barcode formula', CLEAN_TEXT.replace(/0401\d+/, '="$&"')],
    ['a repeated header', `${CLEAN_TEXT}Name,Barcode,Price,Stock\n`],
  ])('%s gives the clean result', (name, content) => {
    expect(readCsv(content)).toEqual({
      values: [
        {
          name: 'Käse für die Küche',
          barcode: '0401234500017',
          price: 104950,
          stock: 1200,
        },
      ],
      errors: [],
    });
  });

  test.each(['utf8', 'windows-1252'])(
    '%s is decoded when only the end of a long file shows it',
    encoding => {
      const text = `Name\n${'Rye bread 500g\n'.repeat(9000)}Müsli €\n`;

      expect(readCsv(iconv.encode(text, encoding)).values.at(-1).name).toBe(
        'Müsli €',
      );
    },
  );

  test('a header of unknown names is found below a title', () => {
    const content = Buffer.from('My list\nWhat;How much\nTea, green;3,50');

    expect(readTable(content, 'products').headers).toEqual([
      'What',
      'How much',
    ]);
  });

  test('a formula stays text', () => {
    expect(readCsv(['Name', '=SUM(A1)', "'=SUM(A2)"]).values).toEqual([
      {name: '=SUM(A1)'},
      {name: '=SUM(A2)'},
    ]);
  });

  test.each([
    [0, '"1,200"', 1200],
    [3, '1.200', 1200],
  ])(
    'with currency exponent %i, %s is %i minor units',
    (exponent, text, price) => {
      expect(
        readCsv(['Name,Price', `Tea,${text}`], {exponent}).values[0].price,
      ).toBe(price);
    },
  );
});

describe('bad rows', () => {
  test.each([
    ['Tea,,two,1', 'notNumber'],
    ['Tea,,n/a,1', 'notNumber'],
    ['Tea,,-1,1', 'outOfRange'],
    ['Tea,,"1,299",1', 'ambiguousNumber'],
    ['Tea,,1,2.5', 'notInteger'],
    ['Tea,4.01235E+12,1,1', 'damagedCode'],
    [',123,1,1', 'missingName'],
    ['Tea,,1,50,1', 'tooManyCells'],
    ['Tea', 'tooFewCells'],
    ['"Tea,,1,1', 'brokenQuote'],
    ['MÃ¼sli,,1,1', 'invalidCharacter'],
    ['Total,,9,2', 'totalRow'],
    ['T\ufffde,,1,1', 'invalidCharacter'],
    [`${'x'.repeat(201)},,1,1`, 'tooLong'],
  ])('%.20s is listed as %s, and its neighbours are read', (line, code) => {
    const {values, errors} = readCsv([
      'Name,Barcode,Price,Stock',
      'Before,,1,1',
      line,
      '"After",,1,1',
    ]);

    expect(errors).toEqual([[3, code]]);
    expect(values.map(({name}) => name)).toEqual(['Before', 'After']);
  });

  test('line numbers count titles, empty lines and line breaks in cells', () => {
    const lines = [
      'Title',
      '',
      'Name,Notes,Price',
      'Tea,"a',
      'b",1',
      '',
      'Mug,,x',
    ];

    expect(readCsv(lines).errors).toEqual([[7, 'notNumber']]);
  });
});

describe('exports of other systems', () => {
  const LOYVERSE_LINES = [
    'Handle,SKU,Name,Category,Option 1 value,Default price,Price [North],In stock [North],Price [South],In stock [South]',
    'tee,1,Tee,Clothes,S,,5.00,94.000,6.00,2.000',
    'tee,2,,,M,,variable,-1.000,7.00,',
  ];

  test('Loyverse variants inherit from the first row of their handle', () => {
    expect(readCsv(LOYVERSE_LINES).values).toEqual([
      {name: 'Tee - S', sku: '1', category: 'Clothes', price: 500, stock: 94},
      {name: 'Tee - M', sku: '2', category: 'Clothes', price: null, stock: -1},
    ]);
  });

  test("the columns of this device's location are preferred", () => {
    expect(
      readCsv(LOYVERSE_LINES, {locationName: 'South'}).values[0],
    ).toMatchObject({price: 600, stock: 2});
  });

  test('Square has variations, location prices and tax columns', () => {
    const lines = [
      'Item Name,Variation Name,Price,Current Quantity Main St,Price Main St,Tax - State (4%),Tax - City (4.875%)',
      'Cake,Regular,20.00,3,,Y,Y',
      'Cake,Slice,4.00,,4.50,N,N',
    ];

    expect(readCsv(lines, {locationName: 'Main St'}).values).toEqual([
      {name: 'Cake', price: 2000, stock: 3, taxable: true, taxRate: 8.875},
      {name: 'Cake - Slice', price: 450, taxable: false},
    ]);
  });

  test("Shopify's image rows are no errors", () => {
    const lines = [
      'Handle,Title,Vendor,Type,Option1 Value,Option2 Value,Variant Price,Image Src',
      'cap,Cap,Acme,Hats,Default Title,,9,a.jpg',
      'cap,,,,,,,b.jpg',
      'top,Top,,,Red,S,20,',
    ];

    expect(readCsv(lines)).toEqual({
      values: [
        {name: 'Cap', category: 'Hats', supplier: 'Acme', price: 900},
        {name: 'Top - Red, S', price: 2000},
      ],
      errors: [],
    });
  });

  test("WooCommerce's parents only name their variations", () => {
    const lines = [
      'ID,Type,SKU,Name,In stock?,Sale price,Regular price,Categories,Parent,Attribute 1 value(s)',
      '1,variable,,Hoodie,1,,,Clothing > Hoodies,,"Red, Blue"',
      '2,variation,h-r,Hoodie - Red,1,40,45,,id:1,Red',
      '3,variation,h-b,Hoodie,1,,45,,id:1,Blue',
      '4,simple,c,Cap,1,,18,,,Gray',
    ];

    expect(readCsv(lines)).toEqual({
      values: [
        {name: 'Hoodie - Red', sku: 'h-r', category: 'Hoodies', price: 4500},
        {name: 'Hoodie - Blue', sku: 'h-b', category: 'Hoodies', price: 4500},
        {name: 'Cap', sku: 'c', price: 1800},
      ],
      errors: [],
    });
  });

  test("Odoo's field names are matched, and its costs rounded", () => {
    const lines = [
      'name,type,default_code,standard_price,list_price,categ_id',
      'Bolt,product,M1,0.125,1,All / Parts',
    ];

    expect(readCsv(lines).values).toEqual([
      {name: 'Bolt', sku: 'M1', cost: 13, price: 100, category: 'Parts'},
    ]);
  });

  test.each([
    [
      [
        'First Name,Last Name,Address 1,City,State,Zip',
        'Ann,Lee,1 Elm St,Troy,NY,12180',
      ],
      '1 Elm St\nTroy, NY 12180',
    ],
    [
      ['Name;Vorname;Straße;PLZ;Ort', 'Lee;Ann;Weg 1;01067;Dresden'],
      'Weg 1\n01067 Dresden',
    ],
  ])("a customer's name and address are joined from %j", (lines, address) => {
    expect(readCsv(lines, {kind: 'customers'}).values).toEqual([
      {name: 'Ann Lee', address},
    ]);
  });
});

describe('refused files', () => {
  test.each([
    ['a spreadsheet', 'PK\x03\x04\x14\0\x06\0\x08\0', 'importNotCsv'],
    ['a PDF', '%PDF-1.7\nName\nTea', 'importNotCsv'],
    ['JSON', '[{"name": "Tea"},\n{"name": "Mug"}]', 'importNotCsv'],
    ['only broken quotes', `Name\n${'"a"b\n'.repeat(200)}`, 'importNotCsv'],
    ['an empty file', '', 'importEmpty'],
    ['a header alone', 'Name,Price\n', 'importEmpty'],
    ['unknown headers', 'a,b\n1,2', 'importNoNameColumn'],
    [
      'too many rows',
      `Name\n${'a\n'.repeat(MAX_ROW_COUNT + 1)}`,
      'importTooManyRows',
    ],
    ['too many bytes', Buffer.alloc(MAX_FILE_SIZE + 1), 'importFileTooLarge'],
  ])('%s', (name, content, code) => {
    expect(() => readCsv(content)).toThrow(expect.objectContaining({code}));
  });

  test('any input gives rows or a DomainError', () => {
    const unit = fc.constantFrom(
      ...'",;\t\n\r\0 1.aé',
      'Name',
      'Price',
      'SKU',
      'Handle',
      'Parent',
      'Tax - A (5%)',
    );
    fc.assert(
      fc.property(
        fc.oneof(fc.string({unit, size: 'medium'}), fc.uint8Array()),
        content => {
          try {
            return Array.isArray(readCsv(content).values);
          } catch (error) {
            return error instanceof DomainError;
          }
        },
      ),
      {numRuns: 500},
    );
  });
});
