import {
  DomainError,
  groupBy,
  normalizeSearchText,
  splitIntoChunks,
} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {findRowById} from 'database/rows';
import {matchColumns} from './matchColumns';
import {planImport} from './planImport';
import {assertFileSize, readTable} from './readTable';
import {loadReferences, saveWrites} from './writeImport';

/** A sale waits for at most one transaction of this many rows. */
const ROWS_PER_TRANSACTION = 1000;
const SAMPLE_ROW_COUNT = 20;

function sortByName(writes) {
  const groups = groupBy(writes, write => normalizeSearchText(write.name));
  return [...groups.keys()].sort().flatMap(name => groups.get(name));
}

/**
 * Products have several large indexes by name, of which a transaction writes few pages
 * in that order. Other imports keep the file's order, which an export then repeats.
 */
function splitIntoTransactions(kind, writes) {
  const shouldSort =
    kind === 'products' && writes.length > ROWS_PER_TRANSACTION;
  return splitIntoChunks(
    shouldSort ? sortByName(writes) : writes,
    ROWS_PER_TRANSACTION,
  );
}

export function createImportingService(context, services) {
  const {database, platform, authorize, runAction} = context;

  async function savePlan({actorId, table: {kind}, onProgress}, {writes}) {
    const references = await loadReferences(database, writes);
    let savedCount = 0;
    for (const chunk of splitIntoTransactions(kind, writes)) {
      try {
        await runAction({type: 'import', actorId}, action =>
          saveWrites(action, {kind, writes: chunk, references}),
        );
      } catch (error) {
        throw savedCount === 0
          ? error
          : new DomainError(
              'importInterrupted',
              `Import stopped after ${savedCount} rows: ${error.message}`,
              {savedCount},
            );
      }
      savedCount += chunk.length;
      onProgress?.(savedCount / writes.length);
    }
  }

  /** Returns the file's `table` and its matched `columns`, which the other methods take. */
  async function openFile({actorId, kind, file}) {
    await authorize(actorId, 'transferData');
    assertFileSize(await platform.files.getSize(file.path));
    const table = readTable(await platform.files.readBytes(file.path), kind);
    const {locationId} = await getDevice(database);
    const location = await findRowById(database, 'locations', locationId);
    return {table, columns: matchColumns(kind, table.headers, location.name)};
  }

  return {
    openFile,

    /** Like `openFile`, for a file that the user picks. Returns null when they cancel. */
    async chooseFile(request) {
      const file = await platform.documents.pickFile();
      return (
        file && {...(await openFile({...request, file})), fileName: file.name}
      );
    },

    /** Returns what `importRows` would, with `sampleRows`, and writes nothing. */
    async previewImport(request) {
      await authorize(request.actorId, 'transferData');
      const {summary, rows} = await planImport(database, request);
      return {...summary, sampleRows: rows.slice(0, SAMPLE_ROW_COUNT)};
    },

    /** Returns `{newCount, updatedCount, unchangedCount, errors}`. `onProgress` receives 0 to 1. */
    importRows: request =>
      // Another import or a restore in between would make the plan wrong.
      services.backup.runExclusively(async () => {
        await authorize(request.actorId, 'transferData');
        const plan = await planImport(database, request);
        await savePlan(request, plan);
        return plan.summary;
      }),
  };
}
