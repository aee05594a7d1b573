import {
  bulkMutationSchema,
  DomainError,
  idField,
  nameField,
  optionalIdField,
  TABLE_COLUMNS,
  timestampField,
  utcOffsetField,
} from '@tillwell/core';
import {z} from 'zod';

/*
 * A backup is one JSON document, laid out so that it can be read line by line:
 *
 *   {"format":"tillwell-backup","version":1,"header":{...},"mutations":[
 *   {...}
 *   ,{...}
 *   ],"summary":{...},
 *   "checksum":123}
 *
 * A row is an array of values in the order of the header's `columns`.
 */

export const FORMAT_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';
export const FILE_SIGNATURE = '{"format":"tillwell-backup","version":';
export const SUMMARY_PREFIX = '],"summary":';
export const SUMMARY_TABLES = ['products', 'customers', 'orders'];

const CHECKSUM_BASE = 65_599;
const CHECKSUM_MODULUS = 2 ** 31 - 1;

const headerSchema = z.object({
  createdAt: timestampField,
  utcOffset: utcOffsetField,
  storeId: idField,
  storeName: nameField,
  columns: z.record(z.string(), z.array(z.string())),
});

const summarySchema = z.object({
  counts: z.record(z.enum(SUMMARY_TABLES), z.int().min(0)),
  locationId: optionalIdField,
  hostState: z.looseObject({}),
});

/** A polynomial hash over UTF-16 code units. It detects damage, not forgery. */
export function updateChecksum(checksum, line) {
  let hash = checksum;
  for (let index = 0; index < line.length; index++) {
    hash = (hash * CHECKSUM_BASE + line.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return hash;
}

export function formatHeaderLine(header) {
  const json = JSON.stringify({...header, columns: TABLE_COLUMNS});
  return `${FILE_SIGNATURE}${FORMAT_VERSION},"header":${json},"mutations":[`;
}

export function formatMutationLine(mutation, isFirst) {
  const {id, type, userId, deviceId, createdAt} = mutation;
  const rows = {};
  for (const [table, tableRows] of Object.entries(mutation.rows)) {
    const columns = TABLE_COLUMNS[table];
    rows[table] = tableRows.map(row => columns.map(column => row[column]));
  }
  const json = JSON.stringify({id, type, userId, deviceId, createdAt, rows});
  return isFirst ? json : `,${json}`;
}

export function formatSummaryLine(summary) {
  return `${SUMMARY_PREFIX}${JSON.stringify(summary)},`;
}

export function formatChecksumLine(checksum) {
  return `"checksum":${checksum}}`;
}

export function createDamagedError(cause) {
  return new DomainError('backupDamaged', `The backup is damaged: ${cause}`);
}

/** Runs `parse`, which throws for any text that is not what it expects. */
function parseLine(lineName, parse) {
  try {
    return parse();
  } catch (error) {
    throw createDamagedError(`invalid ${lineName} line: ${error.message}`);
  }
}

export function parseHeaderLine(line) {
  return parseLine('header', () =>
    headerSchema.parse(JSON.parse(`${line}]}`).header),
  );
}

function decodeRows(valueLists, columns) {
  return valueLists.map(values => {
    const row = {};
    columns.forEach((column, index) => {
      row[column] = values[index];
    });
    return row;
  });
}

export function parseMutationLine(line, {columns}) {
  return parseLine('mutation', () => {
    const mutation = JSON.parse(line.startsWith(',') ? line.slice(1) : line);
    for (const [table, valueLists] of Object.entries(mutation.rows)) {
      mutation.rows[table] = decodeRows(valueLists, columns[table]);
    }
    return bulkMutationSchema.parse(mutation);
  });
}

export function parseSummaryLine(line) {
  return parseLine('summary', () =>
    summarySchema.parse(JSON.parse(line.slice(SUMMARY_PREFIX.length, -1))),
  );
}
