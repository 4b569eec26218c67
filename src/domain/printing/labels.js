// Label sheets. Lengths are in millimetres.
import QRCode from 'qrcode';

import { buildPrintJob, PAPER_SIZES } from './pages';
import { markup, trustMarkup } from '../../utils/html';
import { createDecimalSchema } from '../inputs';

export const MAX_LABEL_COUNT = 1000;
const MAX_COPY_COUNT = 99;
/** Encoding one QR code takes about 5 ms on Hermes. */
const CODES_PER_TASK = 10;
const INTERNAL_CODE_PREFIX = 'PU-';
/** The white border that ISO 18004 requires around a QR code, in modules. */
const QUIET_ZONE_MODULES = 4;
/** The height that text leaves free, because printers feed sheets with an offset. */
const VERTICAL_CLEARANCE = 6;
export const LABEL_LINE_HEIGHT = 1.25;

/** By Avery product number. The grid is centred on the paper, and `gap` separates its columns. */
export const LABEL_FORMATS = {
  L7160: { paper: 'a4', columnCount: 3, rowCount: 7, width: 63.5, height: 38.1, gap: 2.54 },
  L7163: { paper: 'a4', columnCount: 2, rowCount: 7, width: 99.1, height: 38.1, gap: 2.5 },
  5160: { paper: 'letter', columnCount: 3, rowCount: 10, width: 66.675, height: 25.4, gap: 3.175 },
  5163: { paper: 'letter', columnCount: 2, rowCount: 5, width: 101.6, height: 50.8, gap: 4.763 },
};
export const DEFAULT_LABEL_FORMATS = { a4: 'L7160', letter: '5160' };

export const copyCountSchema = createDecimalSchema({
  min: 0,
  max: MAX_COPY_COUNT,
  decimals: 0,
  rangeMessage: 'labels.copyCountRange',
  decimalsMessage: 'labels.copyCountRange',
});

export function limitCopyCount(copyCount) {
  return Math.min(copyCount, MAX_COPY_COUNT);
}

/**
 * Prefers a code that stands for one piece. An article without a barcode gets an internal one, which `isNew`
 * marks. It derives from the article's id, so two offline phones print the same code.
 */
export function getLabelCode({ id, barcodes, barcodePieceCounts }) {
  const code = barcodes.find((barcode) => !barcodePieceCounts[barcode]) ?? barcodes[0];
  return code === undefined
    ? { code: INTERNAL_CODE_PREFIX + id.slice(-12).toUpperCase(), pieceCount: 1, isNew: true }
    : { code, pieceCount: barcodePieceCounts[code] ?? 1, isNew: false };
}

export function countPositions({ columnCount, rowCount }) {
  return columnCount * rowCount;
}

/** The offset of the label at `positionIndex` from the paper's top left corner. */
export function getLabelOffset({ paper, columnCount, rowCount, width, height, gap }, positionIndex) {
  const left = (PAPER_SIZES[paper].width - columnCount * (width + gap) + gap) / 2;
  const top = (PAPER_SIZES[paper].height - rowCount * height) / 2;
  return {
    left: left + (positionIndex % columnCount) * (width + gap),
    top: top + Math.floor(positionIndex / columnCount) * height,
  };
}

/** The layout inside a label, for the preview and for print. `codeSize` includes the quiet zone. */
export function getLabelLayout({ width, height }) {
  const codeSize = Math.min(height - 1.5, width * 0.42);
  const nameSize = Math.min((width - codeSize) / 11.5, height / 8.4);
  const detailSize = Math.max(2.3, nameSize * 0.72);
  const nameHeight = height - VERTICAL_CLEARANCE - 2 * detailSize * LABEL_LINE_HEIGHT;
  return {
    codeSize,
    nameSize,
    detailSize,
    nameLineCount: Math.floor(nameHeight / (nameSize * LABEL_LINE_HEIGHT)),
  };
}

/** Returns one array per sheet, by position. The first `skipCount` positions, already used, are null. */
export function distributeLabels(labels, format, skipCount) {
  const positionCount = countPositions(format);
  const positions = [
    ...Array(skipCount).fill(null),
    ...labels.flatMap((label) => Array(label.copyCount).fill(label)),
  ];
  return Array.from({ length: Math.ceil(positions.length / positionCount) }, (_, index) =>
    positions.slice(index * positionCount, (index + 1) * positionCount),
  );
}

function buildCss(format) {
  const { codeSize, nameSize, detailSize, nameLineCount } = getLabelLayout(format);
  return `
    .label { position: absolute; width: ${format.width}mm; height: ${format.height}mm; padding: 0 2.5mm 0 0.5mm;
      display: flex; align-items: center; overflow: hidden; color: #000; line-height: ${LABEL_LINE_HEIGHT}; font-size: ${detailSize}mm; }
    .label svg { flex: none; width: ${codeSize}mm; height: ${codeSize}mm; }
    .label div { min-width: 0; }
    .label b, .label p { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; }
    .label b { -webkit-line-clamp: ${nameLineCount}; font-size: ${nameSize}mm; }
    .label p { -webkit-line-clamp: 1; margin-top: 0.6mm; }`;
}

/** Maps each code to its SVG. Yields to the event loop between batches, so that the screen stays responsive. */
async function drawCodes(codes) {
  const drawings = new Map();
  for (const code of codes) {
    drawings.set(code, trustMarkup(await QRCode.toString(code, { type: 'svg', margin: QUIET_ZONE_MODULES })));
    if (drawings.size % CODES_PER_TASK === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  return drawings;
}

/** `labels` are `{ code, name, pack, copyCount }`. The other options are those of `buildPrintJob`. */
export async function buildLabelJob(labels, { format, skipCount, ...jobOptions }) {
  const drawings = await drawCodes(labels.map((label) => label.code));

  function renderLabel(label, positionIndex) {
    if (!label) return null;
    const { left, top } = getLabelOffset(format, positionIndex);
    return markup`<div class="label" style="left: ${left.toFixed(2)}mm; top: ${top.toFixed(2)}mm">
      ${drawings.get(label.code)}<div><b>${label.name}</b><p>${label.pack}</p><p>${label.code}</p></div></div>`;
  }

  const pages = distributeLabels(labels, format, skipCount).map((sheet) => sheet.map(renderLabel));
  return buildPrintJob({ ...jobOptions, paper: format.paper, css: buildCss(format), pages });
}
