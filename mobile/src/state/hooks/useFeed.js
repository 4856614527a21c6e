import { useEffect } from 'react';

import { useGetFeedInfiniteQuery } from '../../api/discoveryApi';
import useProfileList from './useProfileList';

const MIN_CARD_COUNT = 5;

/** The remaining feed cards. The next page loads before they run out. */
const useFeed = () => {
  const feed = useProfileList(useGetFeedInfiniteQuery());
  const { error, fetchNextPage, hasNextPage, isFetching, items } = feed;
  const needsNextPage = items.length < MIN_CARD_COUNT && hasNextPage && !error;

  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const isWaitingForCards = items.length === 0 && (isFetching || needsNextPage);
  return { ...feed, isLoading: feed.isLoading || isWaitingForCards };
};

export default useFeed;
