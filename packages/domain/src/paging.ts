import * as z from 'zod';

import { numberParameter } from './fields';

export const PAGE_SIZE = 50;

/** Lists come in pages, counted from 0. A reply's `more` says whether another follows. */
export const pageQuery = z.object({
  page: numberParameter(z.int().min(0).max(100_000)).default(0),
});
