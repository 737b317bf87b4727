import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@relief/domain/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

const RESPONDERS = ['first', 'second'];
const STEPS = ['claim', 'en-route', 'fulfil', 'release', 'check-in', 'confirm', 'cancel'];

/** The rules, written apart from the product's table. Times are in minutes. */
class Model {
  now = 0;
  state = 'open';
  holder: string | null = null;
  /** When the 72 h or the 6 h began. */
  since = 0;
  offer: { to: string; at: number } | null = null;

  private move(state: string, holder: string | null = null) {
    Object.assign(this, { state, holder, since: this.now, offer: null });
    return true;
  }

  wait(minutes: number) {
    this.now += minutes;
    if (this.offer && this.now - this.offer.at >= 30) this.offer = null;
    if (this.holder && this.now - this.since >= 6 * 60) this.move('open');
    if (this.state === 'open' && this.now - this.since >= 72 * 60) this.move('expired');
  }

  /** Whether the step succeeds. */
  act(step: string, who: string): boolean {
    const holds = who === this.holder;
    const steers = holds || (this.holder !== null && who === 'coordinator');
    const isOpen = this.state === 'open';
    switch (step) {
      case 'claim':
        return holds || (isOpen && RESPONDERS.includes(who) && this.move('claimed', who));
      case 'en-route':
        return steers && this.state === 'claimed' && this.move('en_route', this.holder);
      case 'fulfil':
        return steers && this.move('fulfilled');
      case 'release':
        return (steers || (this.holder !== null && who === 'owner')) && this.move('open');
      case 'check-in':
        return holds && this.move(this.state, who);
      case 'confirm':
        if (who === 'owner' && isOpen) this.since = this.now;
        return who === 'owner' && (isOpen || this.holder !== null);
      case 'cancel':
        return !RESPONDERS.includes(who) && this.state !== 'cancelled' && this.move('cancelled');
      case 'assign':
        if (!isOpen || this.offer) return false;
        this.offer = { to: who, at: this.now };
        return true;
      case 'accept':
        return this.offer?.to === who && this.move('claimed', who);
      default:
        if (this.offer?.to !== who) return false;
        this.offer = null;
        return true;
    }
  }
}

const by = (steps: string[], actors: string[]) =>
  fc.record({ step: fc.constantFrom(...steps), who: fc.constantFrom(...actors) });

// Every sum of these waits is a multiple of 15 min, so the real clock's drift crosses no deadline.
const waits = [15, 30, 180, 360, 36 * 60, 72 * 60];
const action = fc.oneof(
  { weight: 3, arbitrary: by(STEPS.slice(0, 5), RESPONDERS) },
  { weight: 2, arbitrary: by(STEPS, ['owner', 'coordinator', ...RESPONDERS]) },
  { weight: 3, arbitrary: by(['assign', 'assign', 'accept', 'decline'], RESPONDERS) },
  { weight: 2, arbitrary: fc.record({ minutes: fc.constantFrom(...waits) }) },
);

test('random actions and timers agree with a model of the state machine', async () => {
  const server = await testServer();
  const reached = new Set<string>();

  async function play(actions) {
    const users = {
      owner: await server.user(),
      coordinator: await server.user('coordinator'),
      first: await server.user('responder', { verified: true }),
      second: await server.user('responder', { verified: true }),
    };
    await Promise.all(RESPONDERS.map((name) => users[name].goOnDuty()));
    const path = `/api/requests/${(await users.owner.askForHelp()).id}`;
    const model = new Model();
    let pendingId = randomUUID();

    async function send(step: string, who: string) {
      if (STEPS.includes(step)) return users[who].post(`${path}/${step}`);
      if (step !== 'assign') {
        return users[who].post(`/api/assignments/${pendingId}/${step}`);
      }
      const body = { id: randomUUID(), responderId: users[who].id };
      const reply = await users.coordinator.post(`${path}/assignments`, body);
      if (reply.status === 201) pendingId = body.id;
      return reply;
    }

    for (const { step, who, minutes } of actions) {
      if (minutes) {
        await server.advance(minutes * MINUTE);
        model.wait(minutes);
      } else if (model.offer || (step !== 'accept' && step !== 'decline')) {
        const { status } = await send(step, who);
        expect(model.act(step, who) ? [200, 201] : [403, 409]).toContain(status);
      }
      const request = await users.coordinator.must('GET', path);
      const { assignments } = await users.coordinator.must('GET', `${path}/assignments`);
      expect({
        state: request.state,
        holder: request.claimId && request.responderId,
        offeredTo: assignments
          .filter(({ state }) => state === 'pending')
          .map((one) => one.responderId),
        historyEndsAt: request.history.at(-1).toState,
      }).toEqual({
        state: model.state,
        holder: model.holder && users[model.holder].id,
        offeredTo: model.offer ? [users[model.offer.to].id] : [],
        historyEndsAt: model.state,
      });
      for (const entry of request.history) reached.add(entry.action);
    }
    await server.advance(HOUR);
  }

  await fc.assert(fc.asyncProperty(fc.array(action, { minLength: 8, maxLength: 20 }), play), {
    seed: 2027,
    numRuns: 40,
  });
  const required = ['en_route', 'fulfilled', 'released', 'lapsed', 'expired', 'cancelled'];
  expect([...reached]).toEqual(expect.arrayContaining(required));
});
