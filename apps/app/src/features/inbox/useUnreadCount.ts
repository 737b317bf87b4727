import { useNearbyRequests } from './useNearbyRequests';
import { useNotificationsPage } from './useNotificationsPage';

export function useUnreadCount(): number {
  const [nearby] = useNearbyRequests();
  const { data } = useNotificationsPage(0);
  return (data?.unread ?? 0) + nearby.filter(({ read }) => !read).length;
}
