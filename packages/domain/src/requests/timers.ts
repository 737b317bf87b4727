import { PERIODS } from '../limits';
import { isHeld, type RequestState } from './vocabulary';

/** Server times, in milliseconds. */
interface RequestClocks {
  state: RequestState;
  /** The last change of state or sign of life from the owner. */
  activeAt: number;
  /** The last change of state or check-in by the responder. */
  progressAt: number;
  closedAt: number | null;
  warned: boolean;
  faded: boolean;
}

export interface RequestTimer {
  kind: 'warn' | 'expire' | 'lapse' | 'fade';
  dueAt: number;
}

/** What happens to a request next if nobody touches it. */
export function nextTimer(clocks: RequestClocks): RequestTimer | null {
  if (clocks.state === 'open') {
    return clocks.warned
      ? { kind: 'expire', dueAt: clocks.activeAt + PERIODS.requestExpiry }
      : { kind: 'warn', dueAt: clocks.activeAt + PERIODS.requestWarning };
  }
  if (isHeld(clocks.state)) {
    return { kind: 'lapse', dueAt: clocks.progressAt + PERIODS.claimWithoutProgress };
  }
  if (clocks.faded || clocks.closedAt === null) return null;
  return { kind: 'fade', dueAt: clocks.closedAt + PERIODS.postFade };
}
