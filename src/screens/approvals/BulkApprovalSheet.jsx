import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Icon } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { sumMoney } from '../../domain/money';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import { approveOrders, selectOrdersToDecide } from '../../store/orders';
import { selectCurrency, selectIsOffline } from '../../store/selectors';
import { toggleItem } from '../../utils/collections';

/** Starts with the waiting orders selected. One that arrives while it is open is not. */
export function BulkApprovalSheet({ onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const runAction = useAction();
  const currency = useSelector(selectCurrency);
  const isOffline = useSelector(selectIsOffline);
  const orders = useSelector(selectOrdersToDecide);
  const [selectedIds, setSelectedIds] = useState(() => orders.map((order) => order.id));
  const selectedOrders = orders.filter((order) => selectedIds.includes(order.id));
  const count = selectedOrders.length;
  const amount = formatMoney(
    sumMoney(
      selectedOrders.map((order) => order.total),
      currency,
    ),
  );

  async function approve() {
    const message = isOffline ? t('approvals.approvedOffline') : t('approvals.approved', { count });
    if (await runAction(approveOrders(selectedOrders.map((order) => order.id)), { message })) onClose();
  }

  return (
    <Sheet
      tall
      title={t('approvals.several')}
      footer={
        <Button
          icon="check"
          label={t('approvals.approveCount', { count, amount })}
          disabled={count === 0}
          onPress={approve}
        />
      }
      onClose={onClose}
    >
      <CardList
        items={orders}
        renderItem={(order) => (
          <ListRow
            role="checkbox"
            aria-checked={selectedIds.includes(order.id)}
            leading={
              <Icon
                name={selectedIds.includes(order.id) ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={26}
              />
            }
            title={order.supplierName}
            subtitle={order.requesterName}
            trailing={<RowAmount amount={formatMoney(order.total)} />}
            onPress={() => setSelectedIds(toggleItem(selectedIds, order.id))}
          />
        )}
      />
    </Sheet>
  );
}
