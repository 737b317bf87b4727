export { LiveMapPane, MapPreview } from './LiveMapPane';
export { DetailPane } from './DetailPane';
export { FilterChip } from './FilterChip';
export { optionsOf } from './filterChoices';
