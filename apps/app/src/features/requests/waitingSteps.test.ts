import { expect, it } from 'vitest';

import { withWaitingSteps } from './waitingSteps';

const step = (kind: string, body = {}, state = 'waiting') => ({ kind, state, input: { body } });
const claimed = { state: 'claimed', headcount: 2 };

it('lets a responder with no signal go on from one step to the next', () => {
  expect(withWaitingSteps(claimed, [step('en_route'), step('check_in')]).state).toBe('en_route');
  expect(withWaitingSteps(claimed, [step('en_route'), step('fulfil')]).state).toBe('fulfilled');
});

it('shows an edit that is waiting, and not one that was refused', () => {
  const steps = [step('edit', { headcount: 3 }), step('edit', { headcount: 9 }, 'refused')];
  expect(withWaitingSteps(claimed, steps)).toEqual({ state: 'claimed', headcount: 3 });
});
