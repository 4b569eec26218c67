import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TransferStatusTag } from './TransferStatusTag';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState, SkeletonRows } from '../../components/States';
import { coversLocation } from '../../domain/roles';
import { useActiveDocuments, useHasRole } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectHasReplica, selectMembership } from '../../store/selectors';
import { selectStockLocations } from '../../store/stock';
import { selectOpenTransfers, selectTransfers, selectTransfersToBook } from '../../store/transfers';
import { joinDetails } from '../../utils/text';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

/** By direction, the field that names the selected location. */
const LOCATION_FIELDS = { in: 'toLocationId', out: 'fromLocationId' };

function TransferRow({ transfer, direction }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const isIncoming = direction === 'in';
  const details = [transfer.requesterName, t('counts.articles', { count: transfer.lines.length })];
  const subtitleLines = [
    ...(isNarrow ? details : [joinDetails(...details)]),
    formatDateTime(transfer.createdAt),
  ];
  const tile = (
    <IconTile
      icon={isIncoming ? 'tray-arrow-down' : 'tray-arrow-up'}
      tone={transfer.closedAt ? 'primary' : 'accent'}
    />
  );

  return (
    <ListRow
      leading={isNarrow ? null : tile}
      title={
        isIncoming
          ? t('transfers.fromName', { name: transfer.fromLocationName })
          : t('transfers.toName', { name: transfer.toLocationName })
      }
      subtitle={subtitleLines.join('\n')}
      trailing={
        <RowAmount amount={formatMoney(transfer.value)}>
          <TransferStatusTag transfer={transfer} />
        </RowAmount>
      }
      onPress={() => openScreen('Transfer', { transferId: transfer.id })}
    />
  );
}

/** Starts at a transfer to book, or else at the member's latest request, or else at the latest transfer. */
function useInitialSelection() {
  const membership = useSelector(selectMembership);
  const transfers = useSelector(selectTransfers);
  const [bookableTransfer] = useSelector(selectTransfersToBook);
  const transfer =
    bookableTransfer ??
    transfers.find(({ requesterId }) => requesterId === membership.userId) ??
    transfers[0];
  const isOutgoing =
    Boolean(bookableTransfer) || (transfer && !coversLocation(membership, transfer.toLocationId));
  const direction = isOutgoing ? 'out' : 'in';
  return { direction, locationId: transfer?.[LOCATION_FIELDS[direction]] };
}

export function TransfersScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const hasReplica = useSelector(selectHasReplica);
  const hasSeveralLocations = useActiveDocuments('locations').length > 1;
  const canRequest = useHasRole('requester', 'storekeeper') && hasSeveralLocations;
  const locations = useSelector(selectStockLocations);
  const transfers = useSelector(selectTransfers);
  const openTransfers = useSelector(selectOpenTransfers);
  const [{ direction, locationId }, setSelection] = useState(useInitialSelection());
  const location = locations.find(({ id }) => id === locationId) ?? locations[0];
  const locationField = LOCATION_FIELDS[direction];
  const listedTransfers = transfers.filter((transfer) => transfer[locationField] === location?.id);

  function appendOpenCount(label, field, id) {
    const count = openTransfers.filter((transfer) => transfer[field] === id).length;
    return count > 0 ? `${label} (${count})` : label;
  }

  const emptyState = (
    <EmptyState
      icon="swap-horizontal-bold"
      tone="info"
      title={t(`transfers.empty.${direction}`)}
      message={hasSeveralLocations ? t('transfers.emptyMessage') : t('transfers.needsSecondLocation')}
    />
  );
  return (
    <Screen
      header={
        <Header title={t('menu.transfers')} subtitle={location?.name}>
          <SegmentedTabs
            options={Object.entries(LOCATION_FIELDS).map(([value, field]) => ({
              value,
              label: appendOpenCount(t(`transfers.tabs.${value}`), field, location?.id),
            }))}
            value={direction}
            onChange={(value) => setSelection({ direction: value, locationId })}
          />
          {locations.length > 1 ? (
            <ChipChoice
              options={locations.map(({ id, name }) => ({
                value: id,
                label: appendOpenCount(name, locationField, id),
              }))}
              value={location.id}
              onChange={(id) => setSelection({ direction, locationId: id })}
            />
          ) : null}
        </Header>
      }
      footer={
        canRequest ? (
          <Button
            icon="plus"
            label={t('transfers.request')}
            onPress={() => openScreen('TransferForm', { [locationField]: location?.id })}
          />
        ) : null
      }
    >
      <CardList
        sections={[
          { title: t('transfers.open'), items: listedTransfers.filter((transfer) => !transfer.closedAt) },
          { title: t('transfers.closed'), items: listedTransfers.filter((transfer) => transfer.closedAt) },
        ]}
        header={<RefusedChangesNotice />}
        renderItem={(transfer) => <TransferRow transfer={transfer} direction={direction} />}
        empty={hasReplica ? emptyState : <SkeletonRows />}
        refresh={refresh}
      />
    </Screen>
  );
}
