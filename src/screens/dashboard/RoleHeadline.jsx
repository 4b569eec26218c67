import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Eyebrow, Text } from '../../components/Text';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { selectCartLineCount, selectCartSummary } from '../../store/cart';
import { selectDueOrders } from '../../store/orders';
import { groupBy } from '../../utils/collections';
import { bindQuantities, joinDetails } from '../../utils/text';
import { selectWaitingApprovals } from '../approvals/approvalTypes';

function Headline({ eyebrow, figure, caption, actionLabel, onPress }) {
  return (
    <Column>
      <Eyebrow color="onBrandAccent">{eyebrow}</Eyebrow>
      <Row spread wrap gap="sm">
        <Text variant="display" color="onBrand" numeric style={styles.shrinking}>
          {figure}
        </Text>
        <Button compact label={actionLabel} onPress={onPress} />
      </Row>
      <Text variant="caption" color="onBrandMuted" numberOfLines={2}>
        {caption}
      </Text>
    </Column>
  );
}

function CartHeadline() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { formatMoney } = useFormat();
  const { groups, totals } = useSelector(selectCartSummary);
  const lineCount = useSelector(selectCartLineCount);
  const contents = joinDetails(
    t('counts.articles', { count: lineCount }),
    t('counts.suppliers', { count: groups.length }),
  );
  return (
    <Headline
      eyebrow={t('dashboard.openCart')}
      figure={formatMoney(totals.total)}
      caption={lineCount > 0 ? contents : t('cart.emptyTitle')}
      actionLabel={lineCount > 0 ? t('actions.review') : t('dashboard.browse')}
      onPress={() => openScreen(lineCount > 0 ? 'Cart' : 'Catalogue')}
    />
  );
}

/** The figure is a count, because amounts of different document types are never added together. */
function ApprovalsHeadline() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const entries = useSelector(selectWaitingApprovals);
  const typeCounts = [...groupBy(entries, (entry) => entry.type.entity)].map(([entity, { length: count }]) =>
    t(`dashboard.documentCounts.${entity}`, { count }),
  );
  return (
    <Headline
      eyebrow={t('dashboard.toDecide')}
      figure={t('approvals.waitingCount', { count: entries.length })}
      caption={
        entries.length > 0 ? joinDetails(...typeCounts.map(bindQuantities)) : t('approvals.emptyTitle')
      }
      actionLabel={t('actions.review')}
      onPress={() => openScreen('Approvals')}
    />
  );
}

function DeliveriesHeadline() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const orders = useSelector(selectDueOrders);
  const supplierNames = new Set(orders.map((order) => order.supplierName));
  return (
    <Headline
      eyebrow={t('dashboard.toReceive')}
      figure={t('dashboard.dueCount', { count: orders.length })}
      caption={orders.length > 0 ? joinDetails(...supplierNames) : t('dashboard.nothingDue')}
      actionLabel={t('dashboard.receive')}
      onPress={() => openScreen('Deliveries')}
    />
  );
}

/** The member's next job. With several roles, a filled cart comes before waiting approvals. */
export function RoleHeadline() {
  const isRequester = useHasRole('requester');
  const isApprover = useHasRole('approver');
  const isStorekeeper = useHasRole('storekeeper');
  const hasCartLines = useSelector((state) => selectCartLineCount(state) > 0);
  const hasApprovals = useSelector((state) => selectWaitingApprovals(state).length > 0);

  if (isRequester && (hasCartLines || !hasApprovals)) return <CartHeadline />;
  if (isApprover) return <ApprovalsHeadline />;
  return isStorekeeper ? <DeliveriesHeadline /> : null;
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
