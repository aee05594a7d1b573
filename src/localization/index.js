import {createContext, useContext} from 'react';

export const LocalizationContext = createContext(null);

/** Returns the result of createLocalizer for the interface language. */
export function useLocalization() {
  return useContext(LocalizationContext);
}
