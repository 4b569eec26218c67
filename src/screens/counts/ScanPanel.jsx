import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCountLine } from './CountingRow';
import { Button, IconButton } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { convertToBaseUnits } from '../../domain/counts';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { joinDetails } from '../../utils/text';
import { ArticleTile } from '../catalogue/ArticleTile';

const TILE_SIZE = 52;

/** Returns the counted `pieces`, and `text`: their number, or the weight of goods sold by weight. */
function useCountedText(count, article) {
  const { formatNumber, formatUnit } = useFormat();
  const pieces = useCountLine(count, article.id).counted ?? '0';
  const text = article.soldByWeight
    ? `${formatNumber(convertToBaseUnits(pieces, article))} ${formatUnit(article.unit)}`
    : formatNumber(pieces);
  return { pieces, text };
}

/** A press does the same as a long press, for screen readers and for those who do not try holding. */
function QuantityControl({ article, text, style, onType, children }) {
  const { t } = useTranslation();
  const typeQuantity = () => onType(article);
  return (
    <Touchable
      label={t('quantity.edit', { name: article.name, quantity: text })}
      onPress={typeQuantity}
      onLongPress={typeQuantity}
      style={style}
    >
      {children}
    </Touchable>
  );
}

export function LatestArticleRow({ count, article, onType }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const formatStock = useStockFormat();
  const { pieces, text } = useCountedText(count, article);
  const hasWholeCase =
    !article.soldByWeight && article.piecesPerPack > 1 && Number(pieces) >= article.piecesPerPack;
  return (
    <QuantityControl article={article} text={text} style={styles.latest} onType={onType}>
      <ArticleTile article={article} size={TILE_SIZE} />
      <Column grow>
        <Text variant="heading" numberOfLines={2}>
          {article.name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {joinDetails(
            hasWholeCase ? formatStock(pieces, article) : formatPack(article),
            t('inventory.scan.holdToType'),
          )}
        </Text>
      </Column>
      <Text variant={text.length > 4 ? 'heading' : 'display'} numeric>
        {text}
      </Text>
    </QuantityControl>
  );
}

export function EarlierArticleRow({ count, article, onType }) {
  const { text } = useCountedText(count, article);
  return (
    <>
      <Divider />
      <QuantityControl article={article} text={text} style={styles.earlier} onType={onType}>
        <Column grow>
          <Text numberOfLines={1}>{article.name}</Text>
        </Column>
        <Text variant="strong" numeric>
          {text}
        </Text>
      </QuantityControl>
    </>
  );
}

function MessageRow({ icon, tone, title, message, children }) {
  return (
    <Row style={styles.latest}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      <Column grow aria-live="polite">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {message}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function ScanHint() {
  const { t } = useTranslation();
  return (
    <MessageRow
      icon="barcode-scan"
      title={t('inventory.scan.readyTitle')}
      message={t('inventory.scan.readyMessage')}
    />
  );
}

/** Not a sheet, so that scanning goes on. */
export function UnknownCodePanel({ code, onSearch, onAssign, onDismiss }) {
  const { t } = useTranslation();
  return (
    <>
      <MessageRow icon="barcode-off" tone="warning" title={t('scan.unknownTitle')} message={code}>
        <IconButton icon="close" variant="plain" label={t('actions.dismiss')} onPress={onDismiss} />
      </MessageRow>
      <Row gap="sm" wrap style={styles.unknownActions}>
        <Button grow compact variant="soft" label={t('scan.searchManually')} onPress={onSearch} />
        <Button grow compact variant="soft" label={t('barcodes.assignToArticle')} onPress={onAssign} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  latest: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  earlier: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  unknownActions: { paddingBottom: spacing.xs },
});
