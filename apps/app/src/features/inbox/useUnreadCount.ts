import { useNearbyNews } from './useNearbyNews';
import { useNotificationsPage } from './useNotificationsPage';

export function useUnreadCount(): number {
  const [nearby] = useNearbyNews();
  const { data } = useNotificationsPage(0);
  return (data?.unread ?? 0) + nearby.filter(({ read }) => !read).length;
}
