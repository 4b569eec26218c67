import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PhotoStrip } from './PhotoStrip';
import { ReceiptLineRow } from './ReceiptLineRow';
import { ReceiptTag } from './ReceiptRow';
import { Button, IconButton } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { InputSheet } from '../../components/forms/FormSheet';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { DetailRow, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OrderStatusTag } from '../../components/orders/OrderStatusTag';
import { Screen, ScrollBody } from '../../components/Screen';
import { PendingResult } from '../../components/States';
import { Text } from '../../components/Text';
import { reasonSchema } from '../../domain/inputs';
import { canReceive, canReverse } from '../../domain/receiptRules';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { copyReversedReceipt, reverseReceipt } from '../../store/receipts';
import { selectMembership, selectRefusedChanges } from '../../store/selectors';
import { joinDetails } from '../../utils/text';
import { RefusalNotices } from '../settings/RefusalNotices';

/** The refused changes that created or reversed the receipt. */
function useRefusals(receiptId) {
  return useSelector(selectRefusedChanges).filter(
    (change) => change.docId === receiptId || change.payload?.receiptId === receiptId,
  );
}

function ReceiptSummary({ receipt }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  return (
    <>
      <Card fill="brand">
        <Column gap="xs">
          <Row spread wrap gap="sm">
            <Text variant="display" color="onBrand" numeric>
              {formatMoney(receipt.net)}
            </Text>
            <ReceiptTag receipt={receipt} />
          </Row>
          <Text variant="caption" color="onBrandMuted">
            {joinDetails(t('totals.net'), formatDateTime(receipt.at), receipt.locationName)}
          </Text>
        </Column>
      </Card>
      {receipt.isPending ? (
        <Notice tone="warning" icon="cloud-upload-outline" message={t('receipts.savedOnPhone')} />
      ) : null}
      {receipt.status === 'reversed' ? (
        <Notice
          tone="secondary"
          icon="undo-variant"
          message={`${joinDetails(receipt.reversedByName, formatDateTime(receipt.reversedAt))}: ${t('text.quoted', { text: receipt.reversalReason })}`}
        />
      ) : null}
    </>
  );
}

function ReceiptFacts({ receipt, order }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <>
      <RowCard>
        <ListRow
          leading={<IconTile icon="receipt-text-outline" size={38} />}
          title={t('orders.title', { number: receipt.orderNumber })}
          hasChevron
          onPress={() => openScreen('Order', { orderId: receipt.orderId })}
        >
          <Row>{order ? <OrderStatusTag order={order} /> : null}</Row>
        </ListRow>
      </RowCard>
      <Card title={t('nouns.details')}>
        <DetailRow label={t('receipts.receivedBy')} value={receipt.receivedByName} />
        <DetailRow label={t('receipts.into')} value={receipt.locationName} />
        {receipt.deliveryNoteNo ? (
          <DetailRow label={t('receipts.deliveryNote')} value={receipt.deliveryNoteNo} />
        ) : null}
        <PhotoStrip urls={receipt.photoUrls} />
      </Card>
    </>
  );
}

function ReceiptDetails({ receipt, refusals, navigation }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const runAction = useAction();
  const refresh = usePullToRefresh();
  const membership = useSelector(selectMembership);
  const order = useDocument('orders', receipt.orderId);
  const [isReversing, setIsReversing] = useState(false);
  const canEnterAgain =
    receipt.status === 'reversed' && order && order.status !== 'received' && canReceive(membership, order);

  async function enterAgain() {
    if (await runAction(copyReversedReceipt(receipt)))
      navigation.replace('ReceiveGoods', { orderId: order.id });
  }

  return (
    <Screen
      header={
        <Header
          title={t('receipts.title')}
          subtitle={joinDetails(receipt.supplierName, receipt.number)}
          actions={
            canReverse(membership, receipt) ? (
              <IconButton
                icon="undo-variant"
                label={t('receipts.reverse')}
                onPress={() => setIsReversing(true)}
              />
            ) : null
          }
        />
      }
      footer={
        canEnterAgain ? (
          <Button icon="pencil-outline" label={t('receipts.enterAgain')} onPress={enterAgain} />
        ) : (
          <Button variant="outline" label={t('actions.done')} onPress={navigation.goBack} />
        )
      }
    >
      <CardList
        items={receipt.lines}
        header={
          <>
            <ReceiptSummary receipt={receipt} />
            <RefusalNotices refusals={refusals} />
          </>
        }
        renderItem={(line) => (
          <ReceiptLineRow
            receipt={receipt}
            line={line}
            onPress={line.articleId ? () => openScreen('Article', { articleId: line.articleId }) : undefined}
          />
        )}
        footer={<ReceiptFacts receipt={receipt} order={order} />}
        refresh={refresh}
      />
      {isReversing ? (
        <InputSheet
          title={t('receipts.reverse')}
          subtitle={t('receipts.reverseMessage', { location: receipt.locationName })}
          label={t('forms.reason')}
          schema={reasonSchema}
          inputProps={{ multiline: true }}
          submitLabel={t('receipts.reverse')}
          submitVariant="danger"
          onSubmit={(reason) =>
            runAction(reverseReceipt(receipt.id, reason), { message: t('receipts.reversed') })
          }
          onClose={() => setIsReversing(false)}
        />
      ) : null}
    </Screen>
  );
}

/** A receipt that is older than 90 days is not in the replica, and is fetched. A refused one shows why. */
export function GoodsReceiptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { receiptId } = route.params;
  const refusals = useRefusals(receiptId);
  const isRefused = refusals.some((change) => change.docId === receiptId);
  const replicatedReceipt = useDocument('goodsReceipts', receiptId);
  const fetched = useServerData(replicatedReceipt || isRefused ? null : `/goods-receipts/${receiptId}`);
  const receipt = replicatedReceipt ?? fetched.data;

  if (receipt) return <ReceiptDetails receipt={receipt} refusals={refusals} navigation={navigation} />;
  return (
    <Screen header={<Header title={t('receipts.title')} />}>
      <ScrollBody>
        {isRefused ? <RefusalNotices refusals={refusals} /> : <PendingResult result={fetched} />}
      </ScrollBody>
    </Screen>
  );
}
