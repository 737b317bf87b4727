export { LiveMapPane } from './LiveMapPane';
export { MapPreview } from './MapPreview';
export { DetailPane } from './DetailPane';
export { FilterChip } from './FilterChip';
export { optionsOf } from './filterChoices';
