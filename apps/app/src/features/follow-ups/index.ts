export { ExpiringCalls } from './ExpiringCalls';
export { FollowUpCards } from './FollowUpCards';
export { FollowUpList } from './FollowUpList';
export { useFollowUps } from './useFollowUps';
