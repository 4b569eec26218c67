import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DraftLineEditor } from './DraftLineEditor';
import { DraftLineRow } from './DraftLineRow';
import { OutdatedNotice, OutdatedSheet } from './OutdatedReceipt';
import { PhotoStrip } from './PhotoStrip';
import { ReceiptDetailChips } from './ReceiptDetailChips';
import { ReceiptExtras } from './ReceiptExtras';
import { ReceiptFooter } from './ReceiptFooter';
import { IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ConfirmSheet, DiscardSheet } from '../../components/ConfirmSheet';
import { useFeedback } from '../../components/Feedback';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServices } from '../../config/services';
import {
  isDraftOutdated,
  listUnmeasuredLines,
  rebaseDraft,
  removeDraftLine,
  updateDraftLine,
} from '../../domain/receiptDraft';
import { MAX_PHOTO_COUNT, needsCooling } from '../../domain/receiptRules';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useProbeConnection } from '../../hooks/useProbe';
import { useFormat } from '../../i18n/format';
import {
  confirmReceipt,
  discardReceiptDraft,
  removeDraftPhoto,
  replaceReceiptDraft,
  selectDraftLines,
  selectReceiptDraft,
  selectStoredDraft,
  setDraftFields,
  updateReceiptDraft,
} from '../../store/receipts';
import { selectHasReplica } from '../../store/selectors';
import { joinDetails } from '../../utils/text';
import { MissingDocumentScreen } from '../MissingDocumentScreen';
import { ProbeBar } from '../probe/ProbeBar';

/** The line that needs input first: one with a problem, one to measure, or the only one. */
function findInitialLine(lines) {
  const line = lines.find(({ problem }) => problem) ?? listUnmeasuredLines(lines)[0];
  return line ?? (lines.length === 1 ? lines[0] : undefined);
}

/** The open line is the route parameter `lineKey`, so that the scanner can set it. Setting it scrolls there. */
function useOpenLine({ navigation, route }, lines) {
  const listRef = useRef(null);
  const [initialKey] = useState(() => findInitialLine(lines)?.key);
  const { params } = route;
  const scrollToLine = useEffectEvent((lineKey) => {
    const index = lines.findIndex((line) => line.key === lineKey);
    if (index < 0) return;
    // These fields end the card, which can be taller than a small screen.
    const viewPosition = ['note', 'price'].includes(lines[index].problem) ? 1 : 0;
    listRef.current?.scrollToIndex({ index, viewPosition, animated: true });
  });

  useEffect(() => scrollToLine(params.lineKey), [params]);

  return {
    listRef,
    openKey: params.lineKey === undefined ? initialKey : params.lineKey,
    openLine: (lineKey) => navigation.setParams({ lineKey }),
  };
}

