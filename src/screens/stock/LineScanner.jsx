import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ScanHint, UnknownCodePanel } from '../../components/scanning/ScanMessages';
import { Scanner, TypeCodeSheet } from '../../components/scanning/Scanner';
import { Screen } from '../../components/Screen';
import { useServices } from '../../config/services';
import { useArticleScanner } from '../../hooks/useArticleScanner';
import { AssignBarcodeSheet } from '../catalogue/BarcodeAssignment';

/**
 * Replaces a form while articles are scanned into its `editor`, the result of `useStockLines`. Going back
 * returns to the form. `renderLine(line)` shows the latest scan's line.
 */
export function LineScanner({ editor, renderLine, onSearch }) {
  const { t } = useTranslation();
  const { haptics, KeepAwake } = useServices();
  const [articleId, setArticleId] = useState(null);
  // `{ name, code }` of the open sheet.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const closeScanner = () => editor.setIsScanning(false);
  usePreventRemove(true, closeScanner);

  function addPieces(article, pieces) {
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(article.name);
    setArticleId(article.id);
    editor.addQuantity(article.id, pieces);
  }

  const scanner = useArticleScanner(addPieces);
  const line = editor.lines.find((entry) => entry.articleId === articleId);

  function renderPanel() {
    if (!scanner.unknownCode) return line ? renderLine(line) : <ScanHint />;
    return (
      <UnknownCodePanel
        code={scanner.unknownCode}
        onSearch={() => {
          closeScanner();
          onSearch();
        }}
        onAssign={() => setSheet({ name: 'assign', code: scanner.unknownCode })}
        onDismiss={scanner.dismissUnknownCode}
      />
    );
  }

  return (
    <Screen
      topColor="camera"
      footer={
        <>
          <Column>{renderPanel()}</Column>
          <Row gap="sm">
            <Button
              grow
              variant="outline"
              label={t('scan.typeCode')}
              onPress={() => setSheet({ name: 'code' })}
            />
            <Button grow label={t('actions.done')} onPress={closeScanner} />
          </Row>
        </>
      }
    >
      <KeepAwake />
      <Scanner
        title={t('stock.lines.scanTitle')}
        subtitle={t('counts.articles', { count: editor.lines.length })}
        onScan={(scan) => scanner.handleFrame(scan, { isPaused: sheet !== null })}
      />
      {sheet?.name === 'code' ? <TypeCodeSheet onScan={scanner.handleCode} onClose={closeSheet} /> : null}
      {sheet?.name === 'assign' ? (
        <AssignBarcodeSheet
          code={sheet.code}
          onAssigned={(article, pieceCount) => {
            scanner.dismissUnknownCode();
            addPieces(article, String(pieceCount));
          }}
          onClose={closeSheet}
        />
      ) : null}
    </Screen>
  );
}
