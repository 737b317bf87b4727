import { posix } from 'node:path';

import { Refusal } from '@relief/domain/errors';
import { IMPORT_LIMITS } from '@relief/domain/imports/vocabulary';
import { isDateFormat } from 'numfmt';

import type { TableFile } from './table-file';
import { readPart, type XmlReader } from './workbook-parts';

/** What the sheets of an .xlsx file share. */
export interface Workbook {
  sheets: { name: string; part: string }[];
  texts: string[];
  /** For each cell style, whether it shows a number as a date or time. */
  dateStyles: boolean[];
  /** Older Macs count days from 1904. */
  countsFrom1904: boolean;
}

/** The built-in formats that are dates or times, the East Asian ones included. */
function isBuiltInDate(id: number): boolean {
  return (
    (id >= 14 && id <= 22) ||
    (id >= 27 && id <= 36) ||
    (id >= 45 && id <= 58 && id !== 48 && id !== 49)
  );
}

/** Collects the text of `t` and `v` elements, without the pronunciation guides of Japanese cells. */
export function textCollector(): Required<XmlReader> & { take(): string } {
  let collected = '';
  let isInText = false;
  let isInGuide = false;
  return {
    open(tag) {
      isInGuide ||= tag === 'rPh';
      isInText = !isInGuide && (tag === 't' || tag === 'v');
    },
    text(text) {
      if (isInText) collected += text;
    },
    close(tag) {
      isInText = false;
      if (tag === 'rPh') isInGuide = false;
    },
    take() {
      // Excel writes a carriage return as _x000D_.
      const text = collected.replace(/_x([\dA-F]{4})_/g, (_, code: string) =>
        String.fromCharCode(Number.parseInt(code, 16)),
      );
      collected = '';
      // A copy: a slice would keep the whole piece of XML that it came from in memory.
      return Buffer.from(text).toString();
    },
  };
}

async function readTexts(file: TableFile): Promise<string[]> {
  const texts: string[] = [];
  const collector = textCollector();
  await readPart(file, 'xl/sharedStrings.xml', {
    ...collector,
    close: (tag) => (tag === 'si' ? texts.push(collector.take()) : collector.close(tag)),
  });
  return texts;
}

async function readDateStyles(file: TableFile): Promise<boolean[]> {
  const formats = new Map<string | undefined, string | undefined>();
  const styles: boolean[] = [];
  let isInCellStyles = false;
  await readPart(file, 'xl/styles.xml', {
    open(tag, { numFmtId, formatCode }) {
      if (tag === 'numFmt') formats.set(numFmtId, formatCode);
      if (tag === 'cellXfs') isInCellStyles = true;
      if (tag !== 'xf' || !isInCellStyles) return;
      const format = formats.get(numFmtId);
      styles.push(format ? isDateFormat(format) : isBuiltInDate(Number(numFmtId)));
    },
    close(tag) {
      if (tag === 'cellXfs') isInCellStyles = false;
    },
  });
  return styles;
}

export async function readWorkbook(file: TableFile): Promise<Workbook> {
  const parts = new Map<string | undefined, string>();
  await readPart(file, 'xl/_rels/workbook.xml.rels', {
    open: (_, { Id, Target }) => Target && parts.set(Id, posix.resolve('/xl', Target).slice(1)),
  });
  const sheets: Workbook['sheets'] = [];
  let countsFrom1904 = false;
  await readPart(file, 'xl/workbook.xml', {
    open(tag, { name = '', state = 'visible', date1904, 'r:id': partId }) {
      if (tag === 'workbookPr') countsFrom1904 = date1904 === '1' || date1904 === 'true';
      const part = tag === 'sheet' && state === 'visible' && parts.get(partId);
      if (part) sheets.push({ name, part });
    },
  });
  if (sheets.length === 0 || sheets.length > IMPORT_LIMITS.sheets) {
    throw new Refusal('file_not_a_workbook');
  }
  const texts = await readTexts(file);
  const dateStyles = await readDateStyles(file);
  return { sheets, texts, dateStyles, countsFrom1904 };
}
