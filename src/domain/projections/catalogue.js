import { normaliseBarcode } from '../barcode';

function removeBarcode(article, code) {
  const isOtherCode = (barcode) => normaliseBarcode(barcode) !== normaliseBarcode(code);
  return {
    ...article,
    barcodes: article.barcodes.filter(isOtherCode),
    barcodePieceCounts: Object.fromEntries(
      Object.entries(article.barcodePieceCounts).filter(([barcode]) => isOtherCode(barcode)),
    ),
  };
}

export const catalogueProjections = {
  'barcodeAssignment/create'({ payload: { articleId, code, pieceCount } }, view) {
    const article = view.getDocument('articles', articleId);
    if (!article) return;
    const { barcodes, barcodePieceCounts } = removeBarcode(article, code);
    view.putDocument('articles', {
      ...article,
      barcodes: [...barcodes, code],
      barcodePieceCounts: pieceCount > 1 ? { ...barcodePieceCounts, [code]: pieceCount } : barcodePieceCounts,
    });
  },

  'barcodeRemoval/create'({ payload }, view) {
    const article = view.getDocument('articles', payload.articleId);
    if (article) view.putDocument('articles', removeBarcode(article, payload.code));
  },
};
