import { randomUUID } from 'node:crypto';

import { HOUR } from '@relief/domain/limits';

import { toIso } from '../../../clock';
import type { TestServer } from '../../../testing/test-server';
import { readCap } from '../cap/read-cap';
import { parseXml } from '../cap/xml';
import { saveAlert } from '../store';

type Fields = Record<string, string | undefined>;

export const SENDER = 'duty@agency.test';

/** Holds the point where test posts and test devices are. */
const AROUND_SPRINGFIELD = '39.78,-89.69 39.83,-89.67 39.82,-89.62 39.77,-89.63 39.78,-89.69';

function tags(fields: Fields): string {
  const given = Object.entries(fields).filter(([, text]) => text !== undefined);
  return given.map(([name, text]) => `<${name}>${text}</${name}>`).join('\n');
}

/** A made-up `<info>` block. A field set to `undefined` is left out. */
export function capInfo(fields: Fields = {}, area: Fields = { polygon: AROUND_SPRINGFIELD }) {
  return `<info>${tags({
    event: 'Flood Warning',
    severity: 'Severe',
    senderName: 'River Office',
    instruction: 'Move to higher ground.',
    expires: toIso(Date.now() + 6 * HOUR),
    ...fields,
    area: tags({ areaDesc: 'Springfield', ...area }),
  })}</info>`;
}

export function capAlert(fields: Fields = {}, infos = [capInfo()]): string {
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">${tags({
    identifier: randomUUID(),
    sender: SENDER,
    sent: toIso(Date.now() - HOUR),
    status: 'Actual',
    msgType: 'Alert',
    scope: 'Public',
    ...fields,
  })}${infos.join('\n')}</alert>`;
}

export async function loadAlerts(server: TestServer, ...files: string[]): Promise<void> {
  for (const message of files.flatMap((file) => readCap(parseXml(Buffer.from(file))))) {
    await server.services.database.write((tx) => saveAlert(tx, message));
  }
}
