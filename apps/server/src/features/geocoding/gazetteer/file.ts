import { packagePath } from '../../../package-path';

export const GAZETTEER_FILE = packagePath('dist/towns.sqlite');
