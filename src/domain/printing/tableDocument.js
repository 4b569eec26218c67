// A branded document around one table: a count, a stock list or a temperature log. Lengths are in millimetres.
import { buildPrintJob, PAPER_SIZES } from './pages';
import { estimateLineCount, paginateBlocks } from './pagination';
import { markup } from '../../utils/html';

const MARGIN = 14;
const FONT_SIZE = 3;
const DETAIL_FONT_SIZE = 2.6;
const LINE_HEIGHT = 4;
const CELL_PADDING = { horizontal: 2, vertical: 1.3 };
const ROW_BORDER = 0.3;
const FACT_COLUMN_COUNT = 4;
const HEIGHTS = { letterhead: 24, title: 13, figures: 22, fact: 7, signature: 40, footer: 9 };

/**
 * @typedef {object} TableDocument
 * @property {string} title
 * @property {string} subtitle
 * @property {{ label: string, value: string }[]} facts
 * @property {{ label: string, value: string }[]} figures Up to four.
 * @property {{ heading: string, width: number, isNumeric?: boolean }[]} columns `width` is relative.
 * @property {Row[]} rows
 * @property {{ label: string, caption: string, imageUri?: string, placeholder?: string }} [signature]
 *
 * @typedef {object} Row
 * @property {'line' | 'section' | 'note' | 'total'} kind With fewer cells than columns, the first spans the rest.
 * @property {(string | { text: string, detail?: string, isFlagged?: boolean })[]} cells
 */

function buildCss(colors) {
  return `
    .page { padding: ${MARGIN}mm ${MARGIN}mm ${MARGIN + HEIGHTS.footer}mm; color: ${colors.text};
      font-size: ${FONT_SIZE}mm; line-height: ${LINE_HEIGHT}mm; font-variant-numeric: tabular-nums; }
    small { display: block; font-size: ${DETAIL_FONT_SIZE}mm; font-weight: 400; color: ${colors.secondary}; }
    .clipped { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
    .letterhead { height: ${HEIGHTS.letterhead - 6}mm; margin-bottom: 6mm; padding: 0 4mm; display: flex;
      align-items: center; gap: 4mm; border-radius: 4mm; background: ${colors.brand}; color: ${colors.onBrand};
      font-size: 4.6mm; line-height: 7mm; font-weight: 700; }
    .letterhead img { height: 12mm; max-width: 44mm; padding: 1.2mm; border-radius: 2.6mm; object-fit: contain;
      background: ${colors.paper}; }
    .title { height: ${HEIGHTS.title}mm; font-size: 6.4mm; line-height: 9mm; font-weight: 700; }
    .title span { font-weight: 400; color: ${colors.secondary}; }
    .facts { display: flex; flex-wrap: wrap; font-weight: 700; }
    .facts div { width: ${100 / FACT_COLUMN_COUNT}%; padding: 0 3mm ${HEIGHTS.fact - LINE_HEIGHT}mm 0; }
    .figures { display: flex; gap: 3mm; height: ${HEIGHTS.figures}mm; padding: 1mm 0 5mm; }
    .figures > div { flex: 1; min-width: 0; padding: 2.6mm 3.4mm; border-radius: 3mm; background: ${colors.primarySoft}; }
    .figures b { font-size: 4.6mm; line-height: 7mm; color: ${colors.primary}; }
    table { width: 100%; table-layout: fixed; border-spacing: 0; }
    tr { break-inside: avoid; }
    th, td { padding: ${CELL_PADDING.vertical}mm ${CELL_PADDING.horizontal}mm; text-align: left; vertical-align: top;
      white-space: pre-line; border-bottom: ${ROW_BORDER}mm solid ${colors.border}; }
    th { color: ${colors.primary}; border-color: ${colors.primary}; vertical-align: bottom; }
    .numeric { text-align: right; }
    .flagged { color: ${colors.danger}; font-weight: 700; }
    .section td { font-weight: 700; background: ${colors.background}; }
    .noted td { border-color: transparent; }
    .note td { background: ${colors.warningSoft}; }
    .total td { font-weight: 700; border-color: ${colors.primary}; }
    .signature { width: 90mm; height: ${HEIGHTS.signature}mm; padding-top: 6mm; break-inside: avoid; }
    .signature .pad { height: 23mm; margin-bottom: 1.5mm; display: flex; align-items: flex-end;
      border-bottom: ${ROW_BORDER}mm solid ${colors.text}; }
    .signature img { max-width: 100%; max-height: 22mm; }
    footer { position: absolute; left: ${MARGIN}mm; right: ${MARGIN}mm; bottom: ${MARGIN - 3}mm; display: flex;
      justify-content: space-between; gap: 8mm; }
    footer small:last-child { flex: none; }`;
}

/** Collapses runs of line breaks, which would print as blank space. */
function normaliseCell(cell) {
  const { text, ...options } = typeof cell === 'object' && cell !== null ? cell : { text: cell };
  return { ...options, text: (text ?? '').replace(/\s*[\r\n]\s*/g, '\n') };
}

