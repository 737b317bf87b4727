import { boxContains } from '@relief/domain/geo/box';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromRegion, toRegion } from './native/region';
import { cameraForBox, isSameCamera, toPixel, toPoint, visibleBox } from './projection';

const PHONE = { width: 360, height: 600 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const camera = fc.record({
  center: fc.record({ lat: between(-60, 60), lng: between(-180, 180) }),
  zoom: between(3, 18),
});

test('a tap lands on the point that is drawn there', () => {
  const pixel = fc.record({ x: between(0, PHONE.width), y: between(0, PHONE.height) });
  const roundTrip = fc.property(camera, pixel, (view, tapped) => {
    const drawn = toPixel(toPoint(tapped, view, PHONE), view, PHONE);
    expect(Math.hypot(drawn.x - tapped.x, drawn.y - tapped.y)).toBeLessThan(0.01);
  });
  fc.assert(roundTrip, { seed: 1 });
});

test('a box across the date line is framed the short way round', () => {
  const view = cameraForBox([177, -19, -179, -16], PHONE);
  expect(view.center.lng).toBe(179);
  expect(boxContains(visibleBox(view, PHONE), { lat: -17, lng: -179.5 })).toBe(true);
  expect(boxContains(visibleBox(view, PHONE), { lat: -17, lng: 0 })).toBe(false);
});

test("the phone's map reports back the camera that it was given", () => {
  const roundTrip = fc.property(camera, (view) =>
    isSameCamera(fromRegion(toRegion(view, PHONE), PHONE), view),
  );
  fc.assert(roundTrip, { seed: 1 });
});
