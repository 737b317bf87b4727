export { useDisasters } from './useDisasters';
