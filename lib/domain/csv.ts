import Big from 'big.js';
import Papa from 'papaparse';

/** Pass amounts as Big or number, so that they take the file's decimal mark. */
export type CsvCell = string | number | Big | null;

// Text that a spreadsheet would run, or that would not read back as it is. A plain negative number is neither.
const NEEDS_GUARD = /^[\s'=+@]|^-(?!\d+([.,]\d+)?$)|\s$/;

/** CSV as Excel opens it: a byte-order mark, CRLF, and semicolons where the decimal mark is a comma. */
export function writeCsv(rows: CsvCell[][], decimal: string = '.'): string {
  const spell = (cell: CsvCell): string | null =>
    cell === null || typeof cell === 'string' ? cell : new Big(cell).toFixed().replace('.', decimal);
  const body = Papa.unparse(
    rows.map((row) => row.map(spell)),
    { delimiter: decimal === ',' ? ';' : ',', escapeFormulae: NEEDS_GUARD },
  );
  return `\ufeff${body}\r\n`;
}

/** A cell's text, without padding or the apostrophe that `writeCsv` guards it with. */
export const cellText = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell.slice(1)) ? cell.slice(1) : cell.trim();
