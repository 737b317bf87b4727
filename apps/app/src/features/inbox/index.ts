export { Notifications } from './Notifications';
export { useUnreadCount } from './useUnreadCount';
export { offerAlerts } from './alertPermission';
