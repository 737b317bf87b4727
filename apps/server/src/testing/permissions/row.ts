import type { Caller, Scene, SECRETS } from './scene';

type FromScene<Value> = (scene: Scene, caller: Caller) => Value | Promise<Value>;

/** How to call one route, and who gets through. Others get 401 as a viewer, and otherwise 403. */
export interface PermissionRow {
  allowed: readonly Caller[];
  /** The record whose id fills the path. It may be made here. */
  on?: FromScene<{ id: string }>;
  query?: string | FromScene<string>;
  body?: FromScene<unknown>;
  /** What those who get through are answered, where it is not a success. */
  passes?: number;
  /** Other refusals than the usual. */
  refused?: Partial<Record<Caller, number>>;
  /** Secrets that this route gives to more callers than usual. */
  reveals?: Partial<Record<keyof typeof SECRETS, readonly Caller[]>>;
  /** It changes nothing that the next caller's outcome depends on, so the scene can stay. */
  harmless?: boolean;
}

/** By method and path, as in `GET /api/me`. */
export type PermissionRows = Record<string, PermissionRow>;
