import { buildLabelJob, distributeLabels, getLabelCode, getLabelOffset, LABEL_FORMATS } from './labels';
import { estimateLineCount, paginateBlocks } from './pagination';
import { buildTableDocumentJob } from './tableDocument';
import { parseBarcode } from '../barcode';

const JOB_OPTIONS = { language: 'en', fonts: [] };
const MARKUP_TEXT = '</title><script>"&\'';
const ESCAPED_TEXT = '&lt;/title&gt;&lt;script&gt;&quot;&amp;&#39;';

const countOccurrences = (text, part) => text.split(part).length - 1;

describe('labels', () => {
  const article = { id: '0b0e6a52-7d11-4c55-9a43-5f1e2d3c4b5a', barcodes: [], barcodePieceCounts: {} };

  it('prints the code of a piece rather than of a case, as it was assigned', () => {
    const codes = {
      barcodes: ['14012345000013', '012345678905'],
      barcodePieceCounts: { 14012345000013: 12 },
    };
    expect(getLabelCode({ ...article, ...codes })).toEqual({
      code: '012345678905',
      pieceCount: 1,
      isNew: false,
    });
  });

  it('derives an internal code that a scan reads unchanged', () => {
    const { code, isNew } = getLabelCode(article);
    expect([parseBarcode({ data: code, type: 'qr' }).code, isNew]).toEqual(['PU-5F1E2D3C4B5A', true]);
  });

  it('continues on a second sheet after the skipped positions', () => {
    const sheets = distributeLabels([{ copyCount: 2 }, { copyCount: 1 }], LABEL_FORMATS.L7160, 19);
    expect(sheets.map((sheet) => [sheet.length, sheet.filter(Boolean).length])).toEqual([
      [21, 2],
      [1, 1],
    ]);
  });

  it.each([
    ['L7160', 0, '7.2', '15.2'],
    ['L7160', 20, '139.3', '243.8'],
    ['5160', 0, '4.8', '12.7'],
    ['5163', 3, '110.3', '63.5'],
  ])('positions a label of %s at index %i', (formatId, index, expectedLeft, expectedTop) => {
    const { left, top } = getLabelOffset(LABEL_FORMATS[formatId], index);
    expect([left.toFixed(1), top.toFixed(1)]).toEqual([expectedLeft, expectedTop]);
  });

  it('escapes the title, name, pack and code', async () => {
    const label = { code: MARKUP_TEXT, name: MARKUP_TEXT, pack: MARKUP_TEXT, copyCount: 1 };
    const options = { ...JOB_OPTIONS, title: MARKUP_TEXT, format: LABEL_FORMATS.L7160, skipCount: 0 };
    const { html } = await buildLabelJob([label], options);
    expect([countOccurrences(html, ESCAPED_TEXT), countOccurrences(html, '<script')]).toEqual([4, 0]);
  });
});

describe('pagination', () => {
  it('counts line breaks, wrapped words and a word that is wider than the line', () => {
    const texts = ['', 'Gin', 'Gin\nRum', 'Butter unsalted organic', 'W'.repeat(20)];
    expect(texts.map((text) => estimateLineCount(text, 8))).toEqual([0, 1, 2, 3, 4]);
  });

  it('moves a heading to the page of its first row', () => {
    const blocks = [{ height: 5 }, { height: 3, keepsWithNext: true }, { height: 5 }];
    expect(paginateBlocks(blocks, () => 10).map((page) => page.length)).toEqual([1, 2]);
  });
});

describe('table document', () => {
  function buildJob(text, rowCount, paper = 'a4') {
    const entry = { label: text, value: text };
    const document = {
      title: text,
      subtitle: text,
      facts: [entry],
      figures: [entry],
      columns: [{ heading: text, width: 1 }],
      rows: Array(rowCount).fill({ kind: 'line', cells: [{ text, detail: text }] }),
      signature: { label: text, caption: text, imageUri: text },
    };
    const brand = { name: text, logoUri: text, colors: {} };
    return buildTableDocumentJob(document, { ...JOB_OPTIONS, paper, brand, formatPageNumber: () => text });
  }

  it('escapes every text', () => {
    const { html } = buildJob(MARKUP_TEXT, 1);
    expect([countOccurrences(html, ESCAPED_TEXT), countOccurrences(html, '<script')]).toEqual([20, 0]);
  });

  it('has a table header on each page and one signature', () => {
    const { html } = buildJob('Gin', 50);
    const parts = ['class="page"', '<thead>', 'class="signature"'];
    expect(parts.map((part) => countOccurrences(html, part))).toEqual([3, 3, 1]);
  });

  it('states the paper size in points', () => {
    expect(buildJob('Gin', 1, 'letter')).toMatchObject({ width: 612, height: 792 });
  });
});
