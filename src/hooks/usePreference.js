import {useQuery} from '@tanstack/react-query';
import {useServices} from './useServices';

/** Returns a device setting and its async setter, like useState. */
export function usePreference(key, defaultValue = null) {
  const {preferences} = useServices();
  const {data} = useQuery({
    queryKey: ['preferences', key],
    queryFn: () => preferences.getPreference(key),
  });
  return [data ?? defaultValue, value => preferences.setPreference(key, value)];
}
