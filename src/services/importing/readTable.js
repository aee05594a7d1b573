import {DomainError} from '@tillwell/core';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {matchColumns} from './matchColumns';

export const MAX_FILE_SIZE = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;
const MAX_COLUMN_COUNT = 1000;
const MAX_BROKEN_QUOTE_COUNT = 100;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const SAMPLE_BLOCK_SIZE = 16 * 1024;

/** iconv-lite's name for each accepted chardet match. Windows-1252 extends ISO-8859-1. */
const ENCODINGS = {
  ASCII: 'ascii',
  'UTF-8': 'utf8',
  'UTF-16LE': 'utf16le',
  'UTF-16BE': 'utf16be',
  'windows-1252': 'windows-1252',
  'ISO-8859-1': 'windows-1252',
};

/** chardet takes 10 s per megabyte without a JIT, so it gets the blocks around the first non-ASCII byte. */
function getEncodingSample(bytes) {
  const blockIndex = Math.floor(
    bytes.findIndex(byte => byte > 0x7f) / SAMPLE_BLOCK_SIZE,
  );
  const start = Math.max(0, blockIndex - 1) * SAMPLE_BLOCK_SIZE;
  return bytes.subarray(start, start + 3 * SAMPLE_BLOCK_SIZE);
}

function decodeText(bytes) {
  return iconv.decode(
    bytes,
    chardet
      .analyse(getEncodingSample(bytes))
      .map(match => ENCODINGS[match.name])
      .find(Boolean),
  );
}

function createNotCsvError(cause) {
  return new DomainError('importNotCsv', `The file is not CSV: ${cause}`);
}

export function assertFileSize(size) {
  if (size > MAX_FILE_SIZE) {
    throw new DomainError(
      'importFileTooLarge',
      `File size ${size} exceeds ${MAX_FILE_SIZE} bytes`,
    );
  }
}

function assertPlainText(textStart) {
  // eslint-disable-next-line no-control-regex
  const controlCharacters = textStart.slice(0, 200).match(/[\0-\x07]/g) ?? [];
  if (controlCharacters.length > 2) {
    throw createNotCsvError('it starts with binary data');
  }
  if (/^\s*(%PDF|<[?!a-z]|\{\s*["\\]|\[\s*[[{])/i.test(textStart)) {
    throw createNotCsvError('it is PDF, XML, HTML, RTF or JSON');
  }
}

/** Returns the row and delimiter with the most known headers, then the most cells of plain words, then the first. */
function findHeader(textStart, kind) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse(textStart, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
      skipEmptyLines: 'greedy',
    })
      .data.filter(cells => cells.length <= MAX_COLUMN_COUNT)
      .map((cells, rowIndex) => ({
        delimiter,
        cells,
        rowIndex,
        knownCount: Object.keys(matchColumns(kind, cells)).length,
        wordCount: cells.filter(cell => /^\D+$/.test(cell.trim())).length,
      })),
  );
  const [header = {}] = candidates.sort(
    (left, right) =>
      right.knownCount - left.knownCount ||
      right.wordCount - left.wordCount ||
      left.rowIndex - right.rowIndex,
  );
  return header;
}

function countLineEnds(text, start, end) {
  return text.slice(start, end).split('\n').length - 1;
}

/**
 * Returns the non-empty rows as `{lineNumber, cells}`. A broken quote would
 * swallow the following lines, so its row gets `cells: null` and parsing
 * resumes on the next line.
 */
function parseRows(text, delimiter) {
  const rows = [];
  const maxLength = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
  let position = 0;
  let lineNumber = 1;

  for (let attempt = 0; attempt <= MAX_BROKEN_QUOTE_COUNT; attempt++) {
    const start = position;
    let hasBrokenQuote = false;
    Papa.parse(text.slice(start), {
      delimiter,
      newline: '\n',
      step({data: cells, errors, meta}, parser) {
        hasBrokenQuote = errors.length > 0;
        if (hasBrokenQuote || cells.some(cell => cell.trim() !== '')) {
          rows.push({lineNumber, cells: hasBrokenQuote ? null : cells});
        }
        const end = hasBrokenQuote
          ? text.indexOf('\n', position) + 1 || text.length
          : start + meta.cursor;
        lineNumber += countLineEnds(text, position, end);
        position = end;
        if (hasBrokenQuote || rows.length > maxLength) {
          parser.abort();
        }
      },
    });
    if (!hasBrokenQuote) {
      return rows;
    }
  }
  throw createNotCsvError(`over ${MAX_BROKEN_QUOTE_COUNT} quotes are broken`);
}

/** Reads the bytes of a CSV file into `{kind, headers, rows}`, without the title and header rows. */
export function readTable(bytes, kind) {
  assertFileSize(bytes.length);
  const text = decodeText(bytes)
    .replace(/^\ufeff+/, '')
    .replace(/\r\n?/g, '\n');
  const textStart = text.slice(0, HEADER_SEARCH_LENGTH);
  assertPlainText(textStart);

  const {delimiter, cells: headers = []} = findHeader(textStart, kind);
  const allRows = delimiter ? parseRows(text, delimiter) : [];
  const isHeader = ({cells}) =>
    cells?.length === headers.length &&
    cells.every((cell, index) => cell === headers[index]);
  // Joined exports repeat their header.
  const rows = allRows
    .slice(allRows.findIndex(isHeader) + 1)
    .filter(row => !isHeader(row));

  if (rows.length === 0) {
    throw new DomainError('importEmpty', 'The file has no data rows');
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new DomainError(
      'importTooManyRows',
      `The file has more than ${MAX_ROW_COUNT} rows`,
    );
  }
  return {kind, headers: headers.map(header => header.trim()), rows};
}
