import { packagePath } from '../../../package-path';

export const GAZETTEER_FILE = packagePath('dist/gazetteer.sqlite');
