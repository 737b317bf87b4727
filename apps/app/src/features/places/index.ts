export { PlacePane } from './PlaceScreen';
export { RallyPointChoice } from './RallyPointChoice';
