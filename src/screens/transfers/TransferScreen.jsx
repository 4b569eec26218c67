import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TransferFacts, TransferSummary } from './TransferSummary';
import { useTransferDecision } from './useTransferDecision';
import { DecisionButtons } from '../../components/approvals/DecisionButtons';
import { Button, IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InputSheet } from '../../components/forms/FormSheet';
import { Header } from '../../components/Header';
import { Screen, ScrollBody } from '../../components/Screen';
import { PendingResult } from '../../components/States';
import { reasonSchema } from '../../domain/inputs';
import { listShortArticleIds } from '../../domain/stock';
import { getTransferPermissions, getTransferTitle } from '../../domain/transfers';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDocumentOrFetch } from '../../hooks/useDocumentOrFetch';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStockFormat } from '../../hooks/useStockFormat';
import { selectDocumentGetter, selectMembership } from '../../store/selectors';
import { bookTransfer, cancelTransfer } from '../../store/transfers';
import { ShortageSheet } from '../stock/ShortageSheet';
import { EditableStockLineRow, StockLineRow } from '../stock/StockLineRow';

/** Whoever cancels another member's transfer gives a reason. */
function CancellationSheet({ transfer, isOwn, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const cancel = (reason) =>
    runAction(cancelTransfer(transfer.id, reason), { message: t('transfers.cancelled') });

  return isOwn ? (
    <ConfirmSheet
      title={t('transfers.cancel')}
      message={t('transfers.cancelMessage')}
      confirmLabel={t('transfers.cancel')}
      onConfirm={() => cancel('')}
      onClose={onClose}
    />
  ) : (
    <InputSheet
      title={t('transfers.cancel')}
      label={t('forms.reason')}
      schema={reasonSchema}
      inputProps={{ multiline: true, hint: t('approvals.rejectHint') }}
      submitLabel={t('transfers.cancel')}
      submitVariant="danger"
      onSubmit={cancel}
      onClose={onClose}
    />
  );
}

function TransferDetails({ transfer, editedQuantities, onEdit }) {
  const { t } = useTranslation();
  const formatStock = useStockFormat();
  const openScreen = useOpenScreen();
  const runAction = useAction();
  const refresh = usePullToRefresh();
  const decisionProps = useTransferDecision(transfer);
  const getDocument = useSelector(selectDocumentGetter);
  const permissions = getTransferPermissions(transfer, useSelector(selectMembership));
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { fromLocationId, toLocationId, costCentreId } = transfer;

  const quantities = editedQuantities ?? transfer.lines.map((line) => line.qty);
  const movedLines = transfer.lines.map(({ articleId }, index) => ({ articleId, qty: quantities[index] }));
  const shortArticleIds = listShortArticleIds(movedLines, fromLocationId, getDocument);
  const { discardSheet } = useDiscardGuard(permissions.canBook && editedQuantities !== undefined);
  const book = (allowNegativeStock) =>
    runAction(bookTransfer(transfer.id, quantities, allowNegativeStock), { message: t('transfers.booked') });

  function renderFooter() {
    if (permissions.canDecide) return <DecisionButtons {...decisionProps} />;
    if (permissions.canBook) {
      return (
        <Button
          icon="check"
          label={t('transfers.book')}
          disabled={quantities.every((quantity) => Number(quantity) === 0)}
          onPress={() => (shortArticleIds.length > 0 ? setOpenSheet('shortage') : book(false))}
        />
      );
    }
    const lines = transfer.lines.map(({ articleId, qty }) => ({ articleId, qty }));
    return permissions.canRepeat ? (
      <Button
        variant="outline"
        icon="repeat"
        label={t('transfers.repeat')}
        onPress={() => openScreen('TransferForm', { fromLocationId, toLocationId, costCentreId, lines })}
      />
    ) : null;
  }

  const renderLine = ({ line, index }) =>
    permissions.canBook ? (
      <EditableStockLineRow
        line={line}
        quantity={quantities[index]}
        locationId={fromLocationId}
        detail={t('transfers.requestedQuantity', { quantity: formatStock(line.qty, line) })}
        isShort={shortArticleIds.includes(line.articleId)}
        onChange={(quantity) =>
          onEdit(quantities.map((other, otherIndex) => (otherIndex === index ? quantity : other)))
        }
      />
    ) : (
      <StockLineRow line={line} onPress={() => openScreen('Article', { articleId: line.articleId })} />
    );

  return (
    <Screen
      header={
        <Header
          title={getTransferTitle(transfer)}
          subtitle={`${t('transactions.types.transfer.singular')} ${transfer.number ?? ''}`.trim()}
          actions={
            permissions.canCancel ? (
              <IconButton
                icon="cancel"
                label={t('transfers.cancel')}
                onPress={() => setOpenSheet('cancel')}
              />
            ) : null
          }
        />
      }
      footer={renderFooter()}
    >
      <CardList
        items={transfer.lines.map((line, index) => ({ id: index, line, index }))}
        header={<TransferSummary transfer={transfer} permissions={permissions} />}
        renderItem={renderLine}
        footer={<TransferFacts transfer={transfer} />}
        refresh={refresh}
      />
      {openSheet === 'shortage' ? (
        <ShortageSheet articleIds={shortArticleIds} onConfirm={() => book(true)} onClose={closeSheet} />
      ) : null}
      {openSheet === 'cancel' ? (
        <CancellationSheet transfer={transfer} isOwn={permissions.isOwn} onClose={closeSheet} />
      ) : null}
      {discardSheet}
    </Screen>
  );
}

/** The route's parameter `quantities` holds the quantities to book once they differ from the request. */
export function TransferScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { document: transfer, result } = useDocumentOrFetch(
    'transfers',
    '/transfers',
    route.params.transferId,
  );

  return transfer ? (
    <TransferDetails
      transfer={transfer}
      editedQuantities={route.params.quantities}
      onEdit={(quantities) => navigation.setParams({ quantities })}
    />
  ) : (
    <Screen header={<Header title={t('transactions.types.transfer.singular')} />}>
      <ScrollBody>
        <PendingResult result={result} />
      </ScrollBody>
    </Screen>
  );
}
