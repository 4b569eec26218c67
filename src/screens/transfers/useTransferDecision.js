import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getTransferTitle } from '../../domain/transfers';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import { selectIsOffline } from '../../store/selectors';
import { commentOnTransfer, decideTransfer } from '../../store/transfers';
import { joinDetails } from '../../utils/text';

/** The props of `DecisionButtons` for `transfer`. */
export function useTransferDecision(transfer) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const runAction = useAction();
  const approvedMessage = useSelector(selectIsOffline)
    ? t('approvals.approvedOffline')
    : t('transfers.approved');

  return {
    subject: joinDetails(getTransferTitle(transfer), formatMoney(transfer.value)),
    onApprove: () => runAction(decideTransfer(transfer.id, 'approve'), { message: approvedMessage }),
    onReject: (reason) =>
      runAction(decideTransfer(transfer.id, 'reject', reason), { message: t('transfers.rejected') }),
    onAsk: (text) => runAction(commentOnTransfer(transfer.id, text), { message: t('approvals.asked') }),
  };
}
