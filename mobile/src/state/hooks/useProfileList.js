import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectExcludedUserIds } from '../excludedProfilesSlice';
import usePagedList from './usePagedList';

/** `usePagedList` for profiles or likes, without swiped, reported and blocked members. */
const useProfileList = (queryResult) => {
  const list = usePagedList(queryResult);
  const excludedUserIds = useSelector(selectExcludedUserIds);

  const items = useMemo(
    () => list.items.filter((item) => !excludedUserIds.has((item.profile ?? item).userId)),
    [list.items, excludedUserIds],
  );

  return { ...list, items, excludedCount: list.items.length - items.length };
};

export default useProfileList;
