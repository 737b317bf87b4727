import type { ClientFrame, ServerFrame } from '@relief/domain/live/frames';

import { coveringBox } from './covering-box';
import type { Subscription } from './subscription';

interface ChannelLink {
  send(frame: ClientFrame): void;
  /** Brings a subscription up to the present over HTTP. */
  catchUp(subscription: Subscription): Promise<boolean>;
}

/**
 * One channel on one socket. The server keeps a single box and cursor for it, so it starts from
 * the first listener's cursor, and any listener with another one catches up over HTTP.
 */
export class SocketChannel {
  private members: Subscription[] = [];
  /** The subscribe frame that is not answered yet. There is one at most, to match the answer. */
  private asked: { cursor: string | undefined; isOutdated: boolean } | undefined;
  private generation = 0;

  constructor(
    private readonly name: string,
    private readonly link: ChannelLink,
  ) {}

  get isIdle(): boolean {
    return this.members.length === 0 && !this.asked;
  }

  setMembers(members: Subscription[]): void {
    if (!this.keepsSubscription(members)) this.resubscribe(members);
  }

  /** Newcomers with no cursor join at the present one, if the server has nothing to change. */
  private keepsSubscription(members: Subscription[]): boolean {
    const cursor = this.members.find(({ isInStep }) => isInStep)?.cursor;
    const newcomers = members.filter((member) => !this.members.includes(member));
    if (!cursor || members.length === 0 || newcomers.some((member) => member.cursor)) return false;
    if (String(boxOf(members)) !== String(boxOf(this.members))) return false;
    for (const member of newcomers) Object.assign(member, { cursor, isInStep: true });
    this.members = members;
    return true;
  }

  private resubscribe(members: Subscription[]): void {
    this.members = members;
    this.generation += 1;
    for (const member of members) member.isInStep = false;
    if (this.asked) {
      this.asked.isOutdated = true;
    } else if (members.length === 0) {
      this.link.send({ op: 'unsubscribe', channel: this.name });
    } else {
      const cursor = members.find((member) => member.cursor)?.cursor;
      const bbox = boxOf(members);
      this.asked = { cursor, isOutdated: false };
      this.link.send({ op: 'subscribe', channel: this.name, bbox, cursor });
    }
  }

  /** Tries again to bring listeners into step whose catch-up failed. */
  repair(): void {
    if (this.asked) return;
    for (const member of this.members) {
      if (!member.isInStep && !member.isRefused) void this.catchUp(member);
    }
  }

  close(): void {
    this.generation += 1;
    for (const member of this.members) member.isInStep = false;
  }

  receive(frame: Exclude<ServerFrame, { op: 'pong' }>): void {
    const { asked, members } = this;
    if (frame.op === 'changes') {
      // Before the answer, frames belong to the earlier subscription. The new one repeats them.
      if (asked) return;
      for (const member of members) {
        if (member.isInStep) member.advance(frame.cursor, frame.changes);
        else if (!member.isEnded) member.listener.onChanges(frame.changes);
      }
      return;
    }
    this.asked = undefined;
    if (frame.op === 'reset') for (const member of members) member.cursor = undefined;
    if (frame.op === 'reset' || asked?.isOutdated) this.resubscribe(members);
    else if (frame.op === 'error') for (const member of members) member.refuse();
    else if (asked) this.start(asked.cursor, frame.cursor);
  }

  private start(askedCursor: string | undefined, answeredCursor: string): void {
    const { members, generation } = this;
    for (const member of members) {
      if (generation !== this.generation) return;
      member.isRefused = false;
      member.isInStep = member.cursor === undefined || member.cursor === askedCursor;
      if (member.isInStep) member.advance(askedCursor ?? answeredCursor, []);
      else void this.catchUp(member);
    }
  }

  private async catchUp(member: Subscription): Promise<void> {
    const { generation } = this;
    const isCaughtUp = await this.link.catchUp(member);
    if (isCaughtUp && generation === this.generation) member.isInStep = true;
  }
}

function boxOf(members: Subscription[]) {
  return coveringBox(members.map(({ listener }) => listener.box));
}
