export { ScreenViews } from './ScreenViews';
export { useTrack } from './useTrack';
