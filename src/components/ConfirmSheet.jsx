import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before something that cannot be undone. Closes itself after `onConfirm`. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();

  async function confirm() {
    await onConfirm();
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button variant={variant} label={confirmLabel} onPress={confirm} />
          <Button variant="outline" label={cancelLabel ?? t('actions.goBack')} onPress={onClose} />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}

export function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('forms.discardTitle')}
      message={t('forms.discardMessage')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('forms.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
