export { StatusPane } from './StatusScreen';
export { requestFor } from './statusForm';
