import * as z from 'zod';

/** Where the browser's map gets its streets. The bundled base map lies under all three. */
export const streetMapSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('none') }),
  /** A Protomaps extract on this server. */
  z.object({ source: z.literal('file'), path: z.string() }),
  /** A MapLibre style on someone else's server. */
  z.object({ source: z.literal('online'), styleUrl: z.string() }),
]);
export type StreetMap = z.output<typeof streetMapSchema>;

export const NO_STREETS: StreetMap = { source: 'none' };
