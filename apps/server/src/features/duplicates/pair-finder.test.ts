import { distanceKm } from '@relief/domain/geo/point';
import { DISTANCES_KM } from '@relief/domain/limits';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { PairFinder } from './pair-finder';

/** Within some 150 m of a corner where four cells meet, on the date line. */
const anyRequest = fc.record({
  category: fc.constantFrom('food', 'water'),
  lat: fc.integer({ min: -6, max: 6 }).map((steps) => 40 + steps / 10_000),
  lng: fc.integer({ min: -6, max: 6 }).map((steps) => (steps > 0 ? -180 : 180) + steps / 10_000),
});
const anyStep = fc.tuple(fc.constantFrom(...'abcdefgh'.split('')), fc.option(anyRequest));

it('lists only true pairs, each once, and some pair whenever one exists', () => {
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 30 }), (steps) => {
      const finder = new PairFinder();
      const live = new Map();
      for (const [id, fields] of steps) {
        finder.remove(id);
        live.delete(id);
        if (!fields) continue;
        live.set(id, { ...fields, id, state: 'open', urgency: 'low', waiting_since: 0 });
        finder.add(live.get(id), false);
      }
      const rows = [...live.values()];
      const matchesOf = (row, among) =>
        among.filter(
          (other) =>
            other.category === row.category && distanceKm(row, other) <= DISTANCES_KM.duplicate,
        );
      const withEarlierMatch = rows.filter(
        (row, index) => matchesOf(row, rows.slice(0, index)).length,
      );
      const pairs = finder.list().map(({ survivor, duplicate }) => [survivor.id, duplicate.id]);

      expect(new Set(pairs.map(String)).size).toBe(withEarlierMatch.length);
      expect(pairs).toHaveLength(withEarlierMatch.length);
      for (const [one, other] of pairs)
        expect(matchesOf(live.get(one), rows)).toContain(live.get(other));
    }),
    { seed: 7, numRuns: 300 },
  );
});
