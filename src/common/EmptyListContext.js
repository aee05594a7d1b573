import {createContext} from 'react';

/** A function that a list calls with whether it shows its empty state. */
export const EmptyListContext = createContext(() => {});
