import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  APPROVAL_TYPES,
  selectPastDecisions,
  selectWaitingApprovals,
  selectWaitingOrderTotal,
} from './approvalTypes';
import { BulkApprovalSheet } from './BulkApprovalSheet';
import { IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { ReflowingItem } from '../../components/Motion';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState, SkeletonRows } from '../../components/States';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { getDocumentRoute } from '../../config/documents';
import { TRANSACTION_TYPES } from '../../config/transactionTypes';
import { isPositive } from '../../domain/quantity';
import { useIsNarrow } from '../../hooks/useIsNarrow';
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
  const shownEntries = entity ? entriesByEntity.get(entity) : entries;
  const options = [
    { value: null, label: `${t('orders.filters.all')} ${entries.length}` },
    ...APPROVAL_TYPES.filter((type) => entriesByEntity.has(type.entity)).map(({ entity: value }) => ({
      value,
      label: `${t(`approvals.types.${value}`)} ${entriesByEntity.get(value).length}`,
    })),
  ];

  return (
    <CardList
      separate
      items={shownEntries}
      header={
        <>
          {entriesByEntity.size > 1 ? (
            <ChipChoice options={options} value={entity} onChange={setChosenEntity} />
          ) : null}
          <RefusedChangesNotice />
        </>
      }
      renderItem={(entry) => (
        <ReflowingItem key={entry.id} index={shownEntries.indexOf(entry)}>
          <entry.type.Card document={entry.document} />
        </ReflowingItem>
      )}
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
  const isNarrow = useIsNarrow();
  const refresh = usePullToRefresh();

  return (
    <CardList
      items={useSelector(selectPastDecisions)}
      renderItem={({ id, type, title, number, amount, isApproved, byName, at }) => (
        <ListRow
          leading={
            isNarrow ? null : (
              <IconTile
                icon={TRANSACTION_TYPES[type.entity].icon}
                tone={TRANSACTION_TYPES[type.entity].tone}
              />
            )
          }
          title={title}
          subtitle={`${t(`transactions.types.${type.entity}.singular`)} ${number ?? ''}`}
          trailing={
            <RowAmount amount={formatMoney(amount)}>
              <Tag
                tone={isApproved ? 'success' : 'danger'}
                label={isApproved ? t('orders.status.approved') : t('orders.status.rejected')}
              />
            </RowAmount>
          }
          onPress={() => openScreen(...getDocumentRoute(type.entity, id))}
        >
          <Text variant="caption" color="secondary">
            {joinDetails(byName, formatDateTime(at))}
          </Text>
        </ListRow>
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
            // Beside a count that includes other types, the orders' total would read as the total of all.
            orderCount === waitingCount && isPositive(orderTotal) && formatMoney(orderTotal),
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
