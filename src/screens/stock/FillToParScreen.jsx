import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useRefill } from './useRefill';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { buildOptions } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { StockStepper } from '../../components/stock/StockInput';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { calculateLineNet, sumMoney } from '../../domain/money';
import { convertPacksToPieces, getTargetQuantity } from '../../domain/stock';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHasRole } from '../../hooks/useDocuments';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { selectCurrency, selectOwnLocations } from '../../store/selectors';
import { selectStockRows, writeOffStock } from '../../store/stock';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { MissingDocumentScreen } from '../MissingDocumentScreen';

function ParRow({ entry, canOrder, onChange }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const formatStock = useStockFormat();
  const { article, onHand, target, incoming, packs, unitPrice } = entry;
  const quantity = formatStock(convertPacksToPieces(packs, article), article);

  return (
    <Column gap="sm" style={styles.row}>
      <Column>
        <Text variant="label">{article.name}</Text>
        <Text variant="caption" color="secondary">
          {joinDetails(
            formatPack(article),
            t('fillToPar.par', { quantity: formatStock(target, article) }),
            Number(incoming) > 0 && t('fillToPar.incoming', { quantity: formatStock(incoming, article) }),
          )}
        </Text>
      </Column>
      <Row spread wrap gap="sm">
        <StockStepper
          article={article}
          value={onHand}
          text={formatStock(onHand, article)}
          onChange={onChange}
        />
        {packs === '0' ? (
          <Tag tone="success" icon="check" label={t('fillToPar.enough')} />
        ) : (
          <Text variant="strong" color="accent" numeric>
            {t('fillToPar.refill', { quantity })}
          </Text>
        )}
        {canOrder && packs !== '0' && unitPrice === null ? (
          <Tag tone="warning" label={t('cart.unavailableTitle')} />
        ) : null}
      </Row>
    </Column>
  );
}

function RefillFooter({ refill }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const currency = useSelector(selectCurrency);
  const { missingEntries, orderableEntries, canOrder, canTransfer } = refill;
  const net = sumMoney(
    orderableEntries.map(({ packs, unitPrice }) =>
      calculateLineNet({ quantity: packs, unitPrice }, currency),
    ),
    currency,
  );

  return (
    <>
      <Row spread>
        <Column grow>
          <Text variant="caption" color="secondary" aria-live="polite">
            {t('fillToPar.missing', { count: missingEntries.length })}
          </Text>
        </Column>
        {canOrder ? (
          <Text variant="strong" numeric>
            {formatMoney(net)}
          </Text>
        ) : null}
      </Row>
      <Row gap="sm">
        {canTransfer ? (
          <Button
            grow
            variant={canOrder ? 'outline' : 'action'}
            label={canOrder ? t('transfers.action') : t('transfers.request')}
            disabled={missingEntries.length === 0}
            onPress={refill.requestTransfer}
          />
        ) : null}
        {canOrder ? (
          <Button
            grow
            label={t('fillToPar.addToCart')}
            disabled={orderableEntries.length === 0}
            onPress={refill.fillCart}
          />
        ) : null}
      </Row>
    </>
  );
}

function ParList({ location, locations, rows, onLocationChange }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const runAction = useAction();
  const isStorekeeper = useHasRole('storekeeper');
  const [onHandQuantities, setOnHandQuantities] = useState({});
  const { allowLeaving, discardSheet } = useDiscardGuard(Object.keys(onHandQuantities).length > 0);
  const refill = useRefill(location, rows, { onHandQuantities, onLeave: allowLeaving });
  const consumedEntries = refill.entries.filter(({ level, onHand }) => Big(onHand).lt(level.quantity));

  async function bookConsumption() {
    const lines = consumedEntries.map(({ article, level, onHand }) => ({
      articleId: article.id,
      qty: Big(level.quantity).minus(onHand).toFixed(),
    }));
    const payload = { locationId: location.id, reason: 'consumption', note: '', lines };
    if (await runAction(writeOffStock(payload), { message: t('writeOffs.saved') })) {
      const isUnbooked = ([id]) => !consumedEntries.some((entry) => entry.id === id);
      setOnHandQuantities((quantities) => Object.fromEntries(Object.entries(quantities).filter(isUnbooked)));
    }
  }

  const footer = (
    <>
      {isStorekeeper && consumedEntries.length > 0 ? (
        <Button
          compact
          variant="soft"
          label={t('fillToPar.bookConsumption', { count: consumedEntries.length })}
          onPress={bookConsumption}
        />
      ) : null}
      <RefillFooter refill={refill} />
    </>
  );
  return (
    <Screen
      header={
        <Header title={t('fillToPar.title')} subtitle={location.name}>
          {locations.length > 1 ? (
            <ChipChoice options={buildOptions(locations)} value={location.id} onChange={onLocationChange} />
          ) : null}
        </Header>
      }
      footer={rows.length > 0 ? footer : null}
    >
      <CardList
        sections={[
          { title: t('stock.lowStock'), items: refill.entries.filter((entry) => entry.isLow) },
          { title: t('fillToPar.others'), items: refill.entries.filter((entry) => !entry.isLow) },
        ]}
        header={rows.length > 0 ? <Notice message={t('fillToPar.hint')} /> : null}
        renderItem={(entry) => (
          <ParRow
            entry={entry}
            canOrder={refill.canOrder}
            onChange={(quantity) => setOnHandQuantities({ ...onHandQuantities, [entry.id]: quantity })}
          />
        )}
        empty={
          <EmptyState
            icon="format-vertical-align-top"
            title={t('fillToPar.emptyTitle')}
            message={t('fillToPar.emptyMessage')}
          />
        }
        refresh={refresh}
      />
      {refill.confirmationSheet}
      {discardSheet}
    </Screen>
  );
}

/** Lists every article that has a par or a minimum at one location, with an editable quantity on hand. */
export function FillToParScreen({ navigation, route }) {
  const { t } = useTranslation();
  const locations = useSelector(selectOwnLocations);
  const rows = useSelector(selectStockRows).filter(
    ({ level, article }) => article.active && getTargetQuantity(level) !== null,
  );
  const location =
    locations.find(({ id }) => id === route.params?.locationId) ??
    locations.find(({ id }) => rows.some((row) => row.location.id === id)) ??
    locations[0];
  if (!location) return <MissingDocumentScreen title={t('fillToPar.title')} />;

  return (
    <ParList
      location={location}
      locations={locations}
      rows={rows.filter((row) => row.location.id === location.id)}
      onLocationChange={(locationId) => navigation.setParams({ locationId })}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
