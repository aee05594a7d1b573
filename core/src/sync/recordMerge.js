import {indexById} from '../collections.js';
import {hasActiveOwner, hasPermission} from '../permissions.js';
import {isNewerVersion} from '../records/versions.js';
import {RECORD_TABLES} from '../schemas/mutations.js';

/** An edit still follows the stored version when the host's own clock is behind that. */
function clampVersion(record, stored, now) {
  const latestTime = Math.max(now, (stored?.updatedAt ?? 0) + 1);
  return record.updatedAt > latestTime
    ? {...record, updatedAt: latestTime}
    : record;
}

function changesCurrency(store, storesById) {
  // A first upload may deliver the store's current version after its orders.
  const stored = storesById.get(store.id);
  return stored !== undefined && stored.currency !== store.currency;
}

function removesLastOwner(user, usersById) {
  const users = [...usersById.values()];
  return (
    hasActiveOwner(users) &&
    !hasActiveOwner([user, ...users.filter(({id}) => id !== user.id)])
  );
}

/** Tracks the current version of each record while a batch is decided. */
export function createRecordMerge({
  storedRecords,
  hasMoneyRows,
  role,
  isRecovery,
  now,
}) {
  const currentByTable = Object.fromEntries(
    RECORD_TABLES.map(table => [table, indexById(storedRecords[table] ?? [])]),
  );

  /** A recovery fills gaps only, and gives a manager no way to add a login. */
  function chooseRecoveredVersion(table, record, stored) {
    if (stored) {
      return null;
    }
    return table === 'users' && !hasPermission(role, 'manageUsers')
      ? {...record, archived: true, updatedAt: record.updatedAt + 1}
      : record;
  }

  function chooseVersion(table, record) {
    const stored = currentByTable[table].get(record.id);
    const candidate = clampVersion(record, stored, now);
    if (isRecovery) {
      return chooseRecoveredVersion(table, candidate, stored);
    }
    return isNewerVersion(candidate, stored) ? candidate : null;
  }

  /** Returns the code of the rule that `version` would break, or null. */
  function findConflict(table, version) {
    if (table === 'users' && removesLastOwner(version, currentByTable.users)) {
      return 'lastOwner';
    }
    const isCurrencyLocked =
      table === 'stores' &&
      hasMoneyRows &&
      changesCurrency(version, currentByTable.stores);
    return isCurrencyLocked ? 'currencyLocked' : null;
  }

  return {
    getCurrent: (table, id) => currentByTable[table].get(id),

    /** Returns the `winners` among `records`, and the `conflict` code of a refused one, or null. */
    mergeRecords(table, records) {
      const winners = [];
      let conflict = null;
      for (const record of records) {
        const version = chooseVersion(table, record);
        const code = version && findConflict(table, version);
        if (code) {
          conflict = code;
        } else if (version) {
          currentByTable[table].set(version.id, version);
          winners.push(version);
        }
      }
      return {winners, conflict};
    },
  };
}
