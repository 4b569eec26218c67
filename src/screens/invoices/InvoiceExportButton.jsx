import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/Button';
import { useFeedback } from '../../components/Feedback';
import { PeriodSheet } from '../../components/forms/PeriodSheet';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import { selectCurrency, selectToday } from '../../store/selectors';
import { shareCsv } from '../../store/sharing';
import { fetchAllItems } from '../../store/sync/serverData';
import { createNumberCell } from '../../utils/csv';

/** Shares the invoices that were approved in a period as CSV. */
export function InvoiceExportButton() {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormat();
  const { showMessage } = useFeedback();
  const runAction = useAction();
  const currency = useSelector(selectCurrency);
  const today = useSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);

  const columns = [
    [t('nouns.supplier'), (row) => row.supplierName],
    [t('invoices.number'), (row) => row.number],
    [t('invoices.date'), (row) => row.invoiceDate],
    [t('invoices.dueDate'), (row) => row.dueDate],
    [t('menu.orders'), (row) => row.orderNumbers.join(' ')],
    [t('nouns.costCentre'), (row) => row.costCentreName],
    [t('nouns.taxRate'), (row) => createNumberCell(row.taxRate)],
    [t('totals.net'), (row) => createNumberCell(row.net)],
    [t('invoices.export.tax'), (row) => createNumberCell(row.tax)],
    [t('totals.total'), (row) => createNumberCell(row.total)],
    [t('invoices.export.currency'), () => currency],
    [t('invoices.export.approvedBy'), (row) => row.approvedByName],
    [t('invoices.export.approvalDate'), (row) => row.approvalDate],
  ];

  async function exportPeriod(period) {
    const result = await runAction(fetchAllItems('/invoice-export', period));
    if (!result) return false;
    if (result.value.length === 0) {
      showMessage({ text: t('invoices.export.empty') });
      return false;
    }
    const rows = [
      columns.map(([heading]) => heading),
      ...result.value.map((row) => columns.map(([, getCell]) => getCell(row))),
    ];
    return runAction(
      shareCsv(`${t('menu.invoices')} ${period.startDate} ${period.endDate}`, rows, decimalSeparator),
    );
  }

  return (
    <>
      <IconButton icon="tray-arrow-down" label={t('actions.exportCsv')} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <PeriodSheet
          title={t('invoices.export.title')}
          period={{ startDate: `${today.slice(0, 7)}-01`, endDate: today }}
          onSubmit={exportPeriod}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
