import {DomainError, hasPermission} from '@tillwell/core';
import {getClientState} from 'database/repositories/clientState';
import {replaceRejectionCopies} from 'database/repositories/rejections';
import {
  hasQueuedUserEdit,
  unblockMutations,
} from 'database/repositories/syncQueue';

export function createLogin(context, services, {connection, synchronizer}) {
  const {database, platform, changes} = context;

  /** Copies the host's list, so that a manager sees it even when its register is lost. */
  async function fetchRejections(userId) {
    const {rejections} = await connection.callAsUser(userId, 'listRejections');
    await database.write(transaction =>
      replaceRejectionCopies(transaction, rejections),
    );
  }

  async function logInAtHost(credentials) {
    const {token, user} = await connection.callAsDevice('logIn', {
      body: credentials,
    });
    await connection.tokens.saveSessionToken(user.id, token);
    await database.write(unblockMutations);
    // The new token may release history that waits for a manager.
    changes.emit({origin: 'device'});
    return user;
  }

  /** The host's clock may differ from this device's, so a lock is restated by its duration. */
  function createLockedError({message, details}) {
    return new DomainError('pinLocked', message, {
      lockedUntil: platform.clock.getTime() + details.remainingMs,
    });
  }

  async function logInLocallyFirst(credentials) {
    const user = await services.auth.verifyPin(credentials);
    // The sale at hand must not wait. Without a token, a later 403 asks for a new sign-in.
    logInAtHost(credentials).catch(() => {});
    return user;
  }

  return {
    /** Has the result and the errors of `auth.verifyPin`. A client asks its host when it can. */
    async logIn({userId, pin}) {
      const credentials = {userId, pin};
      if (!(await getClientState(database))) {
        return services.auth.verifyPin(credentials);
      }
      if (
        synchronizer.getStatus().connection === 'offline' ||
        (await hasQueuedUserEdit(database, userId))
      ) {
        return logInLocallyFirst(credentials);
      }
      try {
        return await logInAtHost(credentials);
      } catch (error) {
        if (error.code === 'wrongPin') {
          throw error;
        }
        if (error.code === 'pinLocked') {
          throw createLockedError(error);
        }
        return services.auth.verifyPin(credentials);
      }
    },

    /** Does nothing unless a manager of a client has a token. The last copy stays while offline. */
    async refreshRejections({actorId}) {
      const {role} = await context.authorize(actorId, 'sell');
      const sessionTokens = await connection.tokens.getSessionTokens();
      if (
        hasPermission(role, 'resolveReviews') &&
        sessionTokens[actorId] &&
        (await getClientState(database))
      ) {
        await fetchRejections(actorId);
      }
    },
  };
}
