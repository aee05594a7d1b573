import {useServiceQuery} from './useService';

const NO_RECORDS = [];

/** Returns all active records of a small table, such as categories or locations. */
export function useRecords(table) {
  return useServiceQuery('records', 'listRecords', {table}).data ?? NO_RECORDS;
}
