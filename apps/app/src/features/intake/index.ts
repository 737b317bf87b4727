export { IntakePane } from './IntakePane';
export { useIntakeQueue } from './useIntakeQueue';
