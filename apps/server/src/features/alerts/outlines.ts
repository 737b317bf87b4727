import { gravestFirst, type AlertOutline } from '@relief/domain/alerts/alert';
import { boxesOverlap, cornersOf, type Corner, type Shape } from '@relief/domain/alerts/shape';
import { boxWidth, type Box } from '@relief/domain/geo/box';
import { roundTo } from '@relief/domain/geo/point';
import simplify from 'simplify-js';

import { toIso } from '../../clock';
import type { CapInfo } from './cap/message';
import type { AlertInForce } from './in-force';

/** Together these bound a reply, whatever the issuers sent. */
const MOST_SHAPES = 250;
const MOST_CORNERS = 1500;

/** A border may stray by this share of the width on view, which is about a pixel. */
const TOLERANCE_SHARE = 1 / 1500;
/** In degrees, about a metre. */
const FINEST_TOLERANCE = 1e-5;

interface Drawn {
  shape: Shape;
  info: CapInfo;
}

/** Each shape once, under the gravest block that names it. An all-clear is not drawn. */
function shapesToDraw({ infos, shapes }: AlertInForce): Drawn[] {
  const drawn = new Map<number, Drawn>();
  for (const info of infos.filter(({ allClear }) => !allClear).sort(gravestFirst)) {
    for (const position of info.shapes) {
      const shape = shapes[position];
      if (shape && !drawn.has(position)) drawn.set(position, { shape, info });
    }
  }
  return [...drawn.values()];
}

function simplified(corners: Corner[], tolerance: number): Corner[] {
  const decimals = Math.max(0, Math.ceil(-Math.log10(tolerance)));
  const points = corners.map(([y, x]) => ({ x, y }));
  return simplify(points, tolerance).map(({ x, y }) => [
    roundTo(y, decimals),
    roundTo(x, decimals),
  ]);
}

function outlinesOf(all: Drawn[], viewWidth: number): AlertOutline[] {
  const widestFirst = (one: Drawn, other: Drawn) =>
    boxWidth(other.shape.box) - boxWidth(one.shape.box);
  let outlines = all
    .sort((one, other) => gravestFirst(one.info, other.info) || widestFirst(one, other))
    .slice(0, MOST_SHAPES)
    .map(({ shape, info }) => ({
      severity: info.severity,
      endsAt: toIso(info.endsAt),
      corners: cornersOf(shape),
    }));
  for (let tolerance = Math.max(viewWidth * TOLERANCE_SHARE, FINEST_TOLERANCE); ; tolerance *= 2) {
    outlines = outlines
      .map((outline) => ({ ...outline, corners: simplified(outline.corners, tolerance) }))
      .filter(({ corners }) => corners.length >= 3);
    const total = outlines.reduce((sum, { corners }) => sum + corners.length, 0);
    if (total <= MOST_CORNERS) return outlines;
  }
}

export function outlinesInBox(alerts: AlertInForce[], box: Box): AlertOutline[] {
  const inView = alerts.flatMap(shapesToDraw).filter(({ shape }) => boxesOverlap(shape.box, box));
  return outlinesOf(inView, boxWidth(box));
}

export function outlinesOfAlert(alert: AlertInForce): AlertOutline[] {
  const drawn = shapesToDraw(alert);
  const widest = drawn.reduce((width, { shape }) => Math.max(width, boxWidth(shape.box)), 0);
  return outlinesOf(drawn, widest);
}
