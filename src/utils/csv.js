import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';
// A spreadsheet would run text that starts like a formula, and drop the leading zeros of a code.
const REINTERPRETED_TEXT = /^([=+\-@\t\r]|0\d+$|\d{12,}$)/;

/** Marks a decimal string as a number. Every other cell is written as text. */
export function createNumberCell(decimal) {
  return { decimal };
}

function formatCell(cell, decimalSeparator) {
  if (cell?.decimal !== undefined) return String(cell.decimal ?? '').replace('.', decimalSeparator);
  const text = String(cell ?? '');
  return REINTERPRETED_TEXT.test(text) ? `'${text}` : text;
}

/** Builds CSV that opens correctly in a spreadsheet whose locale uses `decimalSeparator`. */
export function buildCsv(rows, decimalSeparator) {
  const cells = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
  return BYTE_ORDER_MARK + Papa.unparse(cells, { delimiter: decimalSeparator === ',' ? ';' : ',' });
}
