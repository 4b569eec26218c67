import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getStatusKey } from './TransactionRow';
import { IconButton } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import { selectCurrency, selectDocumentGetter } from '../../store/selectors';
import { shareCsv } from '../../store/sharing';
import { fetchAllItems } from '../../store/sync/serverData';
import { createNumberCell } from '../../utils/csv';

/** Shares every transaction that `query` selects as CSV. */
export function ExportButton({ query }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormat();
  const runAction = useAction();
  const currency = useSelector(selectCurrency);
  const getDocument = useSelector(selectDocumentGetter);

  const columns = [
    [t('nouns.date'), (row) => row.date],
    [t('nouns.type'), (row) => t(`transactions.types.${row.type}.singular`)],
    [t('nouns.number'), (row) => row.number],
    [t('nouns.name'), (row) => row.title],
    [t('nouns.status'), (row) => t(getStatusKey(row))],
    [t('nouns.costCentre'), (row) => getDocument('costCentres', row.costCentreId)?.name],
    [t('nouns.location'), (row) => getDocument('locations', row.locationId)?.name],
    [t('transactions.amountColumn', { currency }), (row) => createNumberCell(row.amount)],
    [t('transactions.valueColumn', { currency }), (row) => createNumberCell(row.net)],
  ];

  const exportTransactions = async (dispatch) => {
    const transactions = await dispatch(fetchAllItems('/transactions', query));
    const rows = [
      columns.map(([heading]) => heading),
      ...transactions.map((row) => columns.map(([, getCell]) => getCell(row))),
    ];
    await dispatch(
      shareCsv(`${t('menu.transactions')} ${query.startDate} ${query.endDate}`, rows, decimalSeparator),
    );
  };

  return (
    <IconButton
      icon="tray-arrow-down"
      label={t('actions.exportCsv')}
      onPress={() => runAction(exportTransactions)}
    />
  );
}
