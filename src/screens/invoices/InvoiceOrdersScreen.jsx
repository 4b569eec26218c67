import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { SearchField } from '../../components/forms/SearchField';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, NoResults } from '../../components/States';
import { Text } from '../../components/Text';
import { MAX_INVOICE_LINE_COUNT } from '../../domain/invoiceInputs';
import { suggestInvoiceLines } from '../../domain/invoices';
import { calculateLineNet, sumMoney } from '../../domain/money';
import { useFormat } from '../../i18n/format';
import { selectInvoiceableOrders } from '../../store/invoices';
import { selectCurrency } from '../../store/selectors';
import { groupBy, sortBy, sortByName, toggleItem } from '../../utils/collections';
import { filterBySearch, joinDetails } from '../../utils/text';

const getSearchText = (order) => [order.number, order.supplierName, order.deliveryNoteNo].join(' ');

function OrderChoice({ order, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormat();
  const currency = useSelector(selectCurrency);
  const lineNets = suggestInvoiceLines([order], currency).map((line) => calculateLineNet(line, currency));
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} />}
      title={order.number}
      subtitle={joinDetails(formatDay(order.deliveryDate), order.deliveryNoteNo)}
      trailing={<RowAmount amount={formatMoney(sumMoney(lineNets, currency))} />}
      onPress={onPress}
    >
      {order.status === 'sent' ? (
        <Text variant="captionStrong" color="warning">
          {t('invoices.undelivered')}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** Chooses the orders of a new invoice. They must be of one supplier. */
export function InvoiceOrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const orders = useSelector(selectInvoiceableOrders);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedOrders = orders.filter((order) => selectedIds.includes(order.id));
  const isTooLarge = selectedOrders.flatMap((order) => order.lines).length > MAX_INVOICE_LINE_COUNT;
  const ordersBySupplier = groupBy(filterBySearch(orders, query, getSearchText), (order) => order.supplierId);
  const sections = [...ordersBySupplier].map(([key, items]) => ({
    key,
    title: items[0].supplierName,
    items: sortBy(items, (order) => order.deliveryDate),
  }));

  function toggleOrder(order) {
    const isSameSupplier = selectedOrders[0]?.supplierId === order.supplierId;
    setSelectedIds(isSameSupplier ? toggleItem(selectedIds, order.id) : [order.id]);
  }

  const footer = (
    <>
      {isTooLarge ? (
        <Notice tone="danger" message={t('invoices.tooManyLines', { limit: MAX_INVOICE_LINE_COUNT })} />
      ) : null}
      <Button
        label={
          selectedOrders.length > 0
            ? t('invoices.continueWith', { count: selectedOrders.length })
            : t('actions.continue')
        }
        disabled={selectedOrders.length === 0 || isTooLarge}
        onPress={() =>
          navigation.replace('InvoiceForm', { orderIds: selectedOrders.map((order) => order.id) })
        }
      />
    </>
  );

  return (
    <Screen
      header={
        <Header title={t('invoices.chooseOrders')} subtitle={t('invoices.chooseOrdersHint')}>
          {orders.length > 0 ? (
            <SearchField label={t('invoices.searchOrders')} value={query} onChange={setQuery} />
          ) : null}
        </Header>
      }
      footer={orders.length > 0 ? footer : null}
    >
      <CardList
        sections={sortByName(sections, (section) => section.title)}
        renderItem={(order) => (
          <OrderChoice
            order={order}
            isSelected={selectedIds.includes(order.id)}
            onPress={() => toggleOrder(order)}
          />
        )}
        empty={
          orders.length > 0 ? (
            <NoResults onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon="check-all"
              tone="success"
              title={t('invoices.noOrdersTitle')}
              message={t('invoices.noOrdersMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