function estimateRowHeight(cells, widths) {
  const lineCounts = cells.map(({ text, detail }, index) => {
    const width = widths[index] - 2 * CELL_PADDING.horizontal;
    return estimateLineCount(text, width / FONT_SIZE) + estimateLineCount(detail, width / DETAIL_FONT_SIZE);
  });
  return Math.max(...lineCounts) * LINE_HEIGHT + 2 * CELL_PADDING.vertical + ROW_BORDER;
}

function estimateIntroductionHeight({ facts }, contentWidth) {
  const lineWidth = (contentWidth / FACT_COLUMN_COUNT - 3) / FONT_SIZE;
  const lineCount = Math.max(...facts.map((fact) => estimateLineCount(fact.value, lineWidth)));
  const factsHeight = Math.ceil(facts.length / FACT_COLUMN_COUNT) * (HEIGHTS.fact + lineCount * LINE_HEIGHT);
  return HEIGHTS.letterhead + HEIGHTS.title + factsHeight + HEIGHTS.figures;
}

function buildRowBlock(row, nextRow, { columns, widths }) {
  const cells = row.cells.map(normaliseCell);
  const span = columns.length - cells.length + 1;
  const spanWidth = widths.slice(0, span).reduce((sum, width) => sum + width);
  const hasNote = nextRow?.kind === 'note';
  const renderCell = ({ text, detail, isFlagged }, index) => {
    const isNumeric = index > 0 && columns[span - 1 + index].isNumeric;
    const classNames = [isNumeric ? 'numeric' : '', isFlagged ? 'flagged' : ''].join(' ');
    return markup`<td class="${classNames}" colspan="${index === 0 ? span : 1}">${text}${detail ? markup`<small>${detail}</small>` : null}</td>`;
  };
  return {
    height: estimateRowHeight(cells, [spanWidth, ...widths.slice(span)]),
    keepsWithNext: row.kind === 'section' || hasNote,
    content: markup`<tr class="${row.kind}${hasNote ? ' noted' : ''}">${cells.map(renderCell)}</tr>`,
  };
}

function renderIntroduction({ title, subtitle, facts, figures }, { name, logoUri }) {
  return markup`
    <div class="letterhead">${logoUri ? markup`<img alt="" src="${logoUri}">` : null}<div class="clipped">${name}</div></div>
    <h1 class="title clipped">${title} <span>${subtitle}</span></h1>
    <div class="facts">${facts.map(({ label, value }) => markup`<div><small class="clipped">${label}</small>${value}</div>`)}</div>
    <div class="figures">${figures.map(({ label, value }) => markup`<div><small class="clipped">${label}</small><b>${value}</b></div>`)}</div>`;
}

function renderSignature({ label, caption, imageUri, placeholder }) {
  const content = imageUri ? markup`<img alt="" src="${imageUri}">` : markup`<small>${placeholder}</small>`;
  return markup`<div class="signature"><div class="pad">${content}</div><b>${label}</b><small>${caption}</small></div>`;
}

/**
 * @param {TableDocument} document
 * @param {{ name: string, logoUri?: string, colors: object }} options.brand
 * @param {(pageNumber: number, pageCount: number) => string} options.formatPageNumber
 */
export function buildTableDocumentJob(document, { brand, formatPageNumber, ...jobOptions }) {
  const { columns, rows, signature } = document;
  const paperSize = PAPER_SIZES[jobOptions.paper];
  const contentWidth = paperSize.width - 2 * MARGIN;
  const totalWidth = columns.reduce((sum, column) => sum + column.width, 0);
  const widths = columns.map((column) => (column.width / totalWidth) * contentWidth);
  const headings = columns.map((column) => ({ text: column.heading }));
  const bodyHeight = paperSize.height - 2 * MARGIN - HEIGHTS.footer - estimateRowHeight(headings, widths) - 2;

  const blocks = rows.map((row, index) => buildRowBlock(row, rows[index + 1], { columns, widths }));
  // The signature stays on the page of the last row, so that it never stands alone.
  if (signature && blocks.length > 0) blocks[blocks.length - 1].height += HEIGHTS.signature;
  const pages = paginateBlocks(blocks, (pageIndex) =>
    pageIndex === 0 ? bodyHeight - estimateIntroductionHeight(document, contentWidth) : bodyHeight,
  );

  const title = `${document.title} · ${document.subtitle}`;
  const headingCells = columns.map(
    ({ heading, isNumeric }, index) =>
      markup`<th class="${isNumeric ? 'numeric' : ''}" style="width: ${widths[index].toFixed(2)}mm">${heading}</th>`,
  );
  const renderPage = (pageBlocks, pageIndex) => markup`
    ${pageIndex === 0 ? renderIntroduction(document, brand) : null}
    <table><thead><tr>${headingCells}</tr></thead><tbody>${pageBlocks.map((block) => block.content)}</tbody></table>
    ${signature && pageIndex === pages.length - 1 ? renderSignature(signature) : null}
    <footer><small class="clipped">${brand.name} · ${title}</small><small>${formatPageNumber(pageIndex + 1, pages.length)}</small></footer>`;
  return buildPrintJob({ ...jobOptions, title, css: buildCss(brand.colors), pages: pages.map(renderPage) });
}
