import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAddSubstitute } from './useAddSubstitute';
import { ActionSheet } from '../../components/OptionSheet';
import { ScannerLayout } from '../../components/scanning/ScannerLayout';
import { useServices } from '../../config/services';
import { getAssignableCode, parseBarcode } from '../../domain/barcode';
import { readLabelFields, updateDraftLine } from '../../domain/receiptDraft';
import { useAction } from '../../hooks/useAction';
import { findBarcodeHolder } from '../../store/catalogue';
import { selectDraftLines, updateReceiptDraft } from '../../store/receipts';
import { AssignBarcodeSheet } from '../catalogue/BarcodeAssignment';

/** Returns to the receipt with the scanned article's line open, and with its label's lot, expiry and weight. */
export function ReceiptScanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const runAction = useAction();
  const addArticle = useAddSubstitute(orderId);
  const lines = useSelector((state) => selectDraftLines(state, orderId));
  // `{ name, scan, article }`: the open sheet, and the scan that it is about.
  const [step, setStep] = useState(null);
  // The camera reports a code several times before the screen has changed.
  const isFinishing = useRef(false);
  const closeStep = () => setStep(null);

  function openLine(lineKey, scan) {
    isFinishing.current = true;
    const applyLabel = (_dispatch, getState) => {
      const line = selectDraftLines(getState(), orderId).find(({ key }) => key === lineKey);
      const fields = readLabelFields(line, parseBarcode(scan), scan.data);
      return dispatch(updateReceiptDraft(orderId, (draft) => updateDraftLine(draft, lineKey, fields)));
    };
    runAction(applyLabel, { haptic: 'success' });
    navigation.popTo('ReceiveGoods', { orderId, lineKey });
  }

  function handleArticle(article, scan) {
    const matches = lines.filter((line) => line.item.articleId === article?.id);
    if (matches.length > 0) {
      openLine((matches.find((line) => !line.isChecked) ?? matches[0]).key, scan);
    } else {
      haptics.play('warning');
      setStep({ name: article ? 'notOrdered' : 'unknown', scan, article });
    }
  }

  function handleScan(scan) {
    if (isFinishing.current) return;
    handleArticle(dispatch(findBarcodeHolder(parseBarcode(scan).code))?.article, scan);
  }

  return (
    <ScannerLayout
      title={t('receipts.scanArticle')}
      subtitle={t('receipts.scanHint')}
      isPaused={step !== null}
      onScan={handleScan}
    >
      {step?.name === 'notOrdered' ? (
        <ActionSheet
          title={t('receipts.notOrdered')}
          subtitle={step.article.name}
          actions={[
            {
              icon: 'swap-horizontal',
              label: t('receipts.addAsSubstitute'),
              onPress: () => openLine(addArticle(step.article), step.scan),
            },
          ]}
          onClose={closeStep}
        />
      ) : null}
      {step?.name === 'unknown' ? (
        <ActionSheet
          title={t('scan.unknownTitle')}
          subtitle={getAssignableCode(step.scan)}
          actions={[
            { icon: 'magnify', label: t('scan.searchManually'), onPress: () => navigation.goBack() },
            {
              icon: 'link-variant',
              label: t('barcodes.assignToArticle'),
              onPress: () => setStep({ ...step, name: 'assign' }),
            },
          ]}
          onClose={closeStep}
        />
      ) : null}
      {step?.name === 'assign' ? (
        <AssignBarcodeSheet
          code={getAssignableCode(step.scan)}
          onAssigned={(article) => handleArticle(article, step.scan)}
          onClose={closeStep}
        />
      ) : null}
    </ScannerLayout>
  );
}
