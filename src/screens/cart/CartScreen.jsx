import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CartDestination } from './CartDestination';
import { CartGroupFooter, CartGroupHeader } from './CartGroup';
import { CartLineRow, ShopLineRow, UnavailableLineRow } from './CartLineRow';
import { CartMenuButton } from './CartMenuButton';
import { ReorderReport } from './ReorderReport';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { OrderTotals } from '../../components/orders/OrderTotals';
import { Screen, ScrollBody } from '../../components/Screen';
import { EmptyState, SkeletonRows } from '../../components/States';
import { MAX_ORDER_LINE_COUNT } from '../../domain/cart';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectCartCostCentre, selectCartLocation, selectCartSummary, submitCart } from '../../store/cart';
import { selectCatalogueProgress } from '../../store/selectors';

function buildSections({ groups, unavailableLines }, unavailableTitle) {
  return [
    {
      title: unavailableTitle,
      items: unavailableLines.map((line) => ({ id: line.id, rowType: 'unavailable', line })),
    },
    ...groups.map((group) => ({
      key: group.supplier.id,
      items: [
        { id: 'header', rowType: 'header', group },
        ...group.lines.map((line) => ({ id: line.id, rowType: line.shopItem ? 'shopLine' : 'line', line })),
        { id: 'footer', rowType: 'footer', group },
      ],
    })),
  ];
}

function renderRow({ rowType, group, line }) {
  if (rowType === 'header') return <CartGroupHeader group={group} />;
  if (rowType === 'footer') return <CartGroupFooter group={group} />;
  if (rowType === 'unavailable') return <UnavailableLineRow line={line} />;
  // Separate props, so that a line renders again only when one of its own values changes.
  const { id, article, shopItem, quantity, unitPrice, priceAtAdd, note } = line;
  if (shopItem) return <ShopLineRow id={id} shopItem={shopItem} quantity={quantity} note={note} />;
  return (
    <CartLineRow
      id={id}
      article={article}
      quantity={quantity}
      unitPrice={unitPrice}
      priceAtAdd={priceAtAdd}
      note={note}
    />
  );
}

export function CartScreen({ navigation, route }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const runAction = useAction();
  const refresh = usePullToRefresh();
  const summary = useSelector(selectCartSummary);
  const costCentre = useSelector(selectCartCostCentre);
  const location = useSelector(selectCartLocation);
  const isCatalogueLoading = useSelector(selectCatalogueProgress) !== null;
  const [openChoice, setOpenChoice] = useState(null);
  const { groups, unavailableLines, totals } = summary;
  const reorderReport = <ReorderReport report={route.params?.reorderReport} />;

  async function submit() {
    if (!costCentre || !location) {
      setOpenChoice(costCentre ? 'location' : 'costCentre');
      return;
    }
    const result = await runAction(submitCart(), { haptic: 'success' });
    if (result) navigation.replace('SubmissionResult', { orderIds: result.value });
  }

  if (isCatalogueLoading || groups.length + unavailableLines.length === 0) {
    return (
      <Screen header={<Header title={t('cart.title')} />}>
        <ScrollBody>
          {reorderReport}
          {isCatalogueLoading ? (
            <SkeletonRows rowCount={3} />
          ) : (
            <EmptyState
              icon="cart-outline"
              title={t('cart.emptyTitle')}
              message={t('cart.emptyMessage')}
              actionLabel={t('cart.openCatalogue')}
              onAction={() => openScreen('Catalogue')}
            />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const canSubmit = groups.length > 0 && groups.every((group) => group.lines.length <= MAX_ORDER_LINE_COUNT);
  return (
    <Screen
      header={
        <Header title={t('cart.title')} actions={<CartMenuButton />}>
          <CartDestination openChoice={openChoice} onOpenChoice={setOpenChoice} />
        </Header>
      }
      footer={
        <>
          <OrderTotals totals={totals} />
          <Button label={t('cart.submit', { count: groups.length })} disabled={!canSubmit} onPress={submit} />
        </>
      }
    >
      <CardList
        sections={buildSections(summary, t('cart.unavailableTitle'))}
        header={route.params?.reorderReport ? reorderReport : null}
        renderItem={renderRow}
        refresh={refresh}
      />
    </Screen>
  );
}
