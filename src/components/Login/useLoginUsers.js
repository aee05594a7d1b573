import {getRemainingLockMs} from '@tillwell/core';
import {useServiceQuery} from 'hooks/useService';
import {usePlatform} from 'hooks/useServices';
import {useEffect, useReducer, useState} from 'react';

const COUNTDOWN_INTERVAL_MS = 500;

/**
 * Returns the `query` of the active users, each with a running `lockSeconds`.
 * `recordLock` adds a lock that was just refused, by this device or by a server.
 */
export function useLoginUsers() {
  const {clock} = usePlatform();
  // Lockout counters announce no change, so they are read anew on each mount.
  const {data, error, refetch} = useServiceQuery(
    'auth',
    'listLoginUsers',
    {},
    {gcTime: 0},
  );
  const [lockTimesByUserId, setLockTimes] = useState({});
  const [, forceRender] = useReducer(count => count + 1, 0);

  const users = data?.map(user => {
    const lockedUntil = lockTimesByUserId[user.id] ?? user.lockedUntil;
    const remainingMs = getRemainingLockMs({lockedUntil}, clock.getTime());
    return {...user, lockSeconds: Math.ceil(remainingMs / 1000)};
  });
  const hasLockedUser = Boolean(users?.some(user => user.lockSeconds > 0));

  useEffect(() => {
    if (hasLockedUser) {
      const interval = setInterval(forceRender, COUNTDOWN_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [hasLockedUser]);

  return {
    query: {data: users, error, refetch},
    recordLock: (userId, lockedUntil) =>
      setLockTimes(lockTimes => ({...lockTimes, [userId]: lockedUntil})),
  };
}
