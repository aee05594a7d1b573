import fc from 'fast-check';
import Papa from 'papaparse';
import {PDFDocument} from 'pdf-lib';
import {createTestPlatform} from 'test/createTestPlatform';
import {createTestShop} from 'test/createTestShop';
import {formatCsvRows, unescapeCsvText} from './csv';
import {createPdf, fitText, measureText, wrapText} from './pdf';
import {MAX_PDF_ROWS} from './tablePdf';

const COLUMNS = [
  {key: 'name', label: 'Name', type: 'text'},
  {key: 'time', label: 'Time', type: 'time', format: 'dateTime'},
  {key: 'margin', label: 'Margin', type: 'percent'},
  {key: 'total', label: 'Total', type: 'money'},
];
const ROW = {
  name: 'Käse, Сыр, Łosoś',
  time: Date.UTC(2026, 0, 10, 19),
  margin: 12.5,
  total: -123456,
};

function createDocument(rows, fileName = 'sales') {
  return {
    title: 'Sales',
    subtitle: 'January',
    fileName,
    sections: [{columns: COLUMNS, rows, totals: {total: 100}}],
  };
}

async function readTableCsv(shop) {
  const file = await shop.services.documents.createTableCsv({
    document: createDocument([ROW]),
  });
  return (await shop.platform.files.readBytes(file.path)).toString();
}

describe('CSV', () => {
  test.each([
    '=SUM(A1)',
    '+1',
    '-x',
    '@cmd',
    ' =1',
    '0050000463916',
    '2-0041',
    '1E5',
  ])('keeps %s as text', text => {
    expect(Papa.parse(formatCsvRows([[text, 1]])).data[0][0]).toBe(`'${text}`);
  });

  test('any text survives writing, parsing and unescaping', () => {
    fc.assert(
      fc.property(
        fc.string({unit: fc.constantFrom(...'=\'",;\r\n 1a-')}),
        text => {
          const {data} = Papa.parse(formatCsvRows([[text, 1]]), {
            delimiter: ',',
            newline: '\r\n',
          });
          expect(unescapeCsvText(data[0][0])).toBe(text);
        },
      ),
    );
  });

  test('amounts and dates are plain values', async () => {
    expect(await readTableCsv(await createTestShop())).toBe(
      '\ufeffName,Time,Margin (%),Total\r\n"Käse, Сыр, Łosoś",2026-01-10 19:00,12.5,-1234.56\r\nTotal,,,1.00\r\n',
    );
  });

  test('several sections are titled and separated by an empty line', async () => {
    const {services, platform} = await createTestShop();
    const sections = ['First', 'Second'].map(title => ({
      title,
      columns: [COLUMNS[0]],
      rows: [{name: 'Tea'}],
    }));

    const file = await services.documents.createTableCsv({
      document: {fileName: 'sales', sections},
    });

    expect((await platform.files.readBytes(file.path)).toString()).toBe(
      '\ufeffFirst\r\nName\r\nTea\r\n\r\nSecond\r\nName\r\nTea\r\n',
    );
  });

  test('German uses semicolons and decimal commas', async () => {
    const shop = await createTestShop({}, {locale: {getLanguage: () => 'de'}});

    expect(await readTableCsv(shop)).toContain(
      'Łosoś;2026-01-10 19:00;12,5;-1234,56',
    );
  });
});

describe('PDF', () => {
  test('a long table is paginated', async () => {
    const {services, platform} = await createTestShop();
    const file = await services.documents.createTablePdf({
      document: createDocument(Array(100).fill(ROW)),
    });
    const pdf = await PDFDocument.load(
      new Uint8Array(await platform.files.readBytes(file.path)),
    );

    expect(pdf.getPageCount()).toBe(3);
  });

  test('a long table lets the event loop run at least once per page', async () => {
    const {services} = await createTestShop();
    let turnCount = 0;
    const interval = setInterval(() => {
      turnCount += 1;
    });

    await services.documents.createTablePdf({
      document: createDocument(Array(400).fill(ROW)),
    });
    clearInterval(interval);

    expect(turnCount).toBeGreaterThanOrEqual(10);
  });

  test('a table over the row limit is refused', async () => {
    const {services} = await createTestShop();

    await expect(
      services.documents.createTablePdf({
        document: createDocument(Array(MAX_PDF_ROWS + 1).fill(ROW)),
      }),
    ).rejects.toMatchObject({code: 'tooManyRowsToPrint'});
  });

  test('wrapped and shortened text fits its width, and wrapping loses no letter', async () => {
    const {regularFont: font} = await createPdf(createTestPlatform());
    const style = {font, size: 9, maxWidth: 60};

    fc.assert(
      fc.property(
        fc.string({
          unit: fc.constantFrom(...'Wiß 日🍎'),
          maxLength: 80,
          size: 'max',
        }),
        text => {
          const lines = wrapText(text, style);
          expect(lines.join('').replaceAll(' ', '')).toBe(
            text.replaceAll(' ', ''),
          );
          [...lines, fitText(text, style)].forEach(line =>
            expect(measureText(line, style)).toBeLessThanOrEqual(60),
          );
        },
      ),
    );
  });
});

test('a file name cannot leave the cache directory', async () => {
  const {services, platform} = await createTestShop();
  const file = await services.documents.createTableCsv({
    document: createDocument([], '../a/Käse'),
  });

  expect(file.path).toBe(`${platform.files.cacheDirectory}/-a-Käse.csv`);
});
