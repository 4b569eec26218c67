import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLineTexts } from './useLineTexts';
import { Row } from '../../components/Layout';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { isSameAmount } from '../../domain/money';
import { findMeasurement } from '../../domain/receiptRules';
import { useTemperatureFormat } from '../../hooks/useTemperatureFormat';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';

export function ReceiptLineRow({ receipt, line, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice, formatPack } = useFormat();
  const { formatQuantity, formatShare, formatWeight, formatLabel } = useLineTexts();
  const formatTemperature = useTemperatureFormat();
  const temperature = findMeasurement(receipt, line, 'temperature');
  const weight = findMeasurement(receipt, line, 'weight');
  const tags = [
    line.reason && { tone: 'warning', label: t(`receipts.reasons.${line.reason}`) },
    temperature && {
      tone: temperature.isDeviation ? 'danger' : 'success',
      icon: temperature.isDeviation ? 'thermometer-alert' : 'thermometer',
      label: joinDetails(
        formatTemperature(temperature.value),
        temperature.isDeviation && t('receipts.reasons.tooWarm'),
      ),
    },
    weight && { tone: 'secondary', icon: 'weight-kilogram', label: formatWeight(weight.value) },
  ].filter(Boolean);
  const details = joinDetails(
    !isSameAmount(line.unitPrice, line.orderedUnitPrice) &&
      t('receipts.orderedAt', { price: formatUnitPrice(line.orderedUnitPrice) }),
    temperature?.deviceName && t('receipts.measuredWith', { name: temperature.deviceName }),
    formatLabel(line),
  );

  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails(
        line.isSubstitute ? formatQuantity(line.qty, line) : formatShare(line.qty, line.expectedQty, line),
        formatUnitPrice(line.unitPrice),
        formatPack(line),
      )}
      trailing={<RowAmount amount={formatMoney(line.net)} />}
      onPress={onPress}
    >
      {tags.length > 0 ? (
        <Row gap="xs" wrap style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      ) : null}
      {details ? (
        <Text variant="caption" color="secondary">
          {details}
        </Text>
      ) : null}
      {line.note ? <Text variant="caption">{t('text.quoted', { text: line.note })}</Text> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: { paddingVertical: spacing.xs },
});
