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

export function useServiceQuery(service, method, params, options) {
  const services = useServices();
  const request = {actorId: useSelector(selectUserId), ...params};
  return useQuery({
    queryKey: [service, method, request],
    queryFn: () => services[service][method](request),
    ...options,
  });
}

/** For a method that takes `offset` and `limit` and returns an array. */
export function usePagedServiceQuery(service, method, params, options) {
  const services = useServices();
  const request = {actorId: useSelector(selectUserId), ...params};
  const {
    data,
    error,
    isPending,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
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
    placeholderData: keepPreviousData,
    ...options,
  });
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    error,
    isPending,
    refetch,
    loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
  };
}

/** On success the screens reload at once, even inside a throttled burst of changes. */
export function useServiceMutation(service, method, options) {
  const services = useServices();
  const queryClient = useQueryClient();
  const actorId = useSelector(selectUserId);
  return useMutation({
    async mutationFn(params) {
      const result = await services[service][method]({actorId, ...params});
      queryClient.invalidateQueries(undefined, {cancelRefetch: false});
      return result;
    },
    ...options,
  });
}
