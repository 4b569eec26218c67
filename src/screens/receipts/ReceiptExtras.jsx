import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddSubstitute } from './useAddSubstitute';
import { RowCard } from '../../components/Card';
import { InputSheet } from '../../components/forms/FormSheet';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { reasonSchema } from '../../domain/inputs';
import { leavesRemainder } from '../../domain/receiptDraft';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ArticlePickerSheet } from '../catalogue/ArticlePickerSheet';

/** What follows the lines of the receipt form. `onDiscard` is undefined while there is nothing to discard. */
export function ReceiptExtras({ order, draft, lines, onChange, onOpenLine, onDiscard }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const addArticle = useAddSubstitute(order.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function selectSubstitute(article) {
    closeSheet();
    onOpenLine(addArticle(article));
  }

  return (
    <>
      <RowCard>
        {order.closedAt === null && leavesRemainder(lines) ? (
          <SwitchRow
            label={t('orders.close')}
            detail={
              draft.closeReason
                ? t('text.quoted', { text: draft.closeReason })
                : t('receipts.remainderStaysOpen')
            }
            value={draft.closeReason !== null}
            onChange={(isOn) => (isOn ? setOpenSheet('close') : onChange({ closeReason: null }))}
          />
        ) : null}
        <ListRow
          leading={<IconTile icon="swap-horizontal" size={38} />}
          title={t('receipts.addSubstitute')}
          onPress={() => setOpenSheet('substitute')}
        />
        <ListRow
          leading={<IconTile icon="receipt-text-outline" size={38} />}
          title={t('orders.title', { number: order.number })}
          subtitle={order.note}
          hasChevron
          onPress={() => openScreen('Order', { orderId: order.id })}
        />
        {onDiscard ? (
          <ListRow
            leading={<IconTile icon="restart" tone="danger" size={38} />}
            title={t('receipts.startAgain')}
            titleColor="danger"
            onPress={onDiscard}
          />
        ) : null}
      </RowCard>
      {openSheet === 'substitute' ? (
        <ArticlePickerSheet
          title={t('receipts.addSubstitute')}
          subtitle={order.supplierName}
          filters={{ supplierId: order.supplierId }}
          onSelect={selectSubstitute}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'close' ? (
        <InputSheet
          title={t('orders.close')}
          subtitle={t('orders.closeMessage')}
          label={t('forms.reason')}
          schema={reasonSchema}
          inputProps={{ multiline: true }}
          submitLabel={t('actions.done')}
          onSubmit={(closeReason) => onChange({ closeReason })}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
