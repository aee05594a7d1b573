import {
  DomainError,
  getPromoCodeId,
  hasActiveOwner,
  parseOrThrow,
  pinField,
} from '@tillwell/core';
import {isRecordInUse, listRecords} from 'database/repositories/records';
import {findRowById} from 'database/rows';
import {z} from 'zod';
import {hashPin} from './pins';

const pinSchema = z.object({pin: pinField});

const MUTATION_TYPE_BY_TABLE = {
  categories: 'category',
  customers: 'customer',
  discounts: 'discount',
  locations: 'location',
  products: 'product',
  promoCodes: 'promoCode',
  suppliers: 'supplier',
  users: 'user',
};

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

/** Rules that a new version of a record must pass, by table. */
const RECORD_GUARDS = {
  async users({transaction}, user) {
    const otherUsers = (await listRecords(transaction, 'users')).filter(
      ({id}) => id !== user.id,
    );
    if (!hasActiveOwner([...otherUsers, {deletedAt: null, ...user}])) {
      throw new DomainError('lastOwner', `User ${user.id} is the last owner`, {
        field: 'role',
      });
    }
  },
  locations({device}, location) {
    if (
      location.id === device.locationId &&
      (location.archived || location.deletedAt)
    ) {
      throw new DomainError(
        'currentLocation',
        `Location ${location.id} is this device's location`,
      );
    }
  },
  async promoCodes({transaction}, promoCode, previous) {
    if (previous && previous.code !== promoCode.code) {
      throw new DomainError(
        'codeLocked',
        `Code ${previous.code} cannot be edited`,
        {field: 'code'},
      );
    }
    if (
      !previous &&
      (await findRowById(transaction, 'promoCodes', promoCode.id))
    ) {
      throw new DomainError(
        'duplicateCode',
        `Code ${promoCode.code} exists already`,
        {field: 'code'},
      );
    }
  },
};

function omitPinHash({pinHash, ...record}) {
  return record;
}

/** List, save, remove and restore for the plain mutable records. */
export function createRecordsService({database, platform, runAction}) {
  /** `getChanges(action)` returns the fields to write; a missing `id` creates a record. */
  function writeRecord({actorId, table, id}, getChanges) {
    const type =
      table === 'customers' && !id
        ? 'newCustomer'
        : MUTATION_TYPE_BY_TABLE[table];
    return runAction({type, actorId}, async action => {
      const previous = id
        ? await requireRow(action.transaction, table, id)
        : null;
      const record = action.createVersion(previous, await getChanges(action));
      await RECORD_GUARDS[table]?.(action, record, previous);
      await action.saveMutation({[table]: [record]});
      return omitPinHash(
        await findRowById(action.transaction, table, record.id),
      );
    });
  }

  function getDerivedValues({table, id, values}) {
    if (table === 'users' && (values.pin || !id)) {
      const {pin} = parseOrThrow(pinSchema, values);
      return {pinHash: hashPin(pin, platform.random)};
    }
    return table === 'promoCodes' && !id
      ? {id: getPromoCodeId(values.code)}
      : {};
  }

  return {
    async listRecords({table, ...filter}) {
      return (await listRecords(database, table, filter)).map(omitPinHash);
    },

    async getRecord({table, id}) {
      return omitPinHash(await requireRow(database, table, id));
    },

    isRecordInUse: ({table, id}) => isRecordInUse(database, table, id),

    saveRecord: request =>
      writeRecord(request, () => ({
        ...request.values,
        ...getDerivedValues(request),
      })),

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
