import { ALERT_LIMITS, SEVERITIES } from '@relief/domain/alerts/alert';
import { DateTime } from 'luxon';

import { Unreadable } from '../problem';
import type { CapInfo, CapMessage, CapReference } from './message';
import { ShapeReader } from './read-shapes';
import { childrenOf, childText, findAll, textOf, type XmlElement } from './xml';

/** What CAP assumes of a block that names none. */
const DEFAULT_LANGUAGE = 'en-US';

const wordOf = (parent: XmlElement, name: string) => childText(parent, name).toLowerCase();

function readSent(alert: XmlElement): DateTime | null {
  const text = childText(alert, 'sent');
  const sent = DateTime.fromISO(text, { setZone: true });
  return sent.isValid && /T.*[Z+-]/i.test(text) ? sent : null;
}

/** `sender,identifier,sent`, separated by spaces. A bare identifier is the sender's own. */
function readReferences(text: string, sender: string): CapReference[] {
  return text
    .split(/\s+/)
    .filter(Boolean)
    .map((reference) => {
      const [first = '', second] = reference.split(',');
      return second ? { sender: first, identifier: second } : { sender, identifier: first };
    });
}

function readInfo(info: XmlElement, sender: string, sent: DateTime, shapes: number[]): CapInfo {
  // A time that names no zone is in that of `sent`.
  function time(name: string): number | null {
    const read = DateTime.fromISO(childText(info, name), { zone: sent.zone });
    return read.isValid ? read.toMillis() : null;
  }
  const prose = (name: string) => childText(info, name).replace(/<br ?\/?>/gi, '\n');
  const startsAt = time('effective') ?? sent.toMillis();
  const onset = time('onset');
  const expires = time('expires');
  const web = childText(info, 'web');
  const areas = childrenOf(info, 'area').map((area) => childText(area, 'areadesc'));
  return {
    language: childText(info, 'language') || DEFAULT_LANGUAGE,
    issuer: childText(info, 'sendername') || sender,
    event: childText(info, 'event') || childText(info, 'headline'),
    headline: childText(info, 'headline'),
    description: prose('description'),
    instruction: prose('instruction'),
    web: /^https?:\/\//i.test(web) ? web : null,
    severity: SEVERITIES.find((word) => word === wordOf(info, 'severity')) ?? 'unknown',
    allClear: childrenOf(info, 'responsetype').some((type) => /allclear/i.test(textOf(type))),
    area: [...new Set(areas)].filter(Boolean).join('; '),
    shapes,
    startsAt,
    onset,
    expires,
    endsAt: expires ?? Math.max(startsAt, onset ?? startsAt) + ALERT_LIMITS.defaultLife,
  };
}

/** A translation often leaves the shapes to the block that it translates: the same in order. */
function shareShapes(infos: CapInfo[]): CapInfo[] {
  const counts = new Map<string, number>();
  const shapesByTurn = new Map<number, number[]>();
  const numbered = infos.map((info) => {
    const turn = counts.get(info.language) ?? 0;
    counts.set(info.language, turn + 1);
    if (info.shapes.length > 0 && !shapesByTurn.has(turn)) shapesByTurn.set(turn, info.shapes);
    return { info, turn };
  });
  return numbered.map(({ info, turn }) =>
    info.shapes.length > 0 ? info : { ...info, shapes: shapesByTurn.get(turn) ?? [] },
  );
}

function readAlert(alert: XmlElement): CapMessage {
  const identifier = childText(alert, 'identifier');
  const sender = childText(alert, 'sender');
  const sent = readSent(alert);
  if (!identifier || !sender || !sent) throw new Unreadable('incomplete');
  const reader = new ShapeReader();
  const infos = childrenOf(alert, 'info').map((info) =>
    readInfo(info, sender, sent, reader.read(info)),
  );
  return {
    identifier,
    sender,
    sent: sent.toMillis(),
    status: wordOf(alert, 'status'),
    scope: wordOf(alert, 'scope'),
    type: wordOf(alert, 'msgtype'),
    references: readReferences(childText(alert, 'references'), sender),
    infos: shareShapes(infos),
    shapes: reader.shapes,
  };
}

/** Every CAP 1.1 or 1.2 message in an element: the alert itself, or whatever wraps it. */
export function readCap(element: XmlElement): CapMessage[] {
  const alerts = findAll(element, 'alert');
  if (alerts.length === 0) throw new Unreadable('not_cap');
  return alerts.map(readAlert);
}
