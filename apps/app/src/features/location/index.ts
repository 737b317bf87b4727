export type { ChosenLocation } from './choice';
export { LocationField } from './LocationField';
export { useDevicePosition } from './useDevicePosition';
export { MainViewContext, useLastRegion, useStartingFocus } from './startingFocus';
export { PlaceSearch } from './PlaceSearch';
