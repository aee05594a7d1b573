import {useRecords} from 'hooks/useRecords';

/** Returns undefined for a null `categoryId` or a deleted category. */
export function useCategory(categoryId) {
  return useRecords('categories').find(({id}) => id === categoryId);
}
