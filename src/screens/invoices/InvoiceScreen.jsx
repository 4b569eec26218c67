import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DocumentFile } from './DocumentFile';
import { InvoiceDecisionButtons } from './InvoiceDecisionButtons';
import { DecisionNotice, VarianceNotice } from './InvoiceNotices';
import { InvoiceWithdrawalButton } from './InvoiceWithdrawalButton';
import { useInvoiceMatch, useLineSections } from './useInvoiceMatch';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Chip, ChipChoice } from '../../components/Chip';
import { Header } from '../../components/Header';
import { InvoiceLineRow } from '../../components/invoices/InvoiceLineRow';
import { DifferenceTags, InvoiceStatusTag } from '../../components/invoices/InvoiceTags';
import { Column, Row } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { PendingResult } from '../../components/States';
import { Text } from '../../components/Text';
import {
  buildCorrectionPayload,
  canDecideInvoice,
  canWithdrawInvoice,
  isInvoiceVoid,
} from '../../domain/invoices';
import { useDocument, useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectInvoiceableOrders } from '../../store/invoices';
import { selectCurrency, selectMembership, selectRefusedChanges } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

/** The refused change that recorded, decided or withdrew the invoice, if there is one. */
function useRefusal(invoiceId) {
  return useSelector(selectRefusedChanges).find(
    (change) => change.docId === invoiceId || change.payload?.invoiceId === invoiceId,
  );
}

function RefusalNotice({ change }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const openScreen = useOpenScreen();
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={formatError(change.error)}
      actionLabel={t('actions.review')}
      onPress={() => openScreen('PendingChanges')}
    />
  );
}

function SummaryCard({ invoice, match }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  return (
    <Card fill="brand">
      <Column gap="xs">
        <Row spread wrap gap="sm">
          <Text variant="display" color="onBrand" numeric>
            {formatMoney(invoice.total)}
          </Text>
          <InvoiceStatusTag invoice={invoice} />
        </Row>
        <Text variant="caption" color="onBrandMuted">
          {joinDetails(
            t('invoices.datedOn', { date: formatDate(invoice.invoiceDate, 'medium') }),
            t('invoices.dueOn', { date: formatDate(invoice.dueDate, 'medium') }),
          )}
        </Text>
      </Column>
      <DifferenceTags kinds={match.kinds} />
    </Card>
  );
}

function TotalsCard({ invoice, match }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const goodsNet = invoice.charges.reduce((net, charge) => net.minus(charge.amount), Big(invoice.net));
  return (
    <Card>
      <Column gap="xs">
        {invoice.charges.length > 0 ? (
          <DetailRow label={t('invoices.goods')} value={formatMoney(goodsNet)} />
        ) : null}
        {invoice.charges.map((charge, index) => (
          <DetailRow key={index} label={charge.name} value={formatMoney(charge.amount)} />
        ))}
        <DetailRow label={t('totals.net')} value={formatMoney(invoice.net)} />
        <DetailRow label={t('invoices.statedTax')} value={formatMoney(invoice.tax)} />
        {match.kinds.includes('tax') ? (
          <Notice
            tone="danger"
            icon="percent-outline"
            message={t('invoices.calculatedTax', { amount: formatMoney(match.calculatedTax) })}
          />
        ) : null}
        <DetailRow label={t('totals.total')} value={formatMoney(invoice.total)} emphasised />
      </Column>
    </Card>
  );
}

function FactsCard({ invoice }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  return (
    <Card title={t('nouns.details')}>
      <DetailRow
        label={t('invoices.recordedBy')}
        value={joinDetails(invoice.recorderName, formatDateTime(invoice.createdAt))}
      />
      <Row gap="xs" wrap>
        {invoice.orders.map(({ id, number }) => (
          <Chip
            key={id}
            soft
            icon="receipt-text-outline"
            label={number}
            accessibilityLabel={t('orders.title', { number })}
            onPress={() => openScreen('Order', { orderId: id })}
          />
        ))}
      </Row>
      <DocumentFile document={invoice} title={t('invoices.title', { number: invoice.number })} />
    </Card>
  );
}

function useInvoiceFooter(invoice, match) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const membership = useSelector(selectMembership);
  const canRecord = useHasRole('supplier', 'approver');
  const hasUninvoicedOrder = useSelector(selectInvoiceableOrders).some((order) =>
    invoice.orders.some(({ id }) => id === order.id),
  );

  if (canDecideInvoice(membership, invoice))
    return <InvoiceDecisionButtons invoice={invoice} kinds={match.kinds} />;
  if (!isInvoiceVoid(invoice) || !canRecord || !hasUninvoicedOrder) return null;
  return (
    <Button
      icon="pencil-outline"
      label={t('invoices.correct')}
      onPress={() =>
        openScreen('InvoiceForm', { draftId: invoice.id, payload: buildCorrectionPayload(invoice) })
      }
    />
  );
}

function InvoiceDetails({ invoice, refusal }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const currency = useSelector(selectCurrency);
  const membership = useSelector(selectMembership);
  const match = useInvoiceMatch(invoice);
  const footer = useInvoiceFooter(invoice, match);
  const [filter, setFilter] = useState('differing');
  const differingLines = match.lines.filter((line) => line.differences.length > 0);
  const hasFilter = differingLines.length > 0 && differingLines.length < match.lines.length;
  const sections = useLineSections(
    invoice,
    hasFilter && filter === 'differing' ? differingLines : match.lines,
  );
  const options = [
    { value: 'differing', label: `${t('invoices.differingLines')} ${differingLines.length}` },
    { value: 'all', label: `${t('invoices.allLines')} ${match.lines.length}` },
  ];

  return (
    <Screen
      header={
        <Header title={t('invoices.title', { number: invoice.number })} subtitle={invoice.supplierName} />
      }
      footer={footer}
    >
      <CardList
        sections={sections}
        getKey={(line) => line.orderLineId}
        header={
          <>
            <SummaryCard invoice={invoice} match={match} />
            {refusal ? <RefusalNotice change={refusal} /> : null}
            <DecisionNotice invoice={invoice} />
            <VarianceNotice invoice={invoice} match={match} />
            {hasFilter ? <ChipChoice options={options} value={filter} onChange={setFilter} /> : null}
          </>
        }
        renderItem={(line) => <InvoiceLineRow line={line} currency={currency} />}
        footer={
          <>
            <TotalsCard invoice={invoice} match={match} />
            <FactsCard invoice={invoice} />
            {canWithdrawInvoice(membership, invoice) ? <InvoiceWithdrawalButton invoice={invoice} /> : null}
          </>
        }
        refresh={refresh}
      />
    </Screen>
  );
}

/** An invoice that was decided more than 90 days ago is not in the replica, and is fetched. */
export function InvoiceScreen({ route }) {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const replicatedInvoice = useDocument('invoices', invoiceId);
  const refusal = useRefusal(invoiceId);
  const fetched = useServerData(replicatedInvoice || refusal ? null : `/invoices/${invoiceId}`);
  const invoice = replicatedInvoice ?? fetched.data;

  if (invoice) return <InvoiceDetails invoice={invoice} refusal={refusal} />;
  return (
    <Screen header={<Header title={t('transactions.types.invoice.singular')} />}>
      <ScrollBody>
        {refusal ? <RefusalNotice change={refusal} /> : <PendingResult result={fetched} />}
      </ScrollBody>
    </Screen>
  );
}
