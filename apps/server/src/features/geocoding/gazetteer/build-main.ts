import { buildGazetteer } from './build';
import { GAZETTEER_FILE } from './file';

buildGazetteer(GAZETTEER_FILE);
