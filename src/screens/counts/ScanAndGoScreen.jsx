import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCountedShare } from './CountParts';
import { CountQuantitySheet } from './CountQuantitySheet';
import { CountResultView } from './CountResultView';
import { EarlierArticleRow, LatestArticleRow } from './ScanPanel';
import { useCount, useCountProgress } from './useCount';
import { useScanSession } from './useScanSession';
import { Button, IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { ScanHint, UnknownCodePanel } from '../../components/scanning/ScanMessages';
import { Scanner, TypeCodeSheet } from '../../components/scanning/Scanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../config/services';
import { isCountEditable } from '../../domain/counts';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { radii, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/text';
import { ArticlePickerSheet } from '../catalogue/ArticlePickerSheet';
import { AssignBarcodeSheet } from '../catalogue/BarcodeAssignment';
import { MissingDocumentScreen } from '../MissingDocumentScreen';

const EARLIER_ARTICLE_COUNT = 2;
// On a shorter screen, the earlier articles would crowd out the camera.
const MIN_HEIGHT_FOR_EARLIER_ARTICLES = 720;

function ScanConfirmation({ step: { article, addedPieces } }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const formatStock = useStockFormat();
  const quantity = article.soldByWeight ? formatStock(addedPieces, article) : formatNumber(addedPieces);
  return (
    <Row gap="xs" style={[styles.confirmation, { backgroundColor: colors.successSoft }]}>
      <Icon name="check" size={16} color="success" />
      <Text variant="captionStrong" color="success" numberOfLines={1} style={styles.confirmationText}>
        {`+${quantity} ${article.name}`}
      </Text>
    </Row>
  );
}

function ScanAndGo({ count, onReview }) {
  const { t } = useTranslation();
  const { KeepAwake } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const progress = useCountProgress(count);
  const session = useScanSession(count.id);
  // `{ name, article, code }`: the open sheet, and what it is about.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const typeQuantity = (article) => setSheet({ name: 'quantity', article });
  const { steps, unknownCode } = session;
  const [latestArticle, ...earlierArticles] = new Map(
    steps.map(({ article }) => [article.id, article]),
  ).values();
  const earlierCount = height / fontScale < MIN_HEIGHT_FOR_EARLIER_ARTICLES ? 0 : EARLIER_ARTICLE_COUNT;

  const recentArticles = latestArticle ? (
    <>
      <LatestArticleRow count={count} article={latestArticle} onType={typeQuantity} />
      {earlierArticles.slice(0, earlierCount).map((article) => (
        <EarlierArticleRow key={article.id} count={count} article={article} onType={typeQuantity} />
      ))}
    </>
  ) : (
    <ScanHint />
  );
  const footer = (
    <>
      <Meter segments={[{ share: getCountedShare(progress), color: 'action' }]} />
      <Column>
        {unknownCode ? (
          <UnknownCodePanel
            code={unknownCode}
            onSearch={() => setSheet({ name: 'search' })}
            onAssign={() => setSheet({ name: 'assign', code: unknownCode })}
            onDismiss={session.dismissUnknownCode}
          />
        ) : (
          recentArticles
        )}
      </Column>
      <Row gap="sm">
        {isNarrow ? (
          <IconButton
            icon="undo"
            label={t('actions.undo')}
            disabled={steps.length === 0}
            onPress={session.undoStep}
          />
        ) : (
          <Button
            variant="outline"
            icon="undo"
            label={t('actions.undo')}
            disabled={steps.length === 0}
            onPress={session.undoStep}
          />
        )}
        <IconButton
          icon="keyboard-outline"
          label={t('scan.typeCode')}
          onPress={() => setSheet({ name: 'code' })}
        />
        <Button grow label={t('inventory.review')} onPress={onReview} />
      </Row>
    </>
  );

  return (
    <Screen topColor="camera" footer={footer}>
      <KeepAwake />
      <Scanner
        title={t('inventory.scan.title')}
        subtitle={joinDetails(count.locationName, t('inventory.progress', progress))}
        onScan={(scan) => session.handleFrame(scan, { isPaused: sheet !== null })}
      >
        <View style={styles.confirmationSlot}>
          {steps[0]?.addedPieces && !unknownCode ? <ScanConfirmation step={steps[0]} /> : null}
        </View>
      </Scanner>
      {sheet?.name === 'code' ? <TypeCodeSheet onScan={session.handleCode} onClose={closeSheet} /> : null}
      {sheet?.name === 'search' ? (
        <ArticlePickerSheet title={t('scan.searchManually')} onSelect={typeQuantity} onClose={closeSheet} />
      ) : null}
      {sheet?.name === 'assign' ? (
        <AssignBarcodeSheet code={sheet.code} onAssigned={session.countAssignedCode} onClose={closeSheet} />
      ) : null}
      {sheet?.name === 'quantity' ? (
        <CountQuantitySheet
          count={count}
          article={sheet.article}
          onSaved={(previousQuantity) => session.recordTypedQuantity(sheet.article, previousQuantity)}
          onClose={closeSheet}
        />
      ) : null}
    </Screen>
  );
}

export function ScanAndGoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { count, isLoading } = useCount(route.params.countId);
  if (!count) return <MissingDocumentScreen title={t('inventory.scan.title')} isLoading={isLoading} />;
  if (!isCountEditable(count)) return <CountResultView count={count} />;
  return <ScanAndGo count={count} onReview={() => navigation.replace('CountReview', route.params)} />;
}

const styles = StyleSheet.create({
  // Keeps the frame still when a confirmation appears.
  confirmationSlot: { minHeight: 34, maxWidth: '100%' },
  confirmation: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.pill },
  confirmationText: { flexShrink: 1 },
});
