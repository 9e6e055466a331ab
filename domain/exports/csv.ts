import { unparse } from 'papaparse';

export type CsvCell = string | number | null;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^\s*[=+\-@]/;

function formatCell(cell: CsvCell, decimalSeparator: string): string {
  if (typeof cell === 'number') return String(cell).replace('.', decimalSeparator);
  return cell !== null && FORMULA_START.test(cell) ? `'${cell}` : (cell ?? '');
}

/**
 * Returns the file that a spreadsheet with `decimalSeparator` opens correctly. Where that is a
 * comma, Excel expects semicolons between cells, and would read 32.5 as text or as a date.
 */
export function buildCsv(rows: readonly CsvCell[][], decimalSeparator: string): string {
  const cells = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return `${BYTE_ORDER_MARK}${unparse(cells, { delimiter, newline: '\r\n' })}\r\n`;
}
