import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ArticleRow } from './ArticleRow';
import { AssignBarcodeSheet, PieceOrCaseSheet, useBarcodeAssignment } from './BarcodeAssignment';
import { Button } from '../../components/Button';
import { ActionSheet } from '../../components/OptionSheet';
import { Scanner, TypeCodeSheet } from '../../components/scanning/Scanner';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../config/services';
import { getAssignableCode, parseBarcode } from '../../domain/barcode';
import { useDocument, useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { findBarcodeHolder } from '../../store/catalogue';
import { selectCatalogueProgress } from '../../store/selectors';

/** Opens the article of a scanned code. With the parameter `assignToArticleId`, assigns the code instead. */
export function ScanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const assign = useBarcodeAssignment();
  const canAssign = useHasRole('requester', 'storekeeper', 'admin');
  const isCatalogueLoading = useSelector(selectCatalogueProgress) !== null;
  const target = useDocument('articles', route.params?.assignToArticleId);
  const [isTyping, setIsTyping] = useState(false);
  // `{ name, code, holder }`: the open sheet, and the scan that it is about.
  const [step, setStep] = useState(null);
  // The camera reports a code several times before the screen has changed.
  const isFinishing = useRef(false);
  const closeStep = () => setStep(null);
  const openArticle = (article) => navigation.replace('Article', { articleId: article.id });

  async function assignToTarget(code, pieceCount) {
    isFinishing.current = true;
    if (await assign(target, code, pieceCount)) {
      navigation.goBack();
    } else {
      isFinishing.current = false;
    }
  }

  function handleScan(scan) {
    if (isFinishing.current) return;
    const holder = dispatch(findBarcodeHolder(parseBarcode(scan).code))?.article;
    const code = getAssignableCode(scan);
    if (holder && !target) {
      isFinishing.current = true;
      haptics.play('success');
      openArticle(holder);
    } else if (holder || !target) {
      haptics.play('warning');
      setStep({ name: holder ? 'used' : 'unknown', code, holder });
    } else if (target.piecesPerPack > 1) {
      setStep({ name: 'pieceOrCase', code });
    } else {
      assignToTarget(code, 1);
    }
  }

  return (
    <Screen
      topColor="camera"
      footer={
        <Button
          variant="outline"
          icon="keyboard-outline"
          label={t('scan.typeCode')}
          onPress={() => setIsTyping(true)}
        />
      }
    >
      <Scanner
        title={target ? t('barcodes.assignTitle') : t('scan.title')}
        subtitle={target?.name ?? t('scan.hint')}
        isPaused={isTyping || step !== null}
        onScan={handleScan}
      />
      {isTyping ? <TypeCodeSheet onScan={handleScan} onClose={() => setIsTyping(false)} /> : null}
      {step?.name === 'unknown' ? (
        <ActionSheet
          title={isCatalogueLoading ? t('scan.stillLoading') : t('scan.unknownTitle')}
          subtitle={step.code}
          actions={[
            { icon: 'magnify', label: t('scan.searchManually'), onPress: () => openScreen('Catalogue') },
            canAssign && {
              icon: 'link-variant',
              label: t('barcodes.assignToArticle'),
              onPress: () => setStep({ ...step, name: 'assign' }),
            },
          ]}
          onClose={closeStep}
        />
      ) : null}
      {step?.name === 'assign' ? (
        <AssignBarcodeSheet code={step.code} onAssigned={openArticle} onClose={closeStep} />
      ) : null}
      {step?.name === 'pieceOrCase' ? (
        <PieceOrCaseSheet
          article={target}
          onSelect={(pieceCount) => assignToTarget(step.code, pieceCount)}
          onClose={closeStep}
        />
      ) : null}
      {step?.name === 'used' ? (
        <Sheet
          title={t('barcodes.usedTitle')}
          subtitle={t('barcodes.usedMessage', { code: step.code })}
          onClose={closeStep}
        >
          <ArticleRow article={step.holder} hasChevron onPress={() => openArticle(step.holder)} />
        </Sheet>
      ) : null}
    </Screen>
  );
}
