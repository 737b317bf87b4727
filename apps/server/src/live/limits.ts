/** A subscribe frame is about 200 bytes. This limit is never lifted. */
export const MAX_FRAME_BYTES = 4096;

/** Unsent bytes beyond which a reader is cut off. It resumes from its cursor. */
export const MAX_UNSENT_BYTES = 1024 * 1024;

export const FRAME_WINDOW_MS = 10_000;

export const SOCKET_LIMITS = {
  framesPerWindow: 300,
  /** A user's channel, the map, and a thread for each request that a coordinator has open. */
  subscriptions: 100,
  /** A shelter of 500 people behind one address, each with a phone and a few tabs. */
  socketsPerAddress: 2000,
  sockets: 20_000,
};
export type SocketLimits = typeof SOCKET_LIMITS;

export const NO_SOCKET_LIMITS: SocketLimits = {
  framesPerWindow: Infinity,
  subscriptions: Infinity,
  socketsPerAddress: Infinity,
  sockets: Infinity,
};
