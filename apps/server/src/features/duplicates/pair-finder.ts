import { callbackKey } from '@relief/domain/duplicates/callback-key';
import type { DuplicatePair } from '@relief/domain/duplicates/routes';
import { boxAround } from '@relief/domain/geo/box';
import { distanceKm, type Point } from '@relief/domain/geo/point';
import { DISTANCES_KM } from '@relief/domain/limits';
import { isHeld, urgencyRank, type Category } from '@relief/domain/requests/vocabulary';

import type { MirroredRequest } from '../requests/index';

/** About 550 m north to south. */
const CELL_DEGREES = 0.005;
const COLUMNS = Math.round(360 / CELL_DEGREES);

/** Bounds the work for each request where thousands share a cell or a number. */
const MOST_COMPARED = 200;

interface Member extends Point {
  id: string;
  eventId: string | null;
  category: Category;
  callback: string | null;
  held: boolean;
  rank: number;
  since: number;
  /** A coordinator has looked at it and kept it. Two such requests are never paired. */
  kept: boolean;
  /** Each member pairs with one that was added earlier, so no pair is listed twice. */
  serial: number;
  followers?: Set<Member>;
}

interface Pair {
  survivor: Member;
  duplicate: Member;
  reason: DuplicatePair['reason'];
}

const cellKey = (category: Category, { lat, lng }: Point) =>
  `${category} ${Math.floor(lat / CELL_DEGREES)} ${Math.floor((lng + 180) / CELL_DEGREES) % COLUMNS}`;

function cellsAround(member: Member): Set<string> {
  const [west, south, east, north] = boxAround(member, DISTANCES_KM.duplicate);
  const corners = [south, north].flatMap((lat) => [west, east].map((lng) => ({ lat, lng })));
  return new Set([member, ...corners].map((point) => cellKey(member.category, point)));
}

const groupsOf = (member: Member) =>
  [cellKey(member.category, member), member.callback ?? []].flat();

/** The member that should survive a merge comes first. */
function bySurvival(one: Member, other: Member): number {
  return (
    Number(other.held) - Number(one.held) ||
    other.rank - one.rank ||
    one.since - other.since ||
    (one.id < other.id ? -1 : 1)
  );
}

const pairRank = ({ survivor, duplicate }: Pair) => Math.max(survivor.rank, duplicate.rank);

/** Pairs live requests of one category that share a callback number or a doorstep. */
export class PairFinder {
  private readonly members = new Map<string, Member>();
  /** By cell and by callback number, each in the order of `serial`. */
  private readonly groups = new Map<string, Set<Member>>();
  /** By the later member. */
  private readonly pairs = new Map<Member, Pair>();
  private serial = 0;

  add(row: MirroredRequest, kept: boolean): void {
    const member: Member = {
      id: row.id,
      lat: row.lat,
      lng: row.lng,
      eventId: row.event_id,
      category: row.category,
      callback: row.phone_withheld ? null : callbackKey(row.behalf_phone),
      held: isHeld(row.state),
      rank: urgencyRank(row.urgency),
      since: row.waiting_since,
      kept,
      serial: (this.serial += 1),
    };
    this.pair(member);
    this.members.set(member.id, member);
    for (const key of groupsOf(member)) {
      this.groups.set(key, (this.groups.get(key) ?? new Set<Member>()).add(member));
    }
  }

  remove(id: string): void {
    const member = this.members.get(id);
    if (!member) return;
    this.members.delete(id);
    for (const key of groupsOf(member)) {
      const group = this.groups.get(key);
      group?.delete(member);
      if (group?.size === 0) this.groups.delete(key);
    }
    const pair = this.pairs.get(member);
    for (const partner of [pair?.survivor, pair?.duplicate]) partner?.followers?.delete(member);
    this.pairs.delete(member);
    for (const follower of member.followers ?? []) this.pair(follower);
  }

  /** Most urgent first, then longest waiting. */
  list(eventId?: string): Pair[] {
    return [...this.pairs.values()]
      .filter(
        (pair) => !eventId || [pair.survivor.eventId, pair.duplicate.eventId].includes(eventId),
      )
      .sort(
        (one, other) =>
          pairRank(other) - pairRank(one) || one.duplicate.since - other.duplicate.since,
      );
  }

  /** The ids of the requests, of any category, that have this `callbackKey`. */
  withCallback(key: string): string[] {
    return [...(this.groups.get(key) ?? [])].sort(bySurvival).map(({ id }) => id);
  }

  private pair(member: Member): void {
    const { callback, category } = member;
    const byCallback =
      callback && this.earlier(member, [callback], (other) => other.category === category);
    const isClose = (other: Member) => distanceKm(member, other) <= DISTANCES_KM.duplicate;
    const partner = byCallback || this.earlier(member, cellsAround(member), isClose);
    if (!partner) return void this.pairs.delete(member);

    (partner.followers ??= new Set()).add(member);
    const [survivor, duplicate] =
      bySurvival(partner, member) < 0 ? [partner, member] : [member, partner];
    const reason = byCallback ? 'same_callback' : 'same_place';
    this.pairs.set(member, { survivor, duplicate, reason });
  }

  private earlier(member: Member, keys: Iterable<string>, matches: (other: Member) => boolean) {
    for (const key of keys) {
      let compared = 0;
      for (const other of this.groups.get(key) ?? []) {
        if (other.serial >= member.serial || (compared += 1) > MOST_COMPARED) break;
        if (!(member.kept && other.kept) && matches(other)) return other;
      }
    }
    return undefined;
  }
}
