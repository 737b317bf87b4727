import * as z from 'zod';

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
/** A host and an optional port. A name and password before them could disguise the real host. */
const ORIGIN = /^https?:\/\/([a-z\d.-]+|\[[\da-f:.]+\])(:\d{1,5})?(?=[/?#]|$)/i;
const LOCAL_HOST = /^(localhost|[\d.]+|\[.+\]|[a-z\d.-]+\.local)(:\d+)?(\/|$)/i;

/**
 * The origin of an address as someone types or pastes it. Without a scheme it is HTTPS, except for
 * a numeric or `.local` host, which is a shelter's laptop and has no certificate.
 */
export function toServerOrigin(typed: string): string | undefined {
  const address = typed.trim();
  const scheme = LOCAL_HOST.test(address) ? 'http://' : 'https://';
  return ORIGIN.exec(HAS_SCHEME.test(address) ? address : scheme + address)?.[0].toLowerCase();
}

export const serverForm = z.object({
  address: z.string().transform(toServerOrigin).pipe(z.string('server.invalid')),
});
