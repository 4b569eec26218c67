import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getLabelCode } from '../../domain/printing/labels';
import { useFormat } from '../../i18n/format';
import { selectDocumentGetter } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

/** Turns a `selection` of `{ articleId, copyCount }` into what each label says. */
export function useLabels(selection) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const getDocument = useSelector(selectDocumentGetter);

  return selection.flatMap(({ articleId, copyCount }) => {
    const article = getDocument('articles', articleId);
    if (!article) return [];
    const { code, pieceCount, isNew } = getLabelCode(article);
    const pack = joinDetails(pieceCount > 1 && t('labels.caseCode'), formatPack(article));
    return { articleId, article, copyCount, code, isNew, name: article.name, pack };
  });
}
