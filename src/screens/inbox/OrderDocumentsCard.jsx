import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/Icon';
import { InvoiceStatusTag } from '../../components/invoices/InvoiceTags';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { isAwaitingDelivery } from '../../domain/orders';
import { useAction } from '../../hooks/useAction';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { selectInvoices } from '../../store/invoices';
import { removeDeliveryNote, selectDeliveryNotesByOrder } from '../../store/suppliers';
import { DocumentFile } from '../invoices/DocumentFile';

function DeliveryNoteRow({ note, canRemove }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const runAction = useAction();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const title = t('deliveryNotes.title', { number: note.number });
  const subtitle = note.isPending ? t('orders.status.draft') : formatDateTime(note.createdAt);
  const removeButton = (
    <Button variant="danger" label={t('deliveryNotes.remove')} onPress={() => setOpenSheet('remove')} />
  );

  return (
    <>
      <ListRow
        leading={<IconTile icon="truck-delivery-outline" size={38} />}
        title={title}
        subtitle={subtitle}
        hasChevron
        onPress={() => setOpenSheet('note')}
      />
      {openSheet === 'note' ? (
        <Sheet
          title={title}
          subtitle={subtitle}
          footer={canRemove ? removeButton : null}
          onClose={closeSheet}
        >
          <DocumentFile document={note} title={title} />
        </Sheet>
      ) : null}
      {openSheet === 'remove' ? (
        <ConfirmSheet
          title={t('deliveryNotes.removeTitle', { number: note.number })}
          message={t('deliveryNotes.removeMessage')}
          confirmLabel={t('deliveryNotes.remove')}
          onConfirm={() => runAction(removeDeliveryNote(note.id), { message: t('deliveryNotes.removed') })}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}

/** The delivery notes and the invoices of `order`, as far as the member sees them. */
export function OrderDocumentsCard({ order }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openScreen = useOpenScreen();
  const isSupplierUser = useHasRole('supplier');
  const notes = useSelector(selectDeliveryNotesByOrder).get(order.id) ?? [];
  const invoices = useSelector(selectInvoices).filter((invoice) =>
    invoice.orders.some(({ id }) => id === order.id),
  );

  if (notes.length + invoices.length === 0) return null;
  return (
    <RowCard title={t('inbox.documents')}>
      {notes.map((note) => (
        <DeliveryNoteRow key={note.id} note={note} canRemove={isSupplierUser && isAwaitingDelivery(order)} />
      ))}
      {invoices.map((invoice) => (
        <ListRow
          key={invoice.id}
          leading={<IconTile icon="file-document-outline" tone="accent" size={38} />}
          title={t('invoices.title', { number: invoice.number })}
          subtitle={formatDate(invoice.invoiceDate)}
          trailing={<InvoiceStatusTag invoice={invoice} />}
          onPress={() => openScreen('Invoice', { invoiceId: invoice.id })}
        />
      ))}
    </RowCard>
  );
}
