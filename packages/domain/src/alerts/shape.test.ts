import { describe, expect, it } from 'vitest';

import { outlineCovers } from './shape';

const outlineOf = (...corners: number[][]) => corners.map(([lng, lat]) => ({ lat, lng }));

describe('an outline', () => {
  const square = outlineOf([0, 0], [10, 0], [10, 10], [0, 10]);

  it('covers a box only while none of its edges is in it', () => {
    expect(outlineCovers(square, [2, 2, 8, 8])).toBe(true);
    expect(outlineCovers(square, [2, 2, 12, 8])).toBe(false);
    expect(outlineCovers(square, [-1, -1, 11, 11])).toBe(false);
    const notched = outlineOf([0, 0], [10, 0], [10, 10], [6, 10], [5, 5], [4, 10], [0, 10]);
    expect(outlineCovers(notched, [2, 2, 8, 8])).toBe(false);
  });

  it('covers a box across the date line', () => {
    const pacific = outlineOf([170, 0], [190, 0], [190, 10], [170, 10]);
    expect(outlineCovers(pacific, [175, 2, -175, 8])).toBe(true);
  });
});
