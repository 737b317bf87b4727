import { expect, it } from 'vitest';

import { lackedFor } from './fit';

const ON_FOOT = { equipment: [], seats: 0 };
const job = (fields: object) => ({ category: 'food', headcount: 3, needs: [], ...fields });

it.each([
  [{}, []],
  [{ needs: ['wheelchair'] }, ['truck']],
  [{ needs: ['wheelchair', 'boat'] }, ['boat']],
  [{ needs: ['oxygen'] }, ['medical_training']],
  [{ category: 'medical', needs: ['oxygen'] }, ['medical_training']],
  [{ category: 'transport' }, ['seats']],
])('for %j a responder on foot lacks %j', (fields, lacks) => {
  expect(lackedFor([job(fields)], ON_FOOT)).toEqual(lacks);
});

it('needs seats for the largest party, not for all together', () => {
  const jobs = [3, 4].map((headcount) => job({ category: 'transport', headcount }));
  expect(lackedFor(jobs, { equipment: [], seats: 4 })).toEqual([]);
  expect(lackedFor(jobs, { equipment: [], seats: 3 })).toEqual(['seats']);
});
