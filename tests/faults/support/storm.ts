import { DAY, HOUR, SECOND } from '@relief/domain/limits';
import type { TestServer } from '@relief/server/testing/test-server';

import { errorReply, loginPage, type Fate } from './link';
import { Player } from './player';
import { Dice } from './random';

const STEPS = 60;
const USER_TYPES = ['citizen', 'citizen', 'responder', 'responder'] as const;

export type Tally = Record<string, number>;

function chooseFate(dice: Dice, count: (name: string) => void): Fate {
  const fault = dice.weigh({
    none: 22,
    drop_request: 3,
    drop_reply: 4,
    duplicate: 4,
    delay: 3,
    login_page: 2,
    hang: 1,
    busy: 1,
  });
  count(`calls with fault: ${fault}`);
  switch (fault) {
    case 'none':
      return 'pass';
    case 'duplicate':
      return { duplicateAfter: dice.between(0, 90 * SECOND) };
    case 'delay':
      return { delay: dice.between(SECOND, 45 * SECOND) };
    case 'login_page':
      return loginPage(dice.pick([200, 401, 511]));
    case 'busy':
      return errorReply(503, 'unavailable', { 'retry-after': '5' });
    default:
      return fault;
  }
}

/** Four people use the app through failing links. Then the links heal and everything drains. */
export async function playStorm(
  server: TestServer,
  seed: number,
  prepare: (player: Player) => void = () => undefined,
) {
  const dice = new Dice(seed);
  const tally: Tally = {};
  const count = (name: string) => void (tally[name] = (tally[name] ?? 0) + 1);
  const players = USER_TYPES.map(() => new Player(server, dice.split()));

  function breakLink({ link, dice: own }: Player) {
    const linkDice = own.split();
    if (link.sockets === 'silent') link.breakSockets();
    link.sockets = own.pick(['working', 'working', 'refused'] as const);
    link.decide = () => chooseFate(linkDice, count);
  }

  async function pass(duration: number) {
    await server.advance(duration);
    await Promise.all(players.map((player) => player.pass(duration)));
  }

  async function upset(player: Player) {
    const upsets = { none: 24, cut: 2, return: 5, app: 3, clock: 2, token: 1, socket: 2 };
    const kind = dice.random() < 1 / STEPS ? 'server' : dice.weigh(upsets);
    count(`upsets: ${kind}`);
    if (kind === 'cut') player.link.cut();
    if (kind === 'return') breakLink(player);
    if (kind === 'socket') player.link.sockets = 'silent';
    if (kind === 'token') await player.expireToken();
    if (kind === 'server') await server.restart();
    if (kind === 'clock') player.clock.error = dice.pick([-DAY, -HOUR, 0, HOUR, DAY]);
    if (kind === 'app' || (kind === 'clock' && dice.random() < 0.5)) await player.restart();
  }

  for (const [index, player] of players.entries()) {
    await player.restart();
    await player.signUp(USER_TYPES[index]);
    prepare(player);
    breakLink(player);
  }
  for (let step = 0; step < STEPS; step++) {
    await dice.pick(players).act(players);
    await upset(dice.pick(players));
    await pass(dice.between(SECOND, 8 * SECOND));
  }

  for (const { link } of players) {
    // What a silent socket swallowed is gone, so it cannot come back to life.
    if (link.sockets === 'silent') link.breakSockets();
    link.heal();
  }
  // An idle app has had no cause to find out that its token has ended.
  for (const { client } of players) await client.refreshUser();
  // Long enough for the last delayed copy to land, and for the longest backoff.
  for (let round = 0; round < 8 || players.some(({ isBusy }) => isBusy); round++) {
    if (round > 100) throw new Error('An outbox is jammed');
    await pass(15 * SECOND);
    for (const player of players) await player.signInAgain();
  }
  return { players, tally, pass };
}
