import {getLocalDate, hasPermission} from '@tillwell/core';
import {createContext, useContext} from 'react';
import {usePlatform} from './useServices';

export const ShopContext = createContext(null);

/** Returns `{store, location, device, language, user}`; `user` is null while locked. */
export function useShop() {
  return useContext(ShopContext);
}

export function usePermission(permission) {
  const {user} = useShop();
  return Boolean(user) && hasPermission(user.role, permission);
}

/** Returns the device's local date as `YYYY-MM-DD`. */
export function useToday() {
  const {clock} = usePlatform();
  const createdAt = clock.getTime();
  return getLocalDate({createdAt, utcOffset: clock.getUtcOffset(createdAt)});
}
