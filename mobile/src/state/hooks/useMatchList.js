import { useSelector } from 'react-redux';

import { useListMatchesInfiniteQuery } from '../../api/conversationsApi';
import { selectMatches } from '../conversations/matchesCache';
import usePagedList from './usePagedList';

/** The matches by last activity. `totalUnreadCount` and `upcomingCalls` are set once loaded. */
const useMatchList = () => {
  const list = usePagedList(useListMatchesInfiniteQuery());
  return { ...list, items: useSelector(selectMatches) };
};

export default useMatchList;
