import {DomainError, parseOrThrow, RECORD_SCHEMAS} from '@tillwell/core';
import {isRecordInUse, listRecords} from 'database/repositories/records';
import {findRowById} from 'database/rows';
import {pickEditableValues, requireEditableRecord} from './recordEdits';
import {getTableDefinition} from './recordTables';

/** Returns the row, archived and deleted ones included, or throws. */
export async function requireRow(executor, table, id) {
  const row = await findRowById(executor, table, id);
  if (!row) {
    throw new DomainError(
      'notFound',
      `Table ${table} has no row with id ${id}`,
    );
  }
  return row;
}

function omitPinHash({pinHash, ...record}) {
  return record;
}

/** List, save, remove and restore for the plain mutable records. */
export function createRecordsService({
  database,
  platform,
  runAction,
  authorize,
}) {
  async function authorizeRead(actorId, table) {
    const {readPermission} = getTableDefinition(table);
    if (readPermission !== null) {
      await authorize(actorId, readPermission);
    }
  }

  /** `getChanges(action)` returns the fields to write; a missing `id` creates a record. */
  async function writeRecord({actorId, table, id}, getChanges) {
    const {
      mutationType,
      creationType = mutationType,
      assertVersion,
    } = getTableDefinition(table);
    return runAction(
      {type: id ? mutationType : creationType, actorId},
      async action => {
        const previous = id
          ? await requireEditableRecord(action.transaction, table, id)
          : null;
        const record = parseOrThrow(
          RECORD_SCHEMAS[table],
          action.createVersion(previous, await getChanges(action)),
        );
        await assertVersion?.(action, record, previous);
        await action.saveMutation({[table]: [record]});
        return omitPinHash(record);
      },
    );
  }

  return {
    async listRecords({actorId, table, ...filter}) {
      await authorizeRead(actorId, table);
      return (await listRecords(database, table, filter)).map(omitPinHash);
    },

    async getRecord({actorId, table, id}) {
      await authorizeRead(actorId, table);
      return omitPinHash(await requireRow(database, table, id));
    },

    /** Writes `values` over the record `id`, or creates one. Returns the record. */
    async saveRecord({values, ...request}) {
      const {table, id} = request;
      const {deriveValues, hasOwnSave} = getTableDefinition(table);
      if (hasOwnSave) {
        throw new Error(`Table "${table}" is saved through its own service`);
      }
      return writeRecord(request, async ({transaction}) => ({
        ...pickEditableValues(table, values),
        ...(await deriveValues?.({
          values,
          isNew: !id,
          transaction,
          random: platform.random,
        })),
      }));
    },

    /** Returns 'archive' or 'delete', whichever removeRecord would do, or throws its refusal. */
    async previewRemoval({actorId, table, id}) {
      const {mutationType, assertVersion} = getTableDefinition(table);
      return runAction({type: mutationType, actorId}, async action => {
        const record = await requireEditableRecord(
          action.transaction,
          table,
          id,
        );
        await assertVersion?.(action, {...record, archived: true}, record);
        return (await isRecordInUse(action.transaction, table, id))
          ? 'archive'
          : 'delete';
      });
    },

    /** Archives a record that is in use and deletes any other. */
    removeRecord: request =>
      writeRecord(request, async ({transaction, createdAt}) =>
        (await isRecordInUse(transaction, request.table, request.id))
          ? {archived: true}
          : {deletedAt: createdAt},
      ),

    restoreRecord: request => writeRecord(request, () => ({archived: false})),
  };
}
