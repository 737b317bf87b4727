import { ALERT_LIMITS } from '@relief/domain/alerts/alert';
import { decodeBuffer } from 'encoding-sniffer';
import { XMLParser } from 'fast-xml-parser';

import { Unreadable } from '../problem';

export interface XmlElement {
  /** In lower case and without its prefix, since issuers get both wrong. */
  name: string;
  attributes: Record<string, string | undefined>;
  content: (XmlElement | string)[];
}

const ATTRIBUTES = ':@';
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  maxNestedTags: ALERT_LIMITS.nesting,
});

type ParsedNode = Record<string, unknown>;

function toContent(node: ParsedNode): XmlElement | string {
  if ('#text' in node) return String(node['#text']);
  const name = Object.keys(node).find((key) => key !== ATTRIBUTES) ?? '';
  return {
    name: name.toLowerCase(),
    attributes: (node[ATTRIBUTES] ?? {}) as XmlElement['attributes'],
    content: (node[name] as ParsedNode[]).map(toContent),
  };
}

/** The parser forgives a document that was cut short, which would lose an alert's areas unseen. */
function isClosed(text: string, root: XmlElement): boolean {
  return (
    [...text.matchAll(/<\/(?:[\w.-]+:)?([\w.-]+)\s*>/g)].at(-1)?.[1]?.toLowerCase() === root.name
  );
}

/** The root element. No schema is checked, and nothing outside the bytes is ever read. */
export function parseXml(bytes: Buffer): XmlElement {
  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
  if (/<!ENTITY/i.test(text)) throw new Unreadable('entities');
  let root;
  try {
    root = (parser.parse(text) as ParsedNode[]).map(toContent).find(isElement);
  } catch {
    throw new Unreadable('not_xml');
  }
  if (!root || !isClosed(text, root)) throw new Unreadable('not_xml');
  return root;
}

function isElement(content: XmlElement | string): content is XmlElement {
  return typeof content !== 'string';
}

export function childrenOf(parent: XmlElement, name: string): XmlElement[] {
  return parent.content.filter(isElement).filter((child) => child.name === name);
}

/** The outermost elements of that name, which can be the element itself. */
export function findAll(element: XmlElement, name: string): XmlElement[] {
  if (element.name === name) return [element];
  return element.content.filter(isElement).flatMap((child) => findAll(child, name));
}

/** All the text inside, without any markup that strayed into it. */
export function textOf(content: XmlElement | string): string {
  if (!isElement(content)) return content;
  return (content.name === 'br' ? '\n' : '') + content.content.map(textOf).join('');
}

/** Empty when there is no such child. */
export function childText(parent: XmlElement, name: string): string {
  return textOf(childrenOf(parent, name)[0] ?? '').trim();
}
