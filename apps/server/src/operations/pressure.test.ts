import { expect, test } from 'vitest';

import { Pressure } from './pressure';

function sample(pressure: Pressure, delayMs: number, times: number) {
  for (let count = 0; count < times; count++) pressure.sample(delayMs);
}

test('one long pause is not overload', () => {
  const pressure = new Pressure(100);
  pressure.sample(5000);
  expect(pressure.level).toBe(0);
});

test('pressure climbs to a ceiling while the loop is late, and ends once it is on time', () => {
  const pressure = new Pressure(100);
  sample(pressure, 150, 8);
  expect(pressure.level).toBeCloseTo(0.5);
  sample(pressure, 150, 1000);
  expect(pressure.level).toBe(2);
  sample(pressure, 5, 41);
  expect(pressure.level).toBe(0);
});
