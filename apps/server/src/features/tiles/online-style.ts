import type { Queries } from '../../db/engine';
import { readMeta, writeMeta } from '../../db/meta';

const KEY = 'map_style_url';

export const readStyleUrl = (db: Queries) => readMeta(db, KEY);
export const writeStyleUrl = (db: Queries, url: string | null) => writeMeta(db, KEY, url);
