export { DemoRoles } from './DemoRoles';
export { PendingNotice } from './PendingNotice';
export { SignInButtons } from './SignInButtons';
export { useSignOut } from './useSignOut';
