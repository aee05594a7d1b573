import {createLocalizer} from 'localization/createLocalizer';
import {CSV_MIME_TYPE} from './csv';
import {PDF_MIME_TYPE} from './pdf';
import {renderTableCsv} from './tableCsv';
import {renderTablePdf} from './tablePdf';

const MAX_BASE_NAME_LENGTH = 60;

/** A name may hold users' text, which must not act as a path. */
function sanitizeFileName(name) {
  const extensionIndex = name.lastIndexOf('.');
  const baseName = name
    .slice(0, extensionIndex)
    .replace(/[^\w\u00c0-\u024f-]+/g, '-');
  return baseName.slice(0, MAX_BASE_NAME_LENGTH) + name.slice(extensionIndex);
}

/**
 * Turns table documents into files. A document is `{title, subtitle, fileName, sections}`
 * (`fileName` without an extension), and a section `{title, columns, rows, totals}`.
 * The PDF also shows a report's `note`, `figures` and `chart`, and a row with `isTotal` in bold.
 */
export function createDocumentsService({platform}, services) {
  async function getRenderContext() {
    const {store, language} = await services.shop.getShop();
    return {
      platform,
      store,
      localizer: createLocalizer({language, currency: store.currency}),
    };
  }

  /** `name` has an extension, and `content` is a string or bytes. */
  async function saveCacheFile({name, mimeType, content}) {
    const safeName = sanitizeFileName(name);
    const path = `${platform.files.cacheDirectory}/${safeName}`;
    await platform.files.writeFile(path, content);
    return {path, name: safeName, mimeType};
  }

  return {
    getRenderContext,
    saveCacheFile,

    createTablePdf: async ({document: tableDocument}) =>
      saveCacheFile({
        name: `${tableDocument.fileName}.pdf`,
        mimeType: PDF_MIME_TYPE,
        content: await renderTablePdf(tableDocument, await getRenderContext()),
      }),

    createTableCsv: async ({document: tableDocument}) =>
      saveCacheFile({
        name: `${tableDocument.fileName}.csv`,
        mimeType: CSV_MIME_TYPE,
        content: await renderTableCsv(
          tableDocument,
          (
            await getRenderContext()
          ).localizer,
        ),
      }),
  };
}
