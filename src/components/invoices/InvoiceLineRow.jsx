import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DIFFERENCE_LOOKS, DifferenceTags } from './InvoiceTags';
import { calculateReceivedPrice } from '../../domain/invoices';
import { calculateLineNet } from '../../domain/money';
import { isPositive } from '../../domain/quantity';
import { useFormat } from '../../i18n/format';
import { radii, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function ComparisonCell({
  label,
  quantity,
  unitPrice,
  fill = 'background',
  quantityColor,
  priceColor = 'secondary',
}) {
  const { colors } = useTheme();
  const { formatNumber, formatUnitPrice } = useFormat();
  return (
    <Column grow style={[styles.cell, { backgroundColor: colors[fill] }]}>
      <Text variant="micro" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Text variant="captionStrong" color={quantityColor} numeric>
        {formatNumber(quantity)}
      </Text>
      {isPositive(quantity) ? (
        <Text variant="micro" color={priceColor} numeric>
          × {formatUnitPrice(unitPrice)}
        </Text>
      ) : null}
    </Column>
  );
}

/** Ordered, received and invoiced side by side, for a line of `matchInvoice`. */
export function InvoiceLineRow({ line, currency, onEdit }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { differences } = line;
  const tone = differences.includes('price') ? 'danger' : DIFFERENCE_LOOKS[differences[0]]?.tone;
  const Container = onEdit ? Touchable : View;

  return (
    <Container {...(onEdit ? { onPress: onEdit } : { accessible: true })} style={styles.row}>
      <Row gap="sm" align="flex-start">
        <Column grow>
          <Text variant="label" numberOfLines={3}>
            {line.name}
          </Text>
        </Column>
        <Text variant="strong" numeric>
          {formatMoney(calculateLineNet(line, currency))}
        </Text>
        {onEdit ? <Icon name="pencil-outline" size={18} /> : null}
      </Row>
      <Row gap="xs" align="stretch">
        <ComparisonCell
          label={t('invoices.ordered')}
          quantity={line.orderedQty}
          unitPrice={line.orderedUnitPrice}
        />
        <ComparisonCell
          label={t('invoices.received')}
          quantity={line.receivedQty}
          unitPrice={calculateReceivedPrice(line, line.orderedUnitPrice, currency)}
        />
        <ComparisonCell
          label={t('invoices.invoiced')}
          quantity={line.quantity}
          unitPrice={line.unitPrice}
          fill={`${tone ?? 'primary'}Soft`}
          quantityColor={differences.some((kind) => kind !== 'price') ? tone : 'text'}
          priceColor={differences.includes('price') ? tone : undefined}
        />
      </Row>
      {isPositive(line.coveredQty) ? (
        <Text variant="caption" color="secondary">
          {t('invoices.covered', { quantity: formatNumber(line.coveredQty) })}
        </Text>
      ) : null}
      {differences.length > 0 ? <DifferenceTags kinds={differences} /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  cell: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - spacing.xs,
  },
});
