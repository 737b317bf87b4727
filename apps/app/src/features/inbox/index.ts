export { Notifications } from './Notifications';
export { useUnreadCount } from './useUnreadCount';
