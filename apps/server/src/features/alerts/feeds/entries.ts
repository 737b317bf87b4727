import { createHash } from 'node:crypto';

import { childrenOf, findAll, textOf, type XmlElement } from '../cap/xml';
import { Unreadable } from '../problem';

/** By the root element: Atom, RSS 2 and RSS 1. */
const ENTRY_NAMES = new Map([
  ['feed', 'entry'],
  ['rss', 'item'],
  ['rdf', 'item'],
]);

export interface FeedEntry {
  /** Changes whenever anything in the entry does. */
  fingerprint: string;
  element: XmlElement;
  /** Where its alert is. Null if the entry holds the alert itself, or names none. */
  link: URL | null;
}

function linkOf(entry: XmlElement, base: URL): URL | null {
  const links = [...childrenOf(entry, 'link'), ...childrenOf(entry, 'enclosure')];
  const link =
    links.find(({ attributes }) => /\bcap\b|common-alerting/.test(attributes.type ?? '')) ??
    links.find(({ attributes }) => attributes.type?.endsWith('/xml')) ??
    links.find(({ attributes }) => (attributes.rel ?? 'alternate') === 'alternate');
  const address = link && (link.attributes.href ?? link.attributes.url ?? textOf(link).trim());
  return address && URL.canParse(address, base.href) ? new URL(address, base) : null;
}

export function entriesOf(feed: XmlElement, base: URL): FeedEntry[] {
  const name = ENTRY_NAMES.get(feed.name);
  if (!name) throw new Unreadable('not_a_feed');
  return findAll(feed, name).map((element) => ({
    fingerprint: createHash('sha256').update(JSON.stringify(element)).digest('base64url'),
    element,
    link: findAll(element, 'alert').length > 0 ? null : linkOf(element, base),
  }));
}
