import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectPastDecisions, selectWaitingApprovals, selectWaitingOrderTotal } from './approvalTypes';
import { BulkApprovalSheet } from './BulkApprovalSheet';
import { IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState, SkeletonRows } from '../../components/States';
import { Tag } from '../../components/Tag';
import { getDocumentRoute } from '../../config/documents';
import { isPositive } from '../../domain/quantity';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectOrdersToDecide } from '../../store/orders';
import { selectHasReplica } from '../../store/selectors';
import { groupBy } from '../../utils/collections';
import { joinDetails } from '../../utils/text';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

function WaitingList() {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const hasReplica = useSelector(selectHasReplica);
  const entries = useSelector(selectWaitingApprovals);
  const [chosenEntity, setChosenEntity] = useState(null);
  const entriesByEntity = groupBy(entries, (entry) => entry.type.entity);
  const entity = entriesByEntity.has(chosenEntity) ? chosenEntity : null;
  const options = [
    { value: null, label: `${t('orders.filters.all')} ${entries.length}` },
    ...[...entriesByEntity].map(([value, matches]) => ({
      value,
      label: `${t(`approvals.types.${value}`)} ${matches.length}`,
    })),
  ];

  return (
    <CardList
      separate
      items={entity ? entriesByEntity.get(entity) : entries}
      header={
        <>
          {entriesByEntity.size > 1 ? (
            <ChipChoice options={options} value={entity} onChange={setChosenEntity} />
          ) : null}
          <RefusedChangesNotice />
        </>
      }
      renderItem={({ id, type: { Card }, document }) => <Card key={id} document={document} />}
      empty={
        hasReplica ? (
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('approvals.emptyTitle')}
            message={t('approvals.emptyMessage')}
          />
        ) : (
          <SkeletonRows rowCount={3} />
        )
      }
      refresh={refresh}
    />
  );
}

function DecisionList() {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();

  return (
    <CardList
      items={useSelector(selectPastDecisions)}
      renderItem={({ id, type, title, amount, isApproved, byName, at }) => (
        <ListRow
          leading={
            <IconTile
              icon={isApproved ? 'check' : 'close'}
              tone={isApproved ? 'success' : 'danger'}
              size={36}
            />
          }
          title={title}
          subtitle={`${byName}\n${formatDateTime(at)}`}
          trailing={
            <RowAmount amount={formatMoney(amount)}>
              <Tag
                tone={isApproved ? 'success' : 'danger'}
                label={isApproved ? t('orders.status.approved') : t('orders.status.rejected')}
              />
            </RowAmount>
          }
          onPress={() => openScreen(...getDocumentRoute(type.entity, id))}
        />
      )}
      empty={
        <EmptyState
          icon="history"
          title={t('approvals.noDecisionsTitle')}
          message={t('approvals.noDecisionsMessage')}
        />
      }
      refresh={refresh}
    />
  );
}

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const waitingCount = useSelector(selectWaitingApprovals).length;
  const orderCount = useSelector(selectOrdersToDecide).length;
  const orderTotal = useSelector(selectWaitingOrderTotal);
  const [tab, setTab] = useState('waiting');
  const [isBulkOpen, setIsBulkOpen] = useState(false);

  return (
    <Screen
      header={
        <Header
          large
          title={t('menu.approvals')}
          eyebrow={joinDetails(
            t('approvals.waitingCount', { count: waitingCount }),
            isPositive(orderTotal) && formatMoney(orderTotal),
          )}
          actions={
            orderCount > 1 ? (
              <IconButton
                icon="checkbox-multiple-marked-outline"
                label={t('approvals.several')}
                onPress={() => setIsBulkOpen(true)}
              />
            ) : null
          }
        >
          <SegmentedTabs
            options={['waiting', 'decided'].map((value) => ({ value, label: t(`approvals.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </Header>
      }
    >
      {tab === 'waiting' ? <WaitingList /> : <DecisionList />}
      {isBulkOpen ? <BulkApprovalSheet onClose={() => setIsBulkOpen(false)} /> : null}
    </Screen>
  );
}
