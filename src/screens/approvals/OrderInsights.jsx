import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BudgetMeter } from '../../components/approvals/BudgetMeter';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { StaleNotice } from '../../components/States';
import { Tag } from '../../components/Tag';
import { listPriceRises, listSameDayOrders } from '../../domain/approval';
import { scheduleDelivery } from '../../domain/delivery';
import { sumMoney } from '../../domain/money';
import { getCalendarPeriod, getDateRange } from '../../domain/periods';
import { isPositive } from '../../domain/quantity';
import { useDocument } from '../../hooks/useDocuments';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectOrders, selectPurchaseHistory } from '../../store/orders';
import { selectCurrency, selectLocalNow, selectNow, selectTimeZone } from '../../store/selectors';

const MAX_PRICE_RISE_COUNT = 2;

/** What an approver needs to know about a pending order, beyond its lines. */
export function OrderInsights({ order }) {
  const { t } = useTranslation();
  const { formatDuration, formatLocalTime, formatDay, formatPercent, formatMoney } = useFormat();
  const now = useSelector(selectNow);
  const localNow = useSelector(selectLocalNow);
  const currency = useSelector(selectCurrency);
  const supplier = useDocument('suppliers', order.supplierId);
  const rises = listPriceRises(order, useSelector(selectPurchaseHistory));
  const otherOrders = listSameDayOrders(order, useSelector(selectOrders), useSelector(selectTimeZone));
  const { deliveryDate, cutOff } = supplier
    ? scheduleDelivery(supplier, localNow, order.deliveryDate)
    : order;
  const budgets = useServerData('/reports/budgets', getDateRange(getCalendarPeriod('month', deliveryDate)));
  const budget = budgets.data?.find(
    (row) => row.costCentreId === order.costCentreId && isPositive(row.budget ?? 0),
  );
  const otherTotal = formatMoney(
    sumMoney(
      otherOrders.map((other) => other.total),
      currency,
    ),
  );

  return (
    <>
      <Row wrap gap="sm">
        <Tag
          tone="secondary"
          icon="clock-outline"
          label={t('approvals.waitingFor', { duration: formatDuration(order.createdAt, now) })}
        />
        {cutOff ? (
          <Tag tone="accent" icon="timer-sand" label={t('cart.cutOff', { time: formatLocalTime(cutOff) })} />
        ) : null}
        {deliveryDate !== order.deliveryDate ? (
          <Tag
            tone="warning"
            icon="calendar-arrow-right"
            label={t('approvals.deliveryMoves', { date: formatDay(deliveryDate) })}
          />
        ) : null}
        {rises.slice(0, MAX_PRICE_RISE_COUNT).map(({ line, ratio }) => (
          <Tag
            key={line.id}
            tone="danger"
            icon="arrow-up"
            label={t('approvals.priceRise', {
              name: line.name,
              percent: formatPercent(Math.max(ratio, 0.01)),
            })}
          />
        ))}
        {rises.length > MAX_PRICE_RISE_COUNT ? (
          <Tag
            tone="danger"
            label={t('approvals.moreRises', { count: rises.length - MAX_PRICE_RISE_COUNT })}
          />
        ) : null}
      </Row>
      {budget ? <BudgetMeter budget={budget} net={order.net} date={deliveryDate} /> : null}
      {budget ? <StaleNotice result={budgets} /> : null}
      {otherOrders.length > 0 ? (
        <Notice
          tone="warning"
          icon="content-duplicate"
          message={t('approvals.otherOrders', { count: otherOrders.length, amount: otherTotal })}
        />
      ) : null}
    </>
  );
}
