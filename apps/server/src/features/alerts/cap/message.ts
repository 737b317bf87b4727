import type { Severity } from '@relief/domain/alerts/alert';
import type { Shape } from '@relief/domain/alerts/shape';

/** One `<info>` block: an alert in one language, for some of its areas. Times are milliseconds. */
export interface CapInfo {
  language: string;
  issuer: string;
  event: string;
  headline: string;
  description: string;
  instruction: string;
  web: string | null;
  severity: Severity;
  allClear: boolean;
  area: string;
  /** Positions in the message's `shapes`. */
  shapes: number[];
  startsAt: number;
  onset: number | null;
  expires: number | null;
  endsAt: number;
}

export interface CapReference {
  sender: string;
  identifier: string;
}

export interface CapMessage extends CapReference {
  sent: number;
  /** These three are in lower case. */
  status: string;
  scope: string;
  type: string;
  references: CapReference[];
  infos: CapInfo[];
  /** Each once, though every language repeats them. */
  shapes: Shape[];
}
