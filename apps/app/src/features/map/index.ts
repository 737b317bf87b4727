export { LiveMapPane, MapPreview } from './LiveMapPane';
export { MapProvider } from './MapProvider';
export { MarkerRow } from './MarkerRow';
