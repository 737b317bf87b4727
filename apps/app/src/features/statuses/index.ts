export { StatusPane } from './StatusScreen';
