import { MINUTE } from '@relief/domain/limits';
import { describe, expect, it } from 'vitest';

import {
  EMPTY_REQUEST,
  requestFormSchema,
  restoreDraft,
  toEdit,
  toFormValues,
} from './requestForm';

const SENT = {
  category: 'water',
  urgency: 'high',
  headcount: 4,
  description: 'No drinking water since Tuesday.',
  privateDetails: null,
  needs: [],
  lat: 39.801234,
  lng: -89.654321,
  address: '100 Main St',
};

const edited = (changes: object) =>
  toEdit(SENT, requestFormSchema.parse({ ...toFormValues(SENT), ...changes }));

describe('the request form', () => {
  it('asks for a place and never assumes one', () => {
    const { error } = requestFormSchema.safeParse({
      ...toFormValues(SENT),
      location: EMPTY_REQUEST.location,
    });
    expect(error.issues).toMatchObject([
      { path: ['location'], message: 'requests.locationMissing' },
    ]);
  });

  it('sends only the fields that an edit changed, leaving the pin alone', () => {
    expect(edited({})).toEqual({});
    expect(edited({ headcount: 5, needs: ['oxygen'] })).toEqual({
      headcount: 5,
      needs: ['oxygen'],
    });
  });

  it('corrects a name or a number, and keeps a number that it was not shown', () => {
    const correct = (before: object, after: object) => {
      const request = { ...SENT, onBehalfOf: before };
      const values = { ...toFormValues(request), onBehalfOf: after };
      return toEdit(request, requestFormSchema.parse(values)).onBehalfOf;
    };
    const phone = '555 0142 100';
    expect(correct({ name: 'Ann' }, { name: 'Ann', phone: '' })).toBeUndefined();
    expect(correct({ name: 'Ann' }, { name: 'Anna', phone: '' })).toStrictEqual({ name: 'Anna' });
    expect(correct({ name: 'Ann' }, { name: 'Ann', phone })).toEqual({ name: 'Ann', phone });
    const unsent = { name: 'Ann', phone };
    expect(correct(unsent, { name: 'Anna', phone })).toEqual({ name: 'Anna', phone });
    expect(correct(unsent, { name: 'Ann', phone: '' })).toEqual({ name: 'Ann', phone: null });
  });

  it('sends both coordinates when the pin moves along one', () => {
    const location = { lat: 39.9, lng: SENT.lng, address: null };
    expect(edited({ location })).toEqual(location);
  });
});

describe('a restored draft', () => {
  const fix = { lat: 39.8, lng: -89.65, address: null };
  const after = (minutes: number, values: object) =>
    restoreDraft({ values, locatedAt: 0 }, minutes * MINUTE);

  it("keeps the writer's own position only while it is current", () => {
    expect(after(10, { location: fix }).location).toEqual(fix);
    expect(after(11, { description: 'Roof gone', location: fix })).toMatchObject({
      description: 'Roof gone',
      location: null,
    });
  });

  it("keeps a typed address, and someone else's place, however old", () => {
    expect(after(600, { location: { ...fix, address: 'The mill' } }).location.address).toBe(
      'The mill',
    );
    expect(after(600, { onBehalfOf: { name: 'Ana' }, location: fix }).location).toEqual(fix);
  });
});
