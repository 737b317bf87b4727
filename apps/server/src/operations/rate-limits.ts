import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '@relief/domain/errors';
import { searchPeopleRoute } from '@relief/domain/family/routes';
import { HOUR, MINUTE, TEXT_LENGTHS } from '@relief/domain/limits';
import { nameKey } from '@relief/domain/text';
import { getTileFileRoute } from '@relief/domain/tiles/routes';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { routeName } from './logging';
import { WEB_APP_ROUTE } from './web-app';

/**
 * Counted on each server. A signed-in user is counted by account alone, so nothing that others do,
 * even from the same address, can hold them up. Limits by address let 500 people share one.
 */
export const RATE_LIMITS = {
  /** Three outboxes of 200. */
  writesByAccount: { max: 600, timeWindow: 5 * MINUTE },
  readsByAccount: { max: 1200, timeWindow: MINUTE },
  /** Ample for a family, and far too few to collect the list of names. */
  nameSearchesByAccount: { max: 200, timeWindow: HOUR },
  writesByAddress: { max: 3000, timeWindow: 5 * MINUTE },
  readsByAddress: { max: 60_000, timeWindow: MINUTE },
  signUpsByAddress: { max: 1500, timeWindow: HOUR },
  /** For one name from one address, so that its owner can still sign in from elsewhere. */
  wrongPasswordsByName: { max: 20, timeWindow: 15 * MINUTE },
  wrongPasswordsByAddress: { max: 2000, timeWindow: 15 * MINUTE },
} as const;

type LimitName = keyof typeof RATE_LIMITS;

/** A load balancer's checks, and files, of which one view of the map takes dozens. */
const NOT_COUNTED = new Set(['/health', WEB_APP_ROUTE, getTileFileRoute.path]);

/** For each limit, how many accounts or addresses are remembered. */
const REMEMBERED_KEYS = 100_000;

/** Recognised by its fields, so that every form with a password is covered, HTML ones too. */
const passwordForm = z.object({ password: z.string(), name: z.string().catch('') });

/** The API's call, and a page's form. */
const SIGN_UP_PATHS = /^\/api\/accounts$|\/sign-up$/;

function limitsFor(request: FastifyRequest): LimitName[] {
  const { method, body, user } = request;
  if (method === 'GET' || method === 'HEAD') return [user ? 'readsByAccount' : 'readsByAddress'];
  if (routeName(request) === searchPeopleRoute.path) return ['nameSearchesByAccount'];
  if (SIGN_UP_PATHS.test(routeName(request))) return ['signUpsByAddress'];
  if (!passwordForm.safeParse(body).success) return [user ? 'writesByAccount' : 'writesByAddress'];
  return ['wrongPasswordsByName', user ? 'writesByAccount' : 'wrongPasswordsByAddress'];
}

function keyFor(limit: LimitName, request: FastifyRequest): string {
  const address = normalizeIP(request.ip ?? '');
  if (limit.endsWith('ByAddress')) return address;
  // Signing in with a token at hand is still a guess at the name in the form.
  const signsIn =
    limit === 'wrongPasswordsByName' && request.routeOptions.config.route?.access === 'public';
  if (request.user && !signsIn) return request.user.id;
  const { name } = passwordForm.parse(request.body);
  return `${address} ${nameKey(name.trim().slice(0, 2 * TEXT_LENGTHS.name))}`;
}

export async function addRateLimits(app: FastifyInstance): Promise<void> {
  await app.register(fastifyRateLimit, { global: false });
  const counters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => {
      const keyGenerator = (request: FastifyRequest) => keyFor(name as LimitName, request);
      const options = { ...limit, keyGenerator, cache: REMEMBERED_KEYS };
      return [name, app.createRateLimit(options)];
    }),
  ) as Record<LimitName, ReturnType<typeof app.createRateLimit>>;

  /** By name and address, the end of the last check of a password that is waiting or running. */
  const lastChecks = new Map<string, Promise<void>>();
  /** A check ends once it is decided, since its reply may never be read. */
  const onDecided = new WeakMap<FastifyRequest, (status: number) => void>();
  app.addHook('onSend', (request, reply, _payload, done) => {
    onDecided.get(request)?.(reply.statusCode);
    done();
  });

  async function refundUnlessWrong(request: FastifyRequest, limits: LimitName[]): Promise<void> {
    const status = await new Promise<number>((resolve) => onDecided.set(request, resolve));
    if (status === 401 || status === 403) return;
    for (const limit of limits.filter((name) => name.startsWith('wrongPasswords'))) {
      await counters[limit](request, { refund: true });
    }
  }

  async function count(request: FastifyRequest, limits: LimitName[]): Promise<void> {
    for (const limit of limits) {
      const result = await counters[limit](request);
      if (!result.isAllowed && result.isExceeded) {
        throw new Refusal('rate_limited', { retryAfterSeconds: result.ttlInSeconds });
      }
    }
  }

  app.addHook('preHandler', async (request) => {
    if (NOT_COUNTED.has(routeName(request))) return;
    const limits = limitsFor(request);
    if (!limits.includes('wrongPasswordsByName')) return count(request, limits);

    // A password counts as wrong until it proves right. Checks take turns, so right ones never add up.
    const key = keyFor('wrongPasswordsByName', request);
    const counted = Promise.resolve(lastChecks.get(key)).then(() => count(request, limits));
    const check: Promise<void> = counted
      .then(() => refundUnlessWrong(request, limits))
      // It was refused, and stays counted.
      .catch(() => undefined)
      .finally(() => lastChecks.get(key) === check && lastChecks.delete(key));
    lastChecks.set(key, check);
    return counted;
  });
}
