import { strToU8, zipSync } from 'fflate';

/** `{ days }` is a date or time, as a spreadsheet stores it. */
type Cell = string | number | { days: number } | null;

const escapeXml = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function sheetXml(rows: Cell[][], texts: string[]): string {
  const cellXml = (cell: Cell, at: string) => {
    if (cell === null) return '';
    if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
    if (typeof cell === 'object') return `<c r="${at}" s="1"><v>${cell.days}</v></c>`;
    return `<c r="${at}" t="s"><v>${texts.push(cell) - 1}</v></c>`;
  };
  const lines = rows.map((row, line) => {
    const cells = row.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (line + 1)));
    return row.length > 0 ? `<row r="${line + 1}">${cells.join('')}</row>` : '';
  });
  return `<worksheet><sheetData>${lines.join('')}</sheetData></worksheet>`;
}

/** The bytes of a small .xlsx file. `parts` replace the generated ones. */
export function workbookFile(sheets: Record<string, Cell[][]>, parts: Record<string, string> = {}) {
  const texts: string[] = [];
  const names = Object.keys(sheets);
  const each = (xml: (name: string, at: number) => string) => names.map(xml).join('');
  const files = {
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [`xl/worksheets/${at}.xml`, sheetXml(rows, texts)]),
    ),
    'xl/workbook.xml': `<workbook><sheets>${each((name, at) => `<sheet name="${name}" r:id="r${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, at) => `<Relationship Id="r${at}" Target="worksheets/${at}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    'xl/sharedStrings.xml': `<sst>${texts.map((text) => `<si><t>${escapeXml(text)}</t></si>`).join('')}</sst>`,
    ...parts,
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
