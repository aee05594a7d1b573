import {
  DomainError,
  getPromoCodeId,
  hasActiveOwner,
  isActiveRecord,
  parseOrThrow,
  pinField,
} from '@tillwell/core';
import {getNextCategorySortOrder} from 'database/repositories/categories';
import {listRecords} from 'database/repositories/records';
import {findRowById} from 'database/rows';
import {z} from 'zod';
import {hashPin} from './pins';

const pinSchema = z.object({pin: pinField});

async function assertOwnerRemains({transaction}, user) {
  const otherUsers = (await listRecords(transaction, 'users')).filter(
    ({id}) => id !== user.id,
  );
  if (!hasActiveOwner([...otherUsers, user])) {
    throw new DomainError('lastOwner', `User ${user.id} is the last owner`, {
      field: 'role',
    });
  }
}

function assertDeviceLocationRemains({device}, location) {
  if (location.id === device.locationId && !isActiveRecord(location)) {
    throw new DomainError(
      'currentLocation',
      `Location ${location.id} is this device's location`,
    );
  }
}

async function assertPromoCodeIsUnique({transaction}, promoCode, previous) {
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
}

/** An existing user keeps the PIN unless `values.pin` is given. */
function derivePinHash({values, isNew, random}) {
  return isNew || values.pin
    ? {pinHash: hashPin(parseOrThrow(pinSchema, values).pin, random)}
    : {};
}

async function deriveSortOrder({values, isNew, transaction}) {
  return isNew && values.sortOrder === undefined
    ? {sortOrder: await getNextCategorySortOrder(transaction)}
    : {};
}

function derivePromoCodeId({values, isNew}) {
  return isNew ? {id: getPromoCodeId(values.code ?? '')} : {};
}

/**
 * The tables that the records service serves. `deriveValues` adds computed
 * fields to a save, and `assertVersion(action, record, previous)` may refuse it.
 */
const RECORD_TABLE_DEFINITIONS = {
  categories: {
    mutationType: 'category',
    readPermission: 'sell',
    deriveValues: deriveSortOrder,
  },
  customers: {
    mutationType: 'customer',
    creationType: 'newCustomer',
    readPermission: 'sell',
  },
  discounts: {mutationType: 'discount', readPermission: 'sell'},
  locations: {
    mutationType: 'location',
    // A device that joins a shop chooses its location before anyone signs in.
    readPermission: null,
    assertVersion: assertDeviceLocationRemains,
  },
  // Products are saved through the products service, which checks their codes.
  products: {
    mutationType: 'product',
    readPermission: 'viewCosts',
    hasOwnSave: true,
  },
  promoCodes: {
    mutationType: 'promoCode',
    readPermission: 'managePromotions',
    deriveValues: derivePromoCodeId,
    assertVersion: assertPromoCodeIsUnique,
  },
  suppliers: {mutationType: 'supplier', readPermission: 'manageStock'},
  users: {
    mutationType: 'user',
    readPermission: 'sell',
    deriveValues: derivePinHash,
    assertVersion: assertOwnerRemains,
  },
};

/** Throws for any other `table`, so that no unchecked name reaches SQL. */
export function getTableDefinition(table) {
  if (!Object.keys(RECORD_TABLE_DEFINITIONS).includes(table)) {
    throw new Error(`The records service does not serve table "${table}"`);
  }
  return RECORD_TABLE_DEFINITIONS[table];
}
