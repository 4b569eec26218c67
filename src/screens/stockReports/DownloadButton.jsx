import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { ActionSheet } from '../../components/OptionSheet';
import { useAction } from '../../hooks/useAction';

const FILE_ICONS = { pdf: 'file-document-outline', csv: 'file-table-outline' };

/** Offers a PDF and a CSV file. `sharePdf` and `shareCsv` are thunks. */
export function DownloadButton({ subject, sharePdf, shareCsv }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [isOpen, setIsOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  async function shareFile(thunk) {
    setIsOpen(false);
    setIsBusy(true);
    await runAction(thunk);
    setIsBusy(false);
  }

  return (
    <>
      <IconButton
        icon={isBusy ? 'timer-sand' : 'tray-arrow-down'}
        label={t('downloads.title')}
        disabled={isBusy}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ActionSheet
          title={t('downloads.title')}
          subtitle={subject}
          actions={Object.entries({ pdf: sharePdf, csv: shareCsv }).map(([type, thunk]) => ({
            icon: FILE_ICONS[type],
            label: t(`downloads.types.${type}.label`),
            detail: t(`downloads.types.${type}.detail`),
            onPress: () => shareFile(thunk),
          }))}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
