import { useGetPicksInfiniteQuery } from '../../api/discoveryApi';
import useProfileList from './useProfileList';

/** Today's unused picks, with `totalCount` and `refreshesAt`. */
const usePicks = () => useProfileList(useGetPicksInfiniteQuery());

export default usePicks;
