import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

/** Public files that are not part of the repository. Without them these tests are skipped. */
export const SAMPLE_DATA = process.env.RELIEF_SAMPLE_DATA;

export function samplePath(name: string): string {
  return join(SAMPLE_DATA ?? '', name);
}

export function sampleRows(name: string): Record<string, string>[] {
  return parse(readFileSync(samplePath(name)), { columns: true });
}
