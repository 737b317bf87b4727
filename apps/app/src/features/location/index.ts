export type { ChosenLocation } from './choice';
export { LocationField } from './LocationField';
export { useDevicePosition } from './useDevicePosition';
export { useLastView, useStartingFocus } from './useLastView';
