import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ShopItemRow } from './ShopItemRow';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OrderTotals } from '../../components/orders/OrderTotals';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { findCartLine, MAX_ORDER_LINE_COUNT } from '../../domain/cart';
import { calculateOrderTotals } from '../../domain/money';
import { isPositive } from '../../domain/quantity';
import { getBasketStatus } from '../../domain/shopBaskets';
import { useAction } from '../../hooks/useAction';
import { useDocument, useHasRole } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { selectCart, setCartLines } from '../../store/cart';
import { selectOrders } from '../../store/orders';
import { selectCurrency } from '../../store/selectors';
import { MissingDocumentScreen } from '../MissingDocumentScreen';

function RejectedLineRow({ line }) {
  const { t } = useTranslation();
  const hotelCurrency = useSelector(selectCurrency);
  return (
    <ListRow
      leading={<IconTile icon="alert-outline" tone="warning" size={36} />}
      title={line.name || t('punchOut.unnamedLine', { position: line.position })}
      subtitle={t(`punchOut.reasons.${line.reason}`, { currency: line.currency, hotelCurrency })}
    />
  );
}

function ItemDetailsSheet({ item, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={item.name} subtitle={item.sku && t('punchOut.sku', { sku: item.sku })} onClose={onClose}>
      <Text>{item.description}</Text>
    </Sheet>
  );
}

function BasketNotices({ basket }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const status = getBasketStatus(basket, useSelector(selectCart), useSelector(selectOrders));
  return (
    <>
      {status === 'ordered' ? (
        <Notice tone="warning" icon="content-duplicate" message={t('punchOut.alreadyOrdered')} />
      ) : null}
      {basket.excessLineCount > 0 ? (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('punchOut.excessLines', { count: basket.excessLineCount, max: MAX_ORDER_LINE_COUNT })}
        />
      ) : null}
      <Notice
        icon="tag-outline"
        message={t('punchOut.validUntil', { time: formatDateTime(basket.expiresAt) })}
      />
    </>
  );
}

/** Starts from the cart's quantities once the cart holds part of the basket, and otherwise from the shop's. */
function buildInitialQuantities(basket, cart) {
  const cartQuantities = basket.items.map((item) => findCartLine(cart, item.id)?.quantity);
  const isInCart = cartQuantities.some(Boolean);
  return Object.fromEntries(
    basket.items.map((item, index) => [item.id, isInCart ? (cartQuantities[index] ?? '0') : item.quantity]),
  );
}

function BasketReview({ basket, navigation }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const isRequester = useHasRole('requester');
  const currency = useSelector(selectCurrency);
  const cart = useSelector(selectCart);
  const supplier = useDocument('suppliers', basket.supplierId);
  const [quantities, setQuantities] = useState(() => buildInitialQuantities(basket, cart));
  const [openItem, setOpenItem] = useState(null);
  const lines = basket.items.map((item) => ({ ...item, quantity: quantities[item.id] }));
  const chosenLines = lines.filter((line) => isPositive(line.quantity));
  const openShop = () => navigation.replace('Shop', { supplierId: basket.supplierId });

  async function transferToCart() {
    const cartLines = lines.map(({ id, quantity, unitPrice }) => ({
      shopItemId: id,
      quantity,
      priceAtAdd: unitPrice,
    }));
    if (await runAction(setCartLines(cartLines), { haptic: 'success' })) navigation.popTo('Cart');
  }

  function renderRow(line) {
    if (line.rowType === 'rejected') return <RejectedLineRow line={line} />;
    return (
      <ShopItemRow
        item={line}
        quantity={line.quantity}
        onQuantityChange={(quantity) => setQuantities({ ...quantities, [line.id]: quantity })}
        onPress={line.description ? () => setOpenItem(line) : undefined}
      >
        {line.description ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {line.description}
          </Text>
        ) : null}
      </ShopItemRow>
    );
  }

  const footer =
    lines.length > 0 ? (
      <>
        <OrderTotals totals={calculateOrderTotals({ currency, lines: chosenLines })} />
        {isRequester ? (
          <Button
            label={t('punchOut.addToCart', { count: chosenLines.length })}
            disabled={chosenLines.length === 0}
            onPress={transferToCart}
          />
        ) : null}
      </>
    ) : (
      <Button label={t('punchOut.openShop')} onPress={openShop} />
    );

  return (
    <Screen header={<Header title={t('punchOut.basket')} subtitle={supplier?.name} />} footer={footer}>
      <CardList
        sections={[
          {
            title: t('punchOut.rejectedTitle'),
            items: basket.rejectedLines.map((line) => ({ ...line, id: line.position, rowType: 'rejected' })),
          },
          { title: t('counts.articles', { count: lines.length }), key: 'items', items: lines },
        ]}
        header={lines.length > 0 ? <BasketNotices basket={basket} /> : null}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="basket-outline"
            title={t('punchOut.emptyBasketTitle')}
            message={t('punchOut.emptyBasketMessage')}
          />
        }
      />
      {openItem ? <ItemDetailsSheet item={openItem} onClose={() => setOpenItem(null)} /> : null}
    </Screen>
  );
}

export function ShopBasketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const basket = useDocument('shopBaskets', route.params.basketId);
  if (!basket) return <MissingDocumentScreen title={t('punchOut.basket')} />;
  return <BasketReview key={basket.id} basket={basket} navigation={navigation} />;
}
