// The frame of every printed document. Lengths are in millimetres.
//
// A page is a box as wide as the paper, without `@page` margins. WebKit ignores those margins and has its
// own print scale, but it shrinks wider content to the paper, so both engines draw the same geometry.
import { markup, trustMarkup } from '../../utils/html';

const POINTS_PER_MILLIMETRE = 72 / 25.4;
// Rounding can make a box of the paper's exact height overflow into an empty page.
const PAGE_HEIGHT_TOLERANCE = 1;
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN'];

export const PAPER_SIZES = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
};

export function getDefaultPaper(currency) {
  return LETTER_CURRENCIES.includes(currency) ? 'letter' : 'a4';
}

/** Stored images have no file extension, so the type is read from the first bytes. */
export function buildImageUri(base64) {
  const signatures = { iVBOR: 'png', UklGR: 'webp' };
  return `data:image/${signatures[base64.slice(0, 5)] ?? 'jpeg'};base64,${base64}`;
}

function buildFontFace({ weight, base64 }) {
  return `@font-face { font-family: Document; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${base64}); }`;
}

/**
 * Returns a job for `services.printer`, without its `name`.
 *
 * @param {{ weight: number, base64: string }[]} options.fonts
 * @param {object[]} options.pages The `markup` of each page.
 */
export function buildPrintJob({ title, language, paper, fonts, css, pages }) {
  const { width, height } = PAPER_SIZES[paper];
  const styleSheet = `
    ${fonts.map(buildFontFace).join('\n')}
    @page { size: ${width}mm ${height}mm; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font-family: Document, sans-serif; font-variant-ligatures: none; overflow-wrap: anywhere;
      text-rendering: geometricPrecision; word-spacing: 0.25mm; }
    .page { position: relative; width: ${width}mm; min-height: ${height - PAGE_HEIGHT_TOLERANCE}mm; }
    .page + .page { break-before: page; }
    ${css}`;
  const body = pages.map((page) => markup`<section class="page">${page}</section>`);
  return {
    html: markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${title}</title>
      <style>${trustMarkup(styleSheet)}</style></head><body>${body}</body></html>`.source,
    width: Math.round(width * POINTS_PER_MILLIMETRE),
    height: Math.round(height * POINTS_PER_MILLIMETRE),
  };
}
