import { allowedActions, type Standing } from '@relief/domain/requests/actions';
import { REQUEST_STATES } from '@relief/domain/requests/vocabulary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { planActions, type Situation } from './planActions';

const VIEWER = {
  signedIn: false,
  owner: false,
  keeper: false,
  activeResponder: false,
  responder: false,
  coordinator: false,
};
const NEIGHBOUR = { ...VIEWER, signedIn: true };
const OWNER = { ...NEIGHBOUR, owner: true, keeper: true };
const RESPONDER = { ...NEIGHBOUR, responder: true };
const HOLDER = { ...RESPONDER, activeResponder: true };
const COORDINATOR = { ...NEIGHBOUR, coordinator: true };

function plan(standing: Standing, state: Situation['state'], more: Partial<Situation> = {}) {
  const quiet = {
    admitted: false,
    hasOffered: false,
    expiresSoon: false,
    reposted: false,
    byCrew: false,
    assignsHere: false,
  };
  return planActions({ standing, state, ...quiet, ...more });
}

describe('the buttons on a request', () => {
  it.each([
    ['a viewer', VIEWER, 'open', 'sign_in'],
    ['a neighbour', NEIGHBOUR, 'claimed', 'offer_help'],
    ['a responder', RESPONDER, 'open', 'claim'],
    ['its responder', HOLDER, 'claimed', 'en_route'],
    ['its responder', HOLDER, 'en_route', 'fulfil'],
    ['its owner', OWNER, 'en_route', 'message'],
    ['its owner', OWNER, 'expired', 'repost'],
    ['a coordinator', COORDINATOR, 'open', 'assign'],
  ])('gives %s the next step', (_who, standing, state, main) => {
    expect(plan(standing, state).main).toBe(main);
  });

  it('puts Still needed under the thumb only when the request is about to expire', () => {
    expect(plan(OWNER, 'open').more).toContain('confirm');
    expect(plan(OWNER, 'open', { expiresSoon: true }).main).toBe('confirm');
  });

  it("has the coordinator record a crew's progress, and does not lead its owner to message it", () => {
    expect(plan(COORDINATOR, 'claimed', { byCrew: true }).main).toBe('fulfil');
    expect(plan(OWNER, 'claimed', { byCrew: true }).main).toBeUndefined();
  });

  it('lets a helper message only after being let in', () => {
    expect(plan(NEIGHBOUR, 'open', { hasOffered: true })).toEqual({
      main: undefined,
      beside: [],
      more: [],
    });
    expect(plan(NEIGHBOUR, 'open', { hasOffered: true, admitted: true }).main).toBe('message');
  });

  it('shows each step that the rules allow exactly once, and no other', () => {
    const steps = [
      'claim',
      'en_route',
      'fulfil',
      'check_in',
      'release',
      'cancel',
      'edit',
      'confirm',
      'repost',
      'assign',
    ];
    const anyStanding = fc.record(
      Object.fromEntries(Object.keys(VIEWER).map((part) => [part, fc.boolean()])),
    );
    fc.assert(
      fc.property(anyStanding, fc.constantFrom(...REQUEST_STATES), (standing, state) => {
        const { main, beside, more } = plan(standing, state);
        const stepsAmong = (actions) => actions.filter((action) => steps.includes(action)).sort();
        expect(stepsAmong([main, ...beside, ...more])).toEqual(
          stepsAmong(allowedActions(state, standing)),
        );
      }),
      { seed: 7, numRuns: 400 },
    );
  });
});
