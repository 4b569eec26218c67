import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { DetailRow } from '../../components/ListRow';
import { scheduleDelivery } from '../../domain/delivery';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { selectPurchaseHistory } from '../../store/orders';
import { selectLocalNow } from '../../store/selectors';

export function ArticleFactsCard({ article }) {
  const { t } = useTranslation();
  const { formatDay, formatDateTime, formatLocalTime, formatNumber, formatUnitPrice } = useFormat();
  const supplier = useDocument('suppliers', article.supplierId);
  const category = useDocument('categories', article.categoryId);
  const purchase = useSelector(selectPurchaseHistory).get(article.id);
  const localNow = useSelector(selectLocalNow);
  const schedule = supplier && scheduleDelivery(supplier, localNow, null);
  const lastOrderText = purchase
    ? `${formatDateTime(purchase.orderedAt)}\n${formatNumber(purchase.quantity)} × ${formatUnitPrice(purchase.unitPrice)}`
    : t('article.notOrderedLately');

  return (
    <Card title={t('nouns.details')}>
      <DetailRow label={t('article.lastOrdered')} value={lastOrderText} />
      {schedule ? (
        <DetailRow label={t('article.nextDelivery')} value={formatDay(schedule.deliveryDate)} />
      ) : null}
      {schedule?.cutOff ? (
        <DetailRow label={t('nouns.cutOff')} value={formatLocalTime(schedule.cutOff)} />
      ) : null}
      {category ? <DetailRow label={t('nouns.category')} value={category.name} /> : null}
      <DetailRow label={t('nouns.storage')} value={t(`storageClasses.${article.storageClass}`)} />
      <DetailRow
        label={t('nouns.taxRate')}
        value={t('text.percent', { value: formatNumber(article.taxRate) })}
      />
    </Card>
  );
}
