import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CountProgress, CountStatusTag } from './CountParts';
import { StartCountSheet } from './StartCountSheet';
import { useSignedMoneyFormat } from './useCount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState, SkeletonRows } from '../../components/States';
import { Text } from '../../components/Text';
import { COUNT_STATUS_TONES } from '../../config/documentStatuses';
import { calculateVarianceValue } from '../../domain/counts';
import { useHasRole } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectCounts } from '../../store/counts';
import { selectCurrency, selectHasReplica } from '../../store/selectors';
import { joinDetails } from '../../utils/text';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

const CLOSED_ICONS = { approved: 'signature-freehand', recounted: 'refresh', cancelled: 'close' };

function UnclosedCountCard({ count }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  const isSubmitted = count.status === 'submitted';
  return (
    <Card onPress={() => openScreen('Count', { countId: count.id })}>
      <Row>
        <IconTile
          icon={isSubmitted ? 'clipboard-clock-outline' : 'barcode-scan'}
          tone={COUNT_STATUS_TONES[count.status]}
        />
        <Column grow>
          <Row spread wrap gap="xs">
            <Text variant="label">{count.locationName}</Text>
            <CountStatusTag count={count} />
          </Row>
          <Text variant="caption" color="secondary">
            {joinDetails(
              count.round > 1 && t('inventory.recount.label'),
              count.number,
              formatDateTime(count.createdAt),
            )}
          </Text>
        </Column>
      </Row>
      <CountProgress count={count} />
    </Card>
  );
}

function ClosedCountRow({ count }) {
  const { formatDateTime } = useFormat();
  const formatSignedMoney = useSignedMoneyFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const currency = useSelector(selectCurrency);
  const tag = <CountStatusTag count={count} />;
  return (
    <ListRow
      leading={
        isNarrow ? null : (
          <IconTile icon={CLOSED_ICONS[count.status]} tone={COUNT_STATUS_TONES[count.status]} />
        )
      }
      title={count.locationName}
      subtitle={formatDateTime(count.submittedAt ?? count.createdAt)}
      trailing={
        count.status === 'approved' && count.lines ? (
          <RowAmount amount={formatSignedMoney(calculateVarianceValue(count, currency))}>{tag}</RowAmount>
        ) : (
          tag
        )
      }
      onPress={() => openScreen('Count', { countId: count.id })}
    />
  );
}

export function CountsScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const hasReplica = useSelector(selectHasReplica);
  const counts = useSelector(selectCounts);
  const canStart = useHasRole('storekeeper');
  const [isStarting, setIsStarting] = useState(false);
  const emptyState = hasReplica ? (
    <EmptyState
      icon="clipboard-list-outline"
      title={t('inventory.list.emptyTitle')}
      message={canStart ? t('inventory.list.emptyMessage') : t('inventory.list.emptyReaderMessage')}
    />
  ) : (
    <SkeletonRows />
  );

  return (
    <Screen
      header={<Header title={t('menu.counts')} />}
      footer={
        canStart ? (
          <Button icon="plus" label={t('inventory.start.title')} onPress={() => setIsStarting(true)} />
        ) : null
      }
    >
      <CardList
        sections={[{ title: t('inventory.list.closed'), items: counts.filter((count) => count.closedAt) }]}
        header={
          <>
            <RefusedChangesNotice />
            {counts
              .filter((count) => !count.closedAt)
              .map((count) => (
                <UnclosedCountCard key={count.id} count={count} />
              ))}
          </>
        }
        renderItem={(count) => <ClosedCountRow count={count} />}
        empty={counts.length === 0 ? emptyState : null}
        refresh={refresh}
      />
      {isStarting ? (
        <StartCountSheet
          onOpenCount={(countId) => openScreen('Count', { countId })}
          onClose={() => setIsStarting(false)}
        />
      ) : null}
    </Screen>
  );
}
