export { useAlertAreas } from './useAlertAreas';
