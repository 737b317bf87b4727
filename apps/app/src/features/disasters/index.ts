export { DisasterField } from './DisasterField';
export { useDisasters } from './useDisasters';
