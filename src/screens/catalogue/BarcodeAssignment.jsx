import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ArticlePickerSheet } from './ArticlePickerSheet';
import { useFeedback } from '../../components/Feedback';
import { ActionSheet } from '../../components/OptionSheet';
import { canAssignBarcode } from '../../domain/roles';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import { assignBarcode } from '../../store/catalogue';
import { selectMembership } from '../../store/selectors';

/** Returns `assign(article, code, pieceCount)`, which resolves to whether the change was stored. */
export function useBarcodeAssignment() {
  const { t } = useTranslation();
  const runAction = useAction();
  return (article, code, pieceCount = 1) =>
    runAction(assignBarcode({ articleId: article.id, code, pieceCount }), {
      message: t('barcodes.assigned', { name: article.name }),
    });
}

/** Asks what a code on a multi-piece article stands for. */
export function PieceOrCaseSheet({ article, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const actions = [
    { icon: 'bottle-soda-classic-outline', label: t('barcodes.onePiece'), onPress: () => onSelect(1) },
    {
      icon: 'package-variant-closed',
      label: t('barcodes.wholeCase', { count: article.piecesPerPack }),
      detail: formatPack(article),
      onPress: () => onSelect(article.piecesPerPack),
    },
  ];
  return (
    <ActionSheet
      title={t('barcodes.pieceOrCase')}
      subtitle={article.name}
      actions={actions}
      onClose={onClose}
    />
  );
}

/** Picks the article for an unknown `code` and assigns it. Then calls `onAssigned(article, pieceCount)`. */
export function AssignBarcodeSheet({ code, onAssigned, onClose }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const assign = useBarcodeAssignment();
  const membership = useSelector(selectMembership);
  const [multiPieceArticle, setMultiPieceArticle] = useState(null);

  async function finish(article, pieceCount) {
    if (!(await assign(article, code, pieceCount))) return;
    onClose();
    onAssigned(article, pieceCount);
  }

  function selectArticle(article) {
    if (!canAssignBarcode(membership, article)) {
      showMessage({ text: t('barcodes.storekeeperOnly'), isError: true });
    } else if (article.piecesPerPack > 1) {
      setMultiPieceArticle(article);
    } else {
      finish(article, 1);
    }
  }

  return (
    <>
      <ArticlePickerSheet
        title={t('barcodes.assignToArticle')}
        subtitle={code}
        onSelect={selectArticle}
        onClose={onClose}
      />
      {multiPieceArticle ? (
        <PieceOrCaseSheet
          article={multiPieceArticle}
          onSelect={(pieceCount) => finish(multiPieceArticle, pieceCount)}
          onClose={() => setMultiPieceArticle(null)}
        />
      ) : null}
    </>
  );
}
