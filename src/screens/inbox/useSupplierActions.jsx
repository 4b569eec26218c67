import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, DeclineSheet, DeliveryNoteSheet } from './SupplierSheets';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { canAddDeliveryNote, getInboxStatus } from '../../domain/inbox';
import { isInvoiceable } from '../../domain/invoices';
import { isAwaitingDelivery } from '../../domain/orders';
import { useOpenScreen } from '../../hooks/useOpenScreen';

const SHEETS = { confirm: ConfirmationSheet, decline: DeclineSheet, deliveryNote: DeliveryNoteSheet };

/**
 * What a supplier user can do with `order`: the next step as the screen's `footer` (or null), and every
 * action as `menuActions` for an `ActionSheet`. Render `sheet`.
 */
export function useSupplierActions(order) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [sheetName, setSheetName] = useState(null);
  const status = getInboxStatus(order);
  const isOpen = isAwaitingDelivery(order);
  const ActiveSheet = SHEETS[sheetName];

  const confirm = isOpen && {
    icon: status === 'new' ? 'check' : 'calendar-arrow-right',
    label: status === 'new' ? t('inbox.confirm') : t('inbox.changeDate'),
    onPress: () => setSheetName('confirm'),
  };
  const addNote = canAddDeliveryNote(order) && {
    icon: 'file-upload-outline',
    label: t('deliveryNotes.add'),
    onPress: () => setSheetName('deliveryNote'),
  };
  const recordInvoice = isInvoiceable(order) && {
    icon: 'file-document-plus-outline',
    label: t('invoices.record'),
    onPress: () => openScreen('InvoiceForm', { orderIds: [order.id] }),
  };
  const decline = isOpen && {
    icon: 'truck-remove-outline',
    label: order.status === 'sent' ? t('inbox.declineOrder') : t('inbox.declineRemainder'),
    isDestructive: true,
    onPress: () => setSheetName('decline'),
  };

  function renderFooter() {
    if (status === 'new') {
      return (
        <Row gap="sm" wrap>
          <Button grow variant="outline" label={t('inbox.decline')} onPress={decline.onPress} />
          <Button grow {...confirm} />
        </Row>
      );
    }
    const nextStep = status === 'confirmed' ? addNote : recordInvoice || (isOpen && addNote);
    // An invoice before the receipt would be marked as not received, so it is not the main action.
    return nextStep ? (
      <Button variant={status === 'dispatched' ? 'outline' : 'action'} {...nextStep} />
    ) : null;
  }

  return {
    footer: renderFooter(),
    menuActions: [confirm, addNote, recordInvoice, decline],
    sheet: ActiveSheet ? <ActiveSheet order={order} onClose={() => setSheetName(null)} /> : null,
  };
}
