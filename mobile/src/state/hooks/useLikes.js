import { useListLikesInfiniteQuery } from '../../api/discoveryApi';
import useProfileList from './useProfileList';

/** The incoming likes, with a `totalCount` that leaves out the ones already answered. */
const useLikes = () => {
  const likes = useProfileList(useListLikesInfiniteQuery());
  return { ...likes, totalCount: Math.max(0, (likes.totalCount ?? 0) - likes.excludedCount) };
};

export default useLikes;
