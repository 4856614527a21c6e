import useLikes from './useLikes';
import useMatchList from './useMatchList';

const useTabBadges = () => ({
  likeCount: useLikes().totalCount,
  unreadCount: useMatchList().totalUnreadCount ?? 0,
});

export default useTabBadges;
