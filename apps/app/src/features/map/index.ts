export { LiveMapPane, MapPreview } from './LiveMapPane';
export { DetailPane } from './DetailPane';
export { MapProvider } from './MapProvider';
export { MarkerRow } from './MarkerRow';
export { FilterChip } from './FilterChip';
export { optionsOf } from './filterChoices';
