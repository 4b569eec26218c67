import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { selectInvoiceDrafts } from '../../store/invoices';
import { selectDocumentGetter } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

/** One notice for each invoice that was started and not submitted. */
export function InvoiceDraftNotices() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const drafts = useSelector(selectInvoiceDrafts);
  const getDocument = useSelector(selectDocumentGetter);

  return Object.entries(drafts).map(([draftId, { payload }]) => (
    <Notice
      key={draftId}
      tone="warning"
      icon="file-edit-outline"
      message={joinDetails(
        t('invoices.draft.notice'),
        payload.number.trim() || getDocument('orders', payload.lines[0]?.orderId)?.number,
      )}
      actionLabel={t('actions.continue')}
      onPress={() => openScreen('InvoiceForm', { draftId })}
    />
  ));
}
