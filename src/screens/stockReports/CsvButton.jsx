import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useDocumentExport } from '../../hooks/useDocumentExport';
import { fetchAllItems } from '../../store/sync/serverData';

const MAX_PAGE_SIZE = 20_000;

/** A `loadItems` thunk for all lines of a paged stock report. */
export function loadAllLines(path, query) {
  return fetchAllItems(path, { ...query, limit: MAX_PAGE_SIZE });
}

/** `columns` are those of `exportCsv`, and the thunk `loadItems` resolves to the rows. */
export function CsvButton({ fileTitle, columns, loadItems, disabled }) {
  const { t } = useTranslation();
  const { exportCsv } = useDocumentExport();
  const runAction = useAction();
  const shareFile = async (dispatch) => dispatch(exportCsv(fileTitle, columns, await dispatch(loadItems)));
  return (
    <IconButton
      icon="tray-arrow-down"
      label={t('actions.exportCsv')}
      disabled={disabled}
      onPress={() => runAction(shareFile)}
    />
  );
}
