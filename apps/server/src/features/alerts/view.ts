import { gravestFirst, type Alert, type AlertPart } from '@relief/domain/alerts/alert';
import { shapeContains } from '@relief/domain/alerts/shape';
import type { Point } from '@relief/domain/geo/point';

import { toIso } from '../../clock';
import type { CapInfo } from './cap/message';
import type { AlertInForce } from './in-force';

/** Some alerts name hundreds of counties. A list carries the first few. */
const AREA_CHARACTERS = 120;

const primaryOf = (tag: string) => tag.toLowerCase().split('-')[0];

function mostPressingFirst(one: Alert | CapInfo, other: Alert | CapInfo): number {
  return Number(one.allClear) - Number(other.allClear) || gravestFirst(one, other);
}

/** The blocks in the reader's language; failing that in English, or else in the issuer's first. */
function inLanguage(infos: CapInfo[], wanted: string): CapInfo[] {
  const chosen =
    infos.find(({ language }) => language.toLowerCase() === wanted.toLowerCase()) ??
    infos.find(({ language }) => primaryOf(language) === primaryOf(wanted)) ??
    infos.find(({ language }) => primaryOf(language) === 'en') ??
    infos[0];
  return infos.filter(({ language }) => language === chosen?.language).sort(mostPressingFirst);
}

function present({ id, identifier, sent }: AlertInForce, info: CapInfo): Alert {
  const { issuer, language, event, headline, severity, allClear, area } = info;
  return {
    id,
    identifier,
    issuer,
    language,
    event,
    headline,
    severity,
    allClear,
    area: area.length > AREA_CHARACTERS ? `${area.slice(0, AREA_CHARACTERS)}…` : area,
    hasShape: info.shapes.length > 0,
    sent: toIso(sent),
    onset: info.onset === null ? null : toIso(info.onset),
    expires: info.expires === null ? null : toIso(info.expires),
    endsAt: toIso(info.endsAt),
  };
}

export function presentParts(alert: AlertInForce, language: string): AlertPart[] {
  return inLanguage(alert.infos, language).map((info) => {
    const { area, description, instruction, web } = info;
    return { ...present(alert, info), area, description, instruction, web };
  });
}

function infosAt({ infos, shapes }: AlertInForce, point: Point): CapInfo[] {
  const holds = shapes.map((shape) => shapeContains(shape, point));
  return infos.filter((info) => info.shapes.some((position) => holds[position]));
}

/** Each alert once, by its most pressing block. With a point, only blocks that cover it count. */
export function presentAlerts(alerts: AlertInForce[], language: string, point?: Point): Alert[] {
  return alerts
    .flatMap((alert) => {
      const [info] = inLanguage(point ? infosAt(alert, point) : alert.infos, language);
      return info ? [present(alert, info)] : [];
    })
    .sort(
      (one, other) =>
        mostPressingFirst(one, other) ||
        other.sent.localeCompare(one.sent) ||
        one.id.localeCompare(other.id),
    );
}
