import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDocument } from '../../hooks/useDocuments';

/** Asks before more of `articleIds` is booked than is in stock. */
export function ShortageSheet({ articleIds, onConfirm, onClose }) {
  const { t } = useTranslation();
  const article = useDocument('articles', articleIds[0]);
  return (
    <ConfirmSheet
      title={t('stock.shortage.title')}
      message={t('stock.shortage.message', { count: articleIds.length, name: article?.name })}
      confirmLabel={t('stock.shortage.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
