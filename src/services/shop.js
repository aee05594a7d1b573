import {
  DomainError,
  getCurrencyExponent,
  isActiveRecord,
  parseOrThrow,
  setupSchema,
} from '@tillwell/core';
import {
  getDevice,
  getStore,
  hasMoneyRows,
  updateDevice,
} from 'database/repositories/device';
import {hasPricedRecords} from 'database/repositories/products';
import {findRowById} from 'database/rows';
import {createAction} from './actions';
import {hashPin} from './pins';
import {pickEditableValues} from './recordEdits';

async function assertCurrencyCanChange({transaction, store}, currency) {
  if (await hasMoneyRows(transaction)) {
    throw new DomainError(
      'currencyLocked',
      'currency cannot change once an order or gift card exists',
      {field: 'currency'},
    );
  }
  // Prices are stored in minor units, so 10.00 USD would become 1,000 JPY.
  if (
    getCurrencyExponent(currency) !== getCurrencyExponent(store.currency) &&
    (await hasPricedRecords(transaction))
  ) {
    throw new DomainError(
      'currencyDecimalsDiffer',
      `currency ${currency} has another exponent than the stored prices in ${store.currency}`,
      {field: 'currency'},
    );
  }
}

export function createShopService(context) {
  const {database, platform, preferences, runAction} = context;

  return {
    /** `store` and `location` are null before the first run, and `user` unless `actorId` is active. */
    async getShop({actorId} = {}) {
      const device = await getDevice(database.cached);
      const user = await findRowById(database.cached, 'users', actorId);
      return {
        device,
        user: isActiveRecord(user)
          ? {id: user.id, name: user.name, role: user.role}
          : null,
        store: await getStore(database.cached),
        location: await findRowById(
          database.cached,
          'locations',
          device.locationId,
        ),
        language: await preferences.getPreference(
          'language',
          platform.locale.getLanguage(),
        ),
      };
    },

    /** Creates the store, its first location and its owner; returns the owner's id. */
    async setUpShop(values) {
      const {ownerName, locationName, pin, ...storeValues} = parseOrThrow(
        setupSchema,
        values,
      );
      const pinHash = hashPin(pin, platform.random);
      const ownerId = context.createId();
      await database.write(async transaction => {
        const action = await createAction(context, transaction, {
          type: 'setup',
          actorId: ownerId,
        });
        if (action.store) {
          throw new DomainError(
            'alreadySetUp',
            'This device already holds a store',
          );
        }
        const location = action.createVersion(null, {name: locationName});
        await action.saveMutation({
          stores: [action.createVersion(null, storeValues)],
          locations: [location],
          users: [
            action.createVersion(
              {id: ownerId},
              {name: ownerName, role: 'owner', pinHash},
            ),
          ],
        });
        await updateDevice(transaction, {locationId: location.id});
      });
      return ownerId;
    },

    updateStore: ({actorId, values}) =>
      runAction({type: 'store', actorId}, async action => {
        const store = action.createVersion(
          action.store,
          pickEditableValues('stores', values),
        );
        if (store.currency !== action.store.currency) {
          await assertCurrencyCanChange(action, store.currency);
        }
        await action.saveMutation({stores: [store]});
      }),

    chooseLocation: ({actorId, locationId}) =>
      runAction({type: 'location', actorId}, async ({transaction, shiftId}) => {
        if (
          !isActiveRecord(
            await findRowById(transaction, 'locations', locationId),
          )
        ) {
          throw new DomainError(
            'notFound',
            `No active location has id ${locationId}`,
          );
        }
        if (shiftId) {
          throw new DomainError(
            'shiftStillOpen',
            `Shift ${shiftId} must be closed before the location changes`,
          );
        }
        await updateDevice(transaction, {locationId});
      }),
  };
}
