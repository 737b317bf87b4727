export type { ChosenLocation } from './choice';
export { FormLocation } from './FormLocation';
export { useHereabouts } from './useHereabouts';
export { useNearestTown } from './useNearestTown';
export { LocationField } from './LocationField';
export { useDevicePosition } from './useDevicePosition';
export { MainViewContext, useLastRegion, useStartingFocus } from './startingFocus';
export { PlaceSearch } from './PlaceSearch';
