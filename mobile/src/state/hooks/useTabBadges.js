import useLikes from './useLikes';
import useMatches from './useMatches';

const useTabBadges = () => ({
  likeCount: useLikes().totalCount,
  unreadCount: useMatches().totalUnreadCount ?? 0,
});

export default useTabBadges;
