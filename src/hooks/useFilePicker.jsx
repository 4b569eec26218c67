import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { ActionSheet } from '../components/OptionSheet';
import { pickAndKeepFile } from '../store/attachments';

/**
 * Lets the user attach a photo or, with `allowsPdf`, a PDF. Render `pickerSheet` and call `openPicker()`.
 * `onPick` receives `{ url, mimeType }`; see `keepFile` for how a change refers to `url`.
 */
export function useFilePicker({ title, allowsPdf = false, onPick }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [isOpen, setIsOpen] = useState(false);

  const buildAction = (label, icon, pickFile) => ({
    label,
    icon,
    async onPress() {
      const result = await runAction(pickAndKeepFile(pickFile));
      if (result?.value) onPick(result.value);
    },
  });
  const actions = [
    buildAction(t('files.takePhoto'), 'camera-outline', (pickers) => pickers.takePhoto()),
    buildAction(t('files.choosePhoto'), 'image-outline', (pickers) => pickers.pickImage()),
    allowsPdf &&
      buildAction(t('files.choosePdf'), 'file-pdf-box', (pickers) =>
        pickers.pickDocument(['application/pdf']),
      ),
  ];

  return {
    openPicker: () => setIsOpen(true),
    pickerSheet: isOpen ? (
      <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />
    ) : null,
  };
}
