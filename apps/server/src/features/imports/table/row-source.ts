export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** How much of the file has been read, from 0 to 1. */
  fraction: number;
}

/** One way to read a file: a sheet of a workbook, or a CSV file with one separator. */
export interface RowSource {
  sheet?: string;
  rows(): AsyncGenerator<TableRow>;
}
