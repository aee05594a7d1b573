import {DomainError, getCurrencyExponent, TABLE_SCHEMAS} from '@tillwell/core';
import {getDevice, getStore} from 'database/repositories/device';
import {countRows, forEachRowPage} from 'database/repositories/transfer';
import {BYTE_ORDER_MARK, CSV_MIME_TYPE, formatCsvRows} from '../documents/csv';
import {IMPORT_KINDS} from '../importing/headerNames';
import {prepareOutgoingFile, sendFile} from '../outgoingFiles';
import {getImportableColumns} from './importableColumns';
import {getSchemaColumns} from './schemaColumns';

/** Photos and parked carts do not fit in cells; the JSON export holds them. */
export const CSV_TABLES = Object.keys(TABLE_SCHEMAS).filter(
  table => table !== 'productPhotos' && table !== 'parkedSales',
);

const NON_TEMPLATE_FIELDS = ['id', 'archived'];

export function createExportingService({database, platform, authorize}) {
  async function startCsvFile(baseName, columns) {
    const file = await prepareOutgoingFile(platform.files, {
      name: `tillwell-${baseName}.csv`,
      mimeType: CSV_MIME_TYPE,
    });
    await platform.files.writeFile(
      file.path,
      BYTE_ORDER_MARK + formatCsvRows([columns.map(({header}) => header)]),
    );
    return file;
  }

  async function writeTable(table, onProgress) {
    const exponent = getCurrencyExponent((await getStore(database)).currency);
    const {locationId} = await getDevice(database);
    const columns = IMPORT_KINDS.includes(table)
      ? getImportableColumns(table, exponent)
      : getSchemaColumns(table, exponent);
    const file = await startCsvFile(table, columns);
    const {[table]: rowCount} = await countRows(database, [table]);
    let writtenCount = 0;
    await forEachRowPage(database, {table, locationId}, async rows => {
      await platform.files.appendFile(
        file.path,
        formatCsvRows(
          rows.map(row => columns.map(({getCell}) => getCell(row))),
        ),
      );
      writtenCount += rows.length;
      onProgress?.(writtenCount / Math.max(1, rowCount));
    });
    return file;
  }

  /* Each resolves with false when the user cancels. `destination` is 'save' or 'share'. */
  return {
    async exportTable({actorId, table, destination, onProgress}) {
      await authorize(actorId, 'transferData');
      if (!CSV_TABLES.includes(table)) {
        throw new DomainError('notFound', `Table ${table} has no CSV export`);
      }
      return sendFile(
        platform,
        await writeTable(table, onProgress),
        destination,
      );
    },

    async saveTemplate({actorId, kind}) {
      await authorize(actorId, 'transferData');
      const columns = getImportableColumns(kind).filter(
        ({field}) => !NON_TEMPLATE_FIELDS.includes(field),
      );
      return sendFile(
        platform,
        await startCsvFile(`${kind}-template`, columns),
        'save',
      );
    },
  };
}
