import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { DocumentFileField } from './DocumentFile';
import { InvoiceAmountsCard } from './InvoiceAmountsCard';
import { LineSheet } from './InvoiceFormSheets';
import { useLineSections } from './useInvoiceMatch';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { DiscardSheet } from '../../components/ConfirmSheet';
import { DateField } from '../../components/forms/DateField';
import { TextField } from '../../components/forms/TextField';
import { Header } from '../../components/Header';
import { InvoiceLineRow } from '../../components/invoices/InvoiceLineRow';
import { DifferenceTags } from '../../components/invoices/InvoiceTags';
import { DetailRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { createInvoiceSchema } from '../../domain/invoiceInputs';
import { matchInvoice } from '../../domain/invoiceMatch';
import {
  buildInvoiceDraft,
  buildLinePayload,
  isInvoiceNumberUsed,
  suggestInvoiceLines,
  suggestPaymentTermDays,
} from '../../domain/invoices';
import { isPositive } from '../../domain/quantity';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import {
  recordInvoice,
  removeInvoiceDraft,
  saveInvoiceDraft,
  selectInvoiceDrafts,
  selectInvoices,
} from '../../store/invoices';
import { selectCurrency, selectDocument, selectDocumentGetter, selectToday } from '../../store/selectors';
import { sortBy } from '../../utils/collections';
import { shiftDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

function buildInitialPayload(state, orderIds) {
  const orders = sortBy(
    orderIds.map((id) => selectDocument(state, 'orders', id)),
    (order) => order.number,
  );
  const [{ supplierId }] = orders;
  const today = selectToday(state);
  return {
    supplierId,
    number: '',
    invoiceDate: today,
    dueDate: shiftDate(today, suggestPaymentTermDays(selectInvoices(state), supplierId)),
    lines: suggestInvoiceLines(orders, selectCurrency(state)),
    charges: [],
    tax: null,
    fileUrl: null,
  };
}

/** The translation key of what keeps `draft` from being submitted, or null. */
function findBlockingMessageKey(draft) {
  if (!draft.lines.some((line) => isPositive(line.quantity))) return 'invoices.validation.noLines';
  return Big(draft.net).lt(0) ? 'errors.negative_invoice' : null;
}

function resolveDraft(state, { orderIds, draftId = [...orderIds].sort().join(), payload, replacedChangeId }) {
  const storedDraft = selectInvoiceDrafts(state)[draftId];
  if (storedDraft) return { draftId, ...storedDraft };
  return { draftId, replacedChangeId, payload: payload ?? buildInitialPayload(state, orderIds) };
}

/**
 * Takes `orderIds` for a new invoice, or a `draftId` with the `payload` of a void or a refused one. Each edit is
 * saved as a draft, which takes precedence when the form opens again.
 */
export function InvoiceFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const runAction = useAction();
  const store = useStore();
  const listRef = useRef(null);
  const currency = useSelector(selectCurrency);
  const getDocument = useSelector(selectDocumentGetter);
  const invoices = useSelector(selectInvoices);
  const [{ draftId, replacedChangeId, payload: defaultValues }] = useState(() =>
    resolveDraft(store.getState(), route.params),
  );
  const hasDraft = useSelector((state) => draftId in selectInvoiceDrafts(state));
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [editedLine, setEditedLine] = useState(null);
  const isNumberUsed = (number) =>
    isInvoiceNumberUsed(invoices, { supplierId: defaultValues.supplierId, number });
  const { control, handleSubmit, setValue, subscribe } = useForm({
    defaultValues,
    resolver: zodResolver(createInvoiceSchema(isNumberUsed)),
  });
  const lines = useWatch({ control, name: 'lines' });
  const charges = useWatch({ control, name: 'charges' });
  const tax = useWatch({ control, name: 'tax' });

  const draft = buildInvoiceDraft({ lines, charges, tax }, getDocument, currency);
  const match = matchInvoice(draft, currency);
  const sections = useLineSections(draft, match.lines);
  const blockingMessageKey = findBlockingMessageKey(draft);

  useEffect(() => {
    // A blur also notifies the subscriber. It must not store an untouched form, or one that was just submitted.
    let savedJson = JSON.stringify(defaultValues);
    function saveValues({ values }) {
      const json = JSON.stringify(values);
      if (json === savedJson) return;
      savedJson = json;
      // After a failed write the form keeps its values, and submitting reports the storage error.
      store
        .dispatch(saveInvoiceDraft(draftId, { payload: JSON.parse(json), replacedChangeId }))
        .catch(() => {});
    }
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [subscribe, store, draftId, defaultValues, replacedChangeId]);

  async function discardDraft() {
    if (await runAction(removeInvoiceDraft(draftId))) navigation.goBack();
  }

  function updateEditedLine(values) {
    setValue(
      'lines',
      lines.map((line) => (line.orderLineId === editedLine.orderLineId ? { ...line, ...values } : line)),
    );
  }

  async function saveInvoice(values) {
    const listedLines = draft.lines.map(buildLinePayload);
    const thunk = recordInvoice(
      { ...values, lines: listedLines, tax: draft.tax },
      { draftId, replacedChangeId },
    );
    const result = await runAction(thunk, { message: t('invoices.recorded') });
    if (result) navigation.replace('Invoice', { invoiceId: result.value });
  }

  const submit = () => handleSubmit(saveInvoice, () => listRef.current.scrollToOffset({ offset: 0 }))();

  return (
    <Screen
      header={
        <Header
          title={t('invoices.record')}
          subtitle={joinDetails(draft.supplierName, t('invoices.orderCount', { count: draft.orders.length }))}
          actions={
            hasDraft ? (
              <IconButton
                icon="trash-can-outline"
                label={t('invoices.draft.discard')}
                onPress={() => setIsDiscarding(true)}
              />
            ) : null
          }
        />
      }
      footer={
        <>
          <DetailRow label={t('totals.total')} value={formatMoney(draft.total)} emphasised />
          {blockingMessageKey ? <Notice tone="danger" message={t(blockingMessageKey)} /> : null}
          <Button label={t('invoices.submit')} disabled={blockingMessageKey !== null} onPress={submit} />
        </>
      }
    >
      <CardList
        ref={listRef}
        hasInputs
        sections={sections}
        getKey={(line) => line.orderLineId}
        header={
          <>
            <Card>
              <TextField
                control={control}
                name="number"
                label={t('invoices.number')}
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <DateField control={control} name="invoiceDate" label={t('invoices.date')} />
              <DateField control={control} name="dueDate" label={t('invoices.dueDate')} />
              <DocumentFileField control={control} name="fileUrl" />
            </Card>
            <InvoiceAmountsCard draft={draft} match={match} onChange={setValue} />
            <DifferenceTags kinds={match.kinds} />
          </>
        }
        renderItem={(line) => (
          <InvoiceLineRow line={line} currency={currency} onEdit={() => setEditedLine(line)} />
        )}
      />
      {editedLine ? (
        <LineSheet line={editedLine} onSubmit={updateEditedLine} onClose={() => setEditedLine(null)} />
      ) : null}
      {isDiscarding ? <DiscardSheet onDiscard={discardDraft} onClose={() => setIsDiscarding(false)} /> : null}
    </Screen>
  );
}
