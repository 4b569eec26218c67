import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAction } from '../../hooks/useAction';
import { withdrawInvoice } from '../../store/invoices';

export function InvoiceWithdrawalButton({ invoice }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="outline"
        icon="undo-variant"
        label={t('invoices.withdrawal.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('invoices.withdrawal.title')}
          message={t('invoices.withdrawal.message')}
          confirmLabel={t('invoices.withdrawal.confirm')}
          onConfirm={() => runAction(withdrawInvoice(invoice.id), { message: t('invoices.withdrawal.done') })}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
