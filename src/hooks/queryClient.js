import {QueryClient} from '@tanstack/react-query';

const REFRESH_INTERVAL_MS = 500;

/** Returns a client whose queries reload whenever `changes` reports a commit. */
export function createQueryClient(changes) {
  // The data is local: it never depends on the network and never goes stale by itself.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 60 * 1000,
      },
      mutations: {networkMode: 'always'},
    },
  });

  // An import or a first sync commits many times a second, so bursts are throttled.
  let isThrottled = false;
  let isRefreshPending = false;
  function refreshQueries() {
    isRefreshPending = isThrottled;
    if (isThrottled) {
      return;
    }
    isThrottled = true;
    queryClient.invalidateQueries();
    setTimeout(() => {
      isThrottled = false;
      if (isRefreshPending) {
        refreshQueries();
      }
    }, REFRESH_INTERVAL_MS);
  }

  changes.subscribe(refreshQueries);
  return queryClient;
}
