export { StreetsProvider } from './StreetsProvider';
