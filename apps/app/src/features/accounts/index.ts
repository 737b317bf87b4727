export { DemoRoles } from './DemoRoles';
export { PendingNotice } from './PendingNotice';
export { useSignOut } from './useSignOut';
