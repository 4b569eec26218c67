// WebKit does not repeat a table's header when it prints, and Android's print view runs no script that could
// measure rows. So page breaks are computed here, from heights that err on the large side.

const NARROW_CHARACTERS = /[iIjl.,:;'!|·]/g;
const WIDE_CHARACTERS = /[A-ZÀ-Þ&]/g;
const FULL_WIDTH_CHARACTERS = /[mwMW@%–—\u0400-\u1fff\u2100-\uffff]/g;
const SPACE_WIDTH = 0.3;

/** An upper estimate in em, for Plus Jakarta Sans and its fallbacks. */
function estimateWordWidth(word) {
  const countMatches = (pattern) => word.match(pattern)?.length ?? 0;
  return (
    0.62 * word.length -
    0.28 * countMatches(NARROW_CHARACTERS) +
    0.14 * countMatches(WIDE_CHARACTERS) +
    0.4 * countMatches(FULL_WIDTH_CHARACTERS)
  );
}

function estimateParagraphLineCount(paragraph, lineWidth) {
  if (paragraph.length * 1.2 <= lineWidth) return 1;
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(' ')) {
    const wordWidth = estimateWordWidth(word);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    // A word that is wider than the line breaks inside, and leaves up to one character's width unused.
    const breakCount = wordWidth > lineWidth ? Math.floor(wordWidth / (lineWidth - 1)) : 0;
    lineCount += breakCount;
    usedWidth += wordWidth - breakCount * (lineWidth - 1) + SPACE_WIDTH;
  }
  return lineCount;
}

/** `lineWidth` is in em. Empty `text` takes no line. */
export function estimateLineCount(text, lineWidth) {
  if (!text) return 0;
  return text
    .split('\n')
    .reduce((sum, paragraph) => sum + estimateParagraphLineCount(paragraph, lineWidth), 0);
}

/**
 * Distributes `blocks`, which are `{ height, keepsWithNext }`, over pages. `getPageHeight(pageIndex)` is the
 * height that is available on a page.
 */
export function paginateBlocks(blocks, getPageHeight) {
  const pages = [[]];
  let usedHeight = 0;
  blocks.forEach((block, index) => {
    const requiredHeight = block.height + (block.keepsWithNext ? (blocks[index + 1]?.height ?? 0) : 0);
    const canBreak = index > 0 && !blocks[index - 1].keepsWithNext;
    if (canBreak && usedHeight + requiredHeight > getPageHeight(pages.length - 1)) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(block);
    usedHeight += block.height;
  });
  return pages;
}