function ReceiptForm({ order, navigation, route }) {
  const { t } = useTranslation();
  const { createId, haptics, KeepAwake } = useServices();
  const { showMessage } = useFeedback();
  const { formatError } = useFormat();
  const dispatch = useDispatch();
  const runAction = useAction();
  const draft = useSelector((state) => selectReceiptDraft(state, order.id));
  const isStarted = useSelector((state) => selectStoredDraft(state, order.id) !== undefined);
  const lines = useSelector((state) => selectDraftLines(state, order.id));
  const { listRef, openKey, openLine } = useOpenLine({ navigation, route }, lines);
  const [receiptId] = useState(createId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isOutdated = isDraftOutdated(draft, order);
  const unmeasuredLines = listUnmeasuredLines(lines);
  useProbeConnection();

  const setFields = (fields) => runAction(setDraftFields(order.id, fields));
  const changeDraft = (update, options) => runAction(updateReceiptDraft(order.id, update), options);
  const removeLine = (key) =>
    changeDraft((current) => removeDraftLine(current, key), {
      message: t('receipts.lineRemoved'),
      haptic: 'selection',
      undo: replaceReceiptDraft(order.id, draft),
    });
  const removePhoto = (url) =>
    runAction(removeDraftPhoto(order.id, url), { message: t('receipts.photoRemoved'), haptic: 'selection' });
  const discardDraft = () =>
    runAction(discardReceiptDraft(order.id), { message: t('receipts.discarded'), haptic: 'selection' });
  const { openPicker, pickerSheet } = useFilePicker({
    title: t('receipts.addPhoto'),
    onPick: ({ url }) => changeDraft((current) => ({ ...current, photoUrls: [...current.photoUrls, url] })),
  });

  /** Runs on each keystroke, so it plays no haptic. */
  function changeLine(key, fields) {
    dispatch(updateReceiptDraft(order.id, (current) => updateDraftLine(current, key, fields))).catch(
      (error) => showMessage({ text: formatError(error), isError: true }),
    );
  }

  function checkLine(key, isChecked) {
    changeDraft((current) => updateDraftLine(current, key, { isChecked }));
  }

  async function post() {
    const options = { message: t('receipts.confirmed') };
    if (await runAction(confirmReceipt(order.id, receiptId), options)) {
      navigation.replace('GoodsReceipt', { receiptId });
    }
  }

  async function confirm() {
    const invalidLine = lines.find((line) => line.problem);
    if (isOutdated) {
      setOpenSheet('outdated');
    } else if (invalidLine) {
      haptics.play('error');
      openLine(invalidLine.key);
    } else if (unmeasuredLines.length > 0) {
      setOpenSheet('unmeasured');
    } else {
      await post();
    }
  }

  function renderLine(line) {
    const { key } = line;
    return key === openKey ? (
      <DraftLineEditor
        key={key}
        line={line}
        onChange={(fields) => changeLine(key, fields)}
        onRemove={() => removeLine(key)}
        onClose={() => {
          checkLine(key, true);
          openLine(null);
        }}
      />
    ) : (
      <DraftLineRow
        line={line}
        onToggle={() => checkLine(key, !line.isChecked)}
        onOpen={() => openLine(key)}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('receipts.title')}
          subtitle={joinDetails(order.supplierName, order.number)}
          actions={
            <IconButton
              icon="camera-outline"
              label={t('receipts.addPhoto')}
              badgeCount={draft.photoUrls.length}
              disabled={draft.photoUrls.length >= MAX_PHOTO_COUNT}
              onPress={openPicker}
            />
          }
        />
      }
      footer={
        <ReceiptFooter
          lines={lines}
          onScan={() => navigation.navigate('ReceiptScan', { orderId: order.id })}
          onConfirm={confirm}
        />
      }
    >
      <KeepAwake />
      <CardList
        ref={listRef}
        separate
        hasInputs
        items={lines.map((line) => (line.key === openKey ? { ...line, rowType: 'editor' } : line))}
        getKey={(line) => line.key}
        renderItem={renderLine}
        header={
          <>
            <ReceiptDetailChips draft={draft} onChange={setFields} />
            {isOutdated ? <OutdatedNotice order={order} onPress={() => setOpenSheet('outdated')} /> : null}
            {order.closedAt && !isOutdated ? (
              <Notice icon="archive-outline" message={t('errors.order_not_open', { number: order.number })} />
            ) : null}
            <PhotoStrip urls={draft.photoUrls} onRemove={removePhoto} />
            {lines.some((line) => needsCooling(line.item)) ? <ProbeBar /> : null}
          </>
        }
        footer={
          <ReceiptExtras
            order={order}
            draft={draft}
            lines={lines}
            onChange={setFields}
            onOpenLine={openLine}
            onDiscard={isStarted ? () => setOpenSheet('discard') : undefined}
          />
        }
      />
      {pickerSheet}
      {openSheet === 'discard' ? <DiscardSheet onDiscard={discardDraft} onClose={closeSheet} /> : null}
      {openSheet === 'outdated' ? (
        <OutdatedSheet
          order={order}
          onDiscard={discardDraft}
          onKeep={() => changeDraft((current) => rebaseDraft(current, order))}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'unmeasured' ? (
        <ConfirmSheet
          title={t('receipts.unmeasuredTitle')}
          message={t('receipts.unmeasuredMessage', { count: unmeasuredLines.length })}
          variant="action"
          confirmLabel={t('receipts.confirmUnmeasured')}
          onConfirm={post}
          onClose={closeSheet}
        />
      ) : null}
    </Screen>
  );
}

/** The form is a stored draft, so leaving it loses nothing and asks nothing. */
export function ReceiveGoodsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const order = useDocument('orders', route.params.orderId);
  const hasReplica = useSelector(selectHasReplica);
  return order ? (
    <ReceiptForm key={order.id} order={order} navigation={navigation} route={route} />
  ) : (
    <MissingDocumentScreen title={t('receipts.title')} isLoading={!hasReplica} />
  );
}
