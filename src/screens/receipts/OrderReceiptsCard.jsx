import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ReceiptRow } from './ReceiptRow';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { canReceive } from '../../domain/receiptRules';
import { useDocument } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { selectOrderReceipts } from '../../store/receipts';
import { selectMembership } from '../../store/selectors';

/** The history's receipts that are too old for the replica. A reversal's event has an id of its own. */
function listArchivedEvents(order, receipts) {
  return order.history.filter(
    ({ id, details }) => details.receiptId === id && !receipts.some((receipt) => receipt.id === id),
  );
}

export function OrderReceiptsCard({ order }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  const membership = useSelector(selectMembership);
  const receipts = useSelector((state) => selectOrderReceipts(state, order.id));
  const isReplicated = useDocument('orders', order.id) !== undefined;
  const archivedEvents = membership.supplierId ? [] : listArchivedEvents(order, receipts);
  const acceptsLateGoods =
    isReplicated && order.closedAt !== null && order.status !== 'received' && canReceive(membership, order);

  if (receipts.length + archivedEvents.length === 0 && !acceptsLateGoods) return null;
  return (
    <RowCard title={t('receipts.plural')}>
      {receipts.map((receipt) => (
        <ReceiptRow key={receipt.id} receipt={receipt} isInOrder />
      ))}
      {archivedEvents.map((event) => (
        <ListRow
          key={event.id}
          title={formatDateTime(event.at)}
          subtitle={event.byName}
          hasChevron
          onPress={() => openScreen('GoodsReceipt', { receiptId: event.id })}
        />
      ))}
      {acceptsLateGoods ? (
        <ListRow
          leading={<IconTile icon="truck-plus-outline" />}
          title={t('receipts.receiveLate')}
          hasChevron
          onPress={() => openScreen('ReceiveGoods', { orderId: order.id })}
        />
      ) : null}
    </RowCard>
  );
}
