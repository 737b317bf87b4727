import { circleOf, polygonOf, type Shape } from '@relief/domain/alerts/shape';
import type { Point } from '@relief/domain/geo/point';

import { findAll, textOf, type XmlElement } from './xml';

/** `lat,lon`, with the stray spaces and commas that issuers leave around it. */
const PAIR = /[\s,]*([^\s,]+)\s*,\s*([^\s,]+)/gy;

/** Some issuers count longitudes on past 180. */
const isOnEarth = ({ lat, lng }: Point) => Math.abs(lat) <= 90 && Math.abs(lng) <= 360;

/** The points with which the text starts, and what follows them. */
function readPoints(text: string): { points: Point[]; rest: string } {
  const points = [...text.matchAll(PAIR)].map(([, lat, lng]) => ({
    lat: Number(lat),
    lng: Number(lng),
  }));
  // Leaving out only the bad corner would draw a border that the issuer never drew.
  if (!points.every(isOnEarth)) return { points: [], rest: text };
  return { points, rest: text.replace(PAIR, '').replace(/^[\s,]+/, '') };
}

function readPolygon(text: string): Shape | null {
  const { points, rest } = readPoints(text);
  return rest ? null : polygonOf(points);
}

/** `lat,lon km`. */
function readCircle(text: string): Shape | null {
  const { points, rest } = readPoints(text);
  return points.length === 1 && points[0] ? circleOf(points[0], Number(rest)) : null;
}

/** Gathers the shapes of one message, leaving out any that is empty or unreadable. */
export class ShapeReader {
  readonly shapes: Shape[] = [];
  private readonly positions = new Map<string, number | null>();

  /** The positions in `shapes` of those that an `<info>` block names. */
  read(info: XmlElement): number[] {
    const positions = [
      ...findAll(info, 'polygon').map((element) => this.add(textOf(element), readPolygon)),
      ...findAll(info, 'circle').map((element) => this.add(textOf(element), readCircle)),
    ];
    return [...new Set(positions.filter((position) => position !== null))];
  }

  private add(text: string, read: (text: string) => Shape | null): number | null {
    if (!this.positions.has(text)) {
      const shape = read(text);
      this.positions.set(text, shape && this.shapes.push(shape) - 1);
    }
    return this.positions.get(text) ?? null;
  }
}
