import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CountTile } from '../../components/dashboard/CountTile';
import { Row } from '../../components/Layout';
import { getRecentPeriod } from '../../domain/periods';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useServerData } from '../../hooks/useServerData';
import { selectDueOrders, selectOpenOrders, selectPendingOrders } from '../../store/orders';
import { selectToday } from '../../store/selectors';
import { selectLowStockCount } from '../../store/stock';
import { selectOpenTransfers } from '../../store/transfers';
import { selectWaitingApprovals } from '../approvals/approvalTypes';

export function DashboardTiles() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isApprover = useHasRole('approver');
  const waitingCount = useSelector(isApprover ? selectWaitingApprovals : selectPendingOrders).length;
  const dueCount = useSelector(selectDueOrders).length;
  const openCount = useSelector(selectOpenOrders).length;
  const lowStockCount = useSelector(selectLowStockCount);
  const transferCount = useSelector(selectOpenTransfers).length;
  const priceChanges = useServerData('/reports/price-changes', getRecentPeriod(useSelector(selectToday)));

  return (
    <Row wrap align="stretch">
      <CountTile
        icon="clock-check-outline"
        tone="accent"
        count={waitingCount}
        label={t('dashboard.waitingForApproval')}
        onPress={() =>
          isApprover ? openScreen('Approvals') : openScreen('Orders', { tab: 'open', filter: 'pending' })
        }
      />
      <CountTile
        icon="truck-delivery-outline"
        tone="primary"
        count={dueCount}
        label={t('dashboard.deliveriesDue')}
        onPress={() => openScreen('Deliveries')}
      />
      <CountTile
        icon="package-variant"
        tone="danger"
        count={lowStockCount}
        label={t('stock.lowStock')}
        onPress={() => openScreen('Stock', { filter: 'low', locationId: undefined })}
      />
      <CountTile
        icon="swap-horizontal-bold"
        tone="info"
        count={transferCount}
        label={t('transfers.openTile')}
        onPress={() => openScreen('Transfers')}
      />
      <CountTile
        icon="receipt-text-outline"
        tone="success"
        count={openCount}
        label={t('dashboard.openOrders')}
        onPress={() => openScreen('Orders', { tab: 'open', filter: 'all' })}
      />
      <CountTile
        icon="tag-arrow-up-outline"
        tone="info"
        count={priceChanges.data?.count}
        label={t('dashboard.priceChanges')}
        onPress={() => openScreen('PriceChanges')}
      />
    </Row>
  );
}
