import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { InvoiceDraftNotices } from './InvoiceDraftNotices';
import { InvoiceExportButton } from './InvoiceExportButton';
import { InvoiceRow } from './InvoiceRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, NoResults, SkeletonRows } from '../../components/States';
import { Eyebrow, Text } from '../../components/Text';
import { sumMoney } from '../../domain/money';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectInvoiceableOrders, selectInvoices } from '../../store/invoices';
import { selectCurrency, selectHasReplica, selectOrganisation } from '../../store/selectors';
import { groupBy } from '../../utils/collections';
import { filterBySearch } from '../../utils/text';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

const STATUSES = ['pending', 'rejected', 'approved'];

function getSearchText(invoice) {
  return [invoice.number, invoice.supplierName, ...invoice.orders.map((order) => order.number)].join(' ');
}

function PendingTotalCard({ invoices }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const openScreen = useOpenScreen();
  const currency = useSelector(selectCurrency);
  const canRecord = useHasRole('supplier', 'approver');
  const orderCount = useSelector(selectInvoiceableOrders).filter((order) => order.status !== 'sent').length;
  const totals = invoices.filter((invoice) => invoice.status === 'pending').map((invoice) => invoice.total);

  return (
    <Card fill="brand">
      <Column>
        <Eyebrow color="onBrandAccent">{t('dashboard.waitingForApproval')}</Eyebrow>
        <Row spread wrap gap="sm">
          <Text variant="display" color="onBrand" numeric>
            {formatMoney(sumMoney(totals, currency))}
          </Text>
          {canRecord ? (
            <Button
              compact
              icon="plus"
              label={t('invoices.new')}
              accessibilityLabel={t('invoices.record')}
              onPress={() => openScreen('InvoiceOrders')}
            />
          ) : null}
        </Row>
      </Column>
      {orderCount > 0 ? (
        <Text variant="caption" color="onBrandMuted">
          {t('invoices.uninvoicedOrders', { count: orderCount })}
        </Text>
      ) : null}
    </Card>
  );
}

function EmptyInvoices({ hasInvoices, onClear }) {
  const { t } = useTranslation();
  if (!useSelector(selectHasReplica)) return <SkeletonRows />;
  if (hasInvoices) return <NoResults onClear={onClear} />;
  return (
    <EmptyState
      icon="file-document-outline"
      title={t('invoices.emptyTitle')}
      message={t('invoices.emptyMessage')}
    />
  );
}

export function InvoicesScreen() {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const invoices = useSelector(selectInvoices);
  const organisation = useSelector(selectOrganisation);
  const isSupplierUser = useHasRole('supplier');
  const [query, setQuery] = useState('');
  const [chosenStatus, setChosenStatus] = useState(null);

  const matches = filterBySearch(invoices, query, getSearchText);
  const invoicesByStatus = groupBy(matches, (invoice) => invoice.status);
  const listed = chosenStatus ? (invoicesByStatus.get(chosenStatus) ?? []) : matches;
  const sections = [
    { title: t('approvals.tabs.waiting'), items: listed.filter((invoice) => invoice.status === 'pending') },
    { title: t('approvals.tabs.decided'), items: listed.filter((invoice) => invoice.status !== 'pending') },
  ];
  const options = [
    { value: null, label: t('orders.filters.all') },
    ...STATUSES.map((value) => ({
      value,
      label: `${t(`invoices.status.${value}`)} ${invoicesByStatus.get(value)?.length ?? 0}`,
    })),
  ];

  function clearFilters() {
    setQuery('');
    setChosenStatus(null);
  }

  return (
    <Screen
      header={
        <Header
          large
          title={t('menu.invoices')}
          eyebrow={isSupplierUser ? organisation.name : undefined}
          actions={isSupplierUser ? null : <InvoiceExportButton />}
        >
          {invoices.length > 0 ? (
            <SearchField label={t('invoices.search')} value={query} onChange={setQuery} />
          ) : null}
        </Header>
      }
    >
      <CardList
        sections={sections}
        header={
          <>
            {query ? null : <PendingTotalCard invoices={invoices} />}
            <RefusedChangesNotice />
            <InvoiceDraftNotices />
            {invoices.length > 0 ? (
              <ChipChoice options={options} value={chosenStatus} onChange={setChosenStatus} />
            ) : null}
          </>
        }
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={<EmptyInvoices hasInvoices={invoices.length > 0} onClear={clearFilters} />}
        refresh={refresh}
      />
    </Screen>
  );
}
