import { Refusal } from '@relief/domain/errors';
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
} from '@relief/domain/imports/vocabulary';

import { keywordOf } from './cells/keywords';
import { COLUMN_NAMES } from './column-names';

/** From field to the position of its column. */
export type Columns = Partial<Record<ImportField, number>>;
type Chosen = Record<string, string>;

/** Each line needs one of its fields. */
const REQUIRED: Record<ImportKind, ImportField[][]> = {
  addresses: [['street'], ['lat'], ['lng']],
  places: [['name'], ['lat', 'address']],
  requests: [
    ['description', 'category', 'notes'],
    ['address', 'lat', 'town', 'postcode', 'phone'],
  ],
};

/** "Latitude (deg)" is a latitude. */
function headerKey(header: string): string {
  return keywordOf(header.replace(/\s*[([].*[)\]]$/, ''));
}

export function recogniser(kind: ImportKind, chosen: Chosen = {}): (header: string) => boolean {
  const usual = IMPORT_FIELDS[kind].flatMap((field) => COLUMN_NAMES[field].split(' '));
  const known = new Set([...usual, ...Object.values(chosen).map(headerKey)].filter(Boolean));
  return (header) => known.has(headerKey(header));
}

/** A field may be named as a column would be: `--column city=Ort` means the town. */
function fieldNamed(kind: ImportKind, name: string): ImportField {
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  const field =
    fields.find((one) => one === name) ??
    fields.find((one) => COLUMN_NAMES[one].split(' ').includes(keywordOf(name)));
  if (field) return field;
  throw new Refusal('option_unknown', { values: { value: name, choices: fields.join(', ') } });
}

function positionOf(headers: string[], header: string): number {
  const exact = headers.indexOf(header);
  const at = exact >= 0 ? exact : headers.findIndex((one) => keywordOf(one) === keywordOf(header));
  if (at >= 0) return at;
  throw new Refusal('column_unknown', { values: { header, headers: headers.join(', ') } });
}

/** The user's choices, and for the other fields the columns that have a usual name. */
export function mapColumns(kind: ImportKind, headers: string[], chosen: Chosen = {}): Columns {
  const columns: Columns = {};
  for (const [name, header] of Object.entries(chosen)) {
    columns[fieldNamed(kind, name)] = header ? positionOf(headers, header) : undefined;
  }
  const taken = Object.values(columns);
  const keys = headers.map((header, at) => (taken.includes(at) ? '' : headerKey(header)));
  for (const field of IMPORT_FIELDS[kind]) {
    const name = COLUMN_NAMES[field].split(' ').find((usual) => keys.includes(usual));
    if (name && !(field in columns)) columns[field] = keys.indexOf(name);
  }
  return columns;
}

export function missingField(kind: ImportKind, columns: Columns): ImportField | undefined {
  const has = (field: ImportField) => columns[field] !== undefined;
  if (has('lat') !== has('lng')) return has('lat') ? 'lng' : 'lat';
  return REQUIRED[kind].find((fields) => !fields.some(has))?.[0];
}
