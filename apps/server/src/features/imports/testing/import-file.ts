import { setTimeout } from 'node:timers/promises';

import type { ImportOptions, ImportProgress } from '@relief/domain/imports/routes';
import type { ImportKind } from '@relief/domain/imports/vocabulary';

import type { TestCaller } from '../../../testing/test-caller';

type Content = string | Uint8Array;

export async function upload({ url, token }: TestCaller, kind: ImportKind, content: Content) {
  const response = await fetch(`${url}/api/imports?kind=${kind}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
    body: content,
  });
  const { id } = (await response.json()) as { id?: string };
  return { status: response.status, path: `/api/imports/${id}` };
}

/** Uploads a table, starts its import and waits for the report. */
export async function importFile(
  caller: TestCaller,
  kind: ImportKind,
  content: Content,
  options: ImportOptions = {},
): Promise<ImportProgress> {
  const { path } = await upload(caller, kind, content);
  let progress: ImportProgress = await caller.must('POST', `${path}/start`, options);
  while (progress.state === 'running') {
    await setTimeout(20);
    progress = await caller.must('GET', path);
  }
  return progress;
}

/** Two streets in Lahaina, in the OpenAddresses layout. The positions are made up. */
export const ADDRESS_FILE = `LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH
-156.671,20.871,10,Kukui Street,,Lahaina,,HI,96761,,
-156.673,20.873,30,Kukui Street,,Lahaina,,HI,96761,,
-156.675,20.875,12,North Pali Road,,Lahaina,,HI,96761,,
-156.685,20.865,12,South Pali Road,,Lahaina,,HI,96761,,
`;
