import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { InputSheet } from '../../components/forms/FormSheet';
import { Notice } from '../../components/Notice';
import { noteSchema } from '../../domain/inputs';
import { useAction } from '../../hooks/useAction';
import { selectIsOffline } from '../../store/selectors';
import { requestCustomerNumber } from '../../store/suppliers';

export function canAskForNumber(supplier) {
  return supplier.active && ['none', 'refused'].includes(supplier.customerNumberStatus);
}

/** Says why `AskButton` is disabled. */
export function OfflineAskNotice() {
  const { t } = useTranslation();
  return useSelector(selectIsOffline) ? (
    <Notice tone="warning" icon="cloud-off-outline" message={t('customerNumbers.offline')} />
  ) : null;
}

/** Asks `supplier` for a customer number. Further props go to the `Button`. */
export function AskButton({ supplier, ...buttonProps }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const isOffline = useSelector(selectIsOffline);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('customerNumbers.askSupplier', { name: supplier.name });

  return (
    <>
      <Button
        {...buttonProps}
        accessibilityLabel={title}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <InputSheet
          title={title}
          subtitle={t('customerNumbers.askHint')}
          label={t('customerNumbers.message')}
          schema={noteSchema}
          inputProps={{ multiline: true, autoFocus: false }}
          submitLabel={t('customerNumbers.send')}
          onSubmit={(message) =>
            runAction(requestCustomerNumber(supplier.id, message), { message: t('customerNumbers.sent') })
          }
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
