export { HidePostButton } from './HidePostButton';
export { ReportIcon, ReportLink } from './ReportLink';
export { VerifyButton } from './VerifyButton';
