import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MovementRow } from './MovementRow';
import { ThresholdSheet } from './ThresholdSheet';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { Meter } from '../../components/Meter';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, NextPageState, PendingResult, StaleNotice } from '../../components/States';
import { StockAlertTag } from '../../components/stock/StockAlertTag';
import { Text } from '../../components/Text';
import { coversLocation, hasRole } from '../../domain/roles';
import { calculateStockValue, getPieceCost, getTargetQuantity } from '../../domain/stock';
import { getStockLevel } from '../../domain/stockLevels';
import { useActiveDocuments, useDocument } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePagedServerData } from '../../hooks/useServerData';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import {
  selectCatalogueProgress,
  selectCurrency,
  selectDocumentGetter,
  selectMembership,
  selectToday,
} from '../../store/selectors';
import { selectIncomingQuantities } from '../../store/stock';
import { joinDetails } from '../../utils/text';
import { MissingDocumentScreen } from '../MissingDocumentScreen';

function LevelSummary({ article, level, incoming }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatStock = useStockFormat();
  const pieceCost = getPieceCost(level, article, useSelector(selectToday));
  const value = calculateStockValue(level.quantity, pieceCost, useSelector(selectCurrency));
  const target = Number(getTargetQuantity(level));

  return (
    <Card fill="brand">
      <Column>
        <Row spread wrap gap="sm">
          <Text variant="display" color="onBrand" numeric>
            {formatStock(level.quantity, article)}
          </Text>
          <StockAlertTag level={level} />
        </Row>
        <Text variant="caption" color="onBrandMuted">
          {joinDetails(
            t('stock.worth', { amount: formatMoney(value) }),
            Number(incoming) > 0 && t('fillToPar.incoming', { quantity: formatStock(incoming, article) }),
          )}
        </Text>
      </Column>
      {target > 0 ? (
        <Meter
          trackColor="brandControl"
          segments={[
            { share: level.quantity / target, color: 'action' },
            { share: incoming / target, color: 'onBrandMuted' },
          ]}
        />
      ) : null}
    </Card>
  );
}

function LevelFacts({ article, level, onEdit, onPrintLabel }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const formatStock = useStockFormat();
  const formatThreshold = (quantity) =>
    quantity === null ? t('stock.notSet') : formatStock(quantity, article);

  return (
    <Card>
      <DetailRow label={t('stock.minimum')} value={formatThreshold(level.minQuantity)} />
      <DetailRow label={t('stock.par')} value={formatThreshold(level.parQuantity)} />
      {level.averageCost === null ? null : (
        <DetailRow
          label={t('stock.averageCost')}
          value={formatMoney(level.averageCost * article.piecesPerPack)}
        />
      )}
      {level.countedAt ? (
        <DetailRow label={t('stock.lastCounted')} value={formatDateTime(level.countedAt)} />
      ) : null}
      {onEdit ? (
        <Button
          compact
          variant="soft"
          icon="tune-vertical"
          label={t('stock.thresholds.edit')}
          onPress={onEdit}
        />
      ) : null}
      {onPrintLabel ? (
        <Button compact variant="text" icon="qrcode" label={t('menu.labels')} onPress={onPrintLabel} />
      ) : null}
    </Card>
  );
}

function LevelDetails({ article, location }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const openScreen = useOpenScreen();
  const membership = useSelector(selectMembership);
  const level = getStockLevel(useSelector(selectDocumentGetter), article.id, location.id);
  const incoming = useSelector(selectIncomingQuantities).get(level.id) ?? '0';
  const hasOtherLocation = useActiveDocuments('locations').some(({ id }) => id !== location.id);
  const movements = usePagedServerData('/stock-movements', {
    articleId: article.id,
    locationId: location.id,
  });
  const refresh = usePullToRefresh(movements);
  const [isEditing, setIsEditing] = useState(false);

  const canAct = (...roles) => coversLocation(membership, location.id) && hasRole(membership, ...roles);
  const canWriteOff = canAct('storekeeper');
  const canTransfer = hasOtherLocation && canAct('requester', 'storekeeper');
  const buildLines = (qty) => [{ articleId: article.id, qty: String(qty) }];
  // Goods usually leave a store and enter an outlet.
  const transferEnd = location.type === 'outlet' && location.active ? 'toLocationId' : 'fromLocationId';
  const footer = (
    <Row gap="sm">
      {canWriteOff ? (
        <Button
          grow
          variant="outline"
          label={t('writeOffs.action')}
          onPress={() => openScreen('WriteOffForm', { locationId: location.id, lines: buildLines(1) })}
        />
      ) : null}
      {canTransfer ? (
        <Button
          grow
          label={t('transfers.action')}
          onPress={() =>
            openScreen('TransferForm', {
              [transferEnd]: location.id,
              lines: buildLines(article.piecesPerPack),
            })
          }
        />
      ) : null}
    </Row>
  );

  return (
    <Screen
      header={
        <Header
          title={article.name}
          subtitle={joinDetails(location.name, formatPack(article))}
          actions={
            <IconButton
              icon="tag-outline"
              label={t('cart.openArticle')}
              onPress={() => openScreen('Article', { articleId: article.id })}
            />
          }
        />
      }
      footer={canWriteOff || canTransfer ? footer : null}
    >
      <CardList
        sections={[{ title: t('stock.movements'), items: movements.items }]}
        header={
          <>
            <LevelSummary article={article} level={level} incoming={incoming} />
            {level.isPending ? (
              <Notice tone="warning" icon="cloud-upload-outline" message={t('stock.includesUnsent')} />
            ) : null}
            {Number(level.quantity) < 0 ? (
              <Notice tone="danger" icon="alert-outline" message={t('stock.negativeHint')} />
            ) : null}
            <LevelFacts
              article={article}
              level={level}
              onEdit={canAct('storekeeper', 'admin') ? () => setIsEditing(true) : undefined}
              onPrintLabel={
                hasRole(membership, 'storekeeper', 'admin')
                  ? () => openScreen('LabelPrint', { articleIds: [article.id] })
                  : undefined
              }
            />
            <StaleNotice result={movements} />
          </>
        }
        renderItem={(movement) => (
          <MovementRow
            movement={movement}
            article={article}
            canOpenCounts={hasRole(membership, 'storekeeper', 'approver', 'admin')}
          />
        )}
        empty={
          movements.data ? (
            <EmptyState
              icon="swap-vertical"
              title={t('stock.noMovementsTitle')}
              message={t('stock.noMovementsMessage')}
            />
          ) : (
            <PendingResult result={movements} rowCount={3} />
          )
        }
        footer={<NextPageState result={movements} />}
        onEndReached={movements.loadMore}
        refresh={refresh}
      />
      {isEditing ? (
        <ThresholdSheet
          article={article}
          location={location}
          level={level}
          onClose={() => setIsEditing(false)}
        />
      ) : null}
    </Screen>
  );
}

/** One article at one location, with the movements that add up to its quantity. */
export function StockLevelScreen({ route }) {
  const { t } = useTranslation();
  const article = useDocument('articles', route.params.articleId);
  const location = useDocument('locations', route.params.locationId);
  const isCatalogueLoading = useSelector(selectCatalogueProgress) !== null;

  return article && location ? (
    <LevelDetails article={article} location={location} />
  ) : (
    <MissingDocumentScreen title={t('menu.stock')} isLoading={isCatalogueLoading} />
  );
}
