import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Scanner, TypeCodeSheet } from '../../components/scanning/Scanner';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { useServices } from '../../config/services';
import { parseBarcode } from '../../domain/barcode';
import { findBarcodeHolder } from '../../store/catalogue';

/**
 * Replaces a form while articles are scanned into it; going back returns to the form. It calls
 * `onFound({ article, pieceCount })` when the code in view changes, and shows `renderLine(articleId)`.
 */
export function LineScanner({ lineCount, renderLine, onFound, onClose }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const lastCode = useRef(null);
  // Undefined before the first scan, and null after an unknown code.
  const [articleId, setArticleId] = useState(undefined);
  const [isTyping, setIsTyping] = useState(false);
  usePreventRemove(true, onClose);

  function handleScan(scan) {
    const { code } = parseBarcode(scan);
    if (code === lastCode.current) return;
    lastCode.current = code;
    const holder = dispatch(findBarcodeHolder(code));
    haptics.play(holder ? 'success' : 'warning');
    setArticleId(holder?.article.id ?? null);
    if (holder) onFound(holder);
  }

  return (
    <Screen
      topColor="camera"
      footer={
        <>
          {articleId ? renderLine(articleId) : null}
          <Row gap="sm">
            <Button grow variant="outline" label={t('scan.typeCode')} onPress={() => setIsTyping(true)} />
            <Button grow label={t('actions.done')} onPress={onClose} />
          </Row>
        </>
      }
    >
      <Scanner
        title={t('stock.lines.scanTitle')}
        subtitle={lineCount > 0 ? t('counts.articles', { count: lineCount }) : t('scan.hint')}
        isPaused={isTyping}
        onScan={handleScan}
      >
        {articleId === null ? (
          <Tag tone="warning" icon="help-circle-outline" label={t('scan.unknownTitle')} />
        ) : null}
      </Scanner>
      {isTyping ? <TypeCodeSheet onScan={handleScan} onClose={() => setIsTyping(false)} /> : null}
    </Screen>
  );
}
