import { useCallback, useMemo } from 'react';

import { flattenPages } from '../../api/baseApi';

/** Adapts the result of an infinite query to a list screen, with the first page's other fields. */
const usePagedList = (queryResult) => {
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, refetch } = queryResult;
  const { fetchNextPage: requestNextPage } = queryResult;

  const items = useMemo(() => flattenPages(data), [data]);

  const fetchNextPage = useCallback(() => {
    if (hasNextPage && !isFetching) requestNextPage();
  }, [hasNextPage, isFetching, requestNextPage]);

  // A list repeats `onEndReached` when its footer changes height, so a failed page would loop.
  const handleEndReached = () => {
    if (!error) fetchNextPage();
  };

  return {
    ...data?.pages[0],
    items,
    error: isFetching ? undefined : error,
    isLoading: !data && (isFetching || !error),
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    handleEndReached,
    refetch,
  };
};

export default usePagedList;
