import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectUserId} from 'store/session/slice';
import {useServices} from './useServices';

const PAGE_SIZE = 60;

/* Each hook calls `services[service][method]({actorId, ...params})` as the signed-in user. */

function getQueryOptions(services, service, method, request) {
  return {
    queryKey: [service, method, request],
    queryFn: () => services[service][method](request),
  };
}

function getPagedQueryOptions(services, service, method, request) {
  return {
    queryKey: [service, method, 'pages', request],
    queryFn: ({pageParam}) =>
      services[service][method]({
        ...request,
        offset: pageParam,
        limit: PAGE_SIZE,
      }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
  };
}

export function useServiceQuery(service, method, params, options) {
  const request = {actorId: useSelector(selectUserId), ...params};
  return useQuery({
    ...getQueryOptions(useServices(), service, method, request),
    ...options,
  });
}

/** For a method that takes `offset` and `limit` and returns an array. */
export function usePagedServiceQuery(service, method, params, options) {
  const request = {actorId: useSelector(selectUserId), ...params};
  const {data, error, isPending, hasNextPage, fetchNextPage, refetch} =
    useInfiniteQuery({
      ...getPagedQueryOptions(useServices(), service, method, request),
      placeholderData: keepPreviousData,
      ...options,
    });
  const items = useMemo(() => data?.pages.flat(), [data]);
  return useMemo(
    () => ({
      data: items,
      error,
      isPending,
      refetch,
      // A fetch in progress is left to finish.
      loadMore: () => hasNextPage && fetchNextPage({cancelRefetch: false}),
    }),
    [items, error, isPending, refetch, hasNextPage, fetchNextPage],
  );
}

/** Loads a query before its screen mounts, so that screen renders once. Neither function rejects. */
export function useServicePrefetch() {
  const services = useServices();
  const queryClient = useQueryClient();
  const actorId = useSelector(selectUserId);
  return {
    prefetchQuery: (service, method, params) =>
      queryClient.prefetchQuery(
        getQueryOptions(services, service, method, {actorId, ...params}),
      ),
    prefetchPagedQuery: (service, method, params) =>
      queryClient.prefetchInfiniteQuery(
        getPagedQueryOptions(services, service, method, {actorId, ...params}),
      ),
  };
}

/** Returns an async write that holds no state. On success the screens reload at once, even inside a throttled burst of changes. */
export function useServiceWrite(service, method) {
  const services = useServices();
  const queryClient = useQueryClient();
  const actorId = useSelector(selectUserId);
  return async params => {
    const result = await services[service][method]({actorId, ...params});
    queryClient.invalidateQueries(undefined, {cancelRefetch: false});
    return result;
  };
}

/** A write whose pending and error states render the component. */
export function useServiceMutation(service, method, options) {
  return useMutation({
    mutationFn: useServiceWrite(service, method),
    ...options,
  });
}
