import { useTranslation } from 'react-i18next';

import { calculateLineNet, isSameAmount } from '../../domain/money';
import { isPositive } from '../../domain/quantity';
import { findOtherReceivedPrice, isQuantityDeviation, isSubstituteLine } from '../../domain/receiptRules';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';
import { ListRow, RowAmount } from '../ListRow';
import { Text } from '../Text';

/** What has arrived of a line, and at which average price if that is not the ordered one. */
function ReceivedText({ line, currency }) {
  const { t } = useTranslation();
  const { formatNumber, formatUnitPrice } = useFormat();
  const quantities = { quantity: formatNumber(line.receivedQty), expected: formatNumber(line.quantity) };
  if (isSubstituteLine(line)) {
    return (
      <Text variant="captionStrong" color="warning">
        {t('receipts.orderLine.substitute', quantities)}
      </Text>
    );
  }
  if (!isPositive(line.receivedQty)) return null;
  const otherPrice = findOtherReceivedPrice(line, currency);
  const isAsOrdered = !otherPrice && !isQuantityDeviation({ ...line, receivedQty: '0' }, line.receivedQty);
  return (
    <Text variant="captionStrong" color={isAsOrdered ? 'success' : 'warning'}>
      {joinDetails(
        t('receipts.orderLine.received', quantities),
        otherPrice && t('receipts.orderLine.otherPrice', { price: formatUnitPrice(otherPrice) }),
      )}
    </Text>
  );
}

export function OrderLineRow({ line, currency, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatUnitPrice, formatPack } = useFormat();
  const hasOtherPrice =
    line.expectedUnitPrice !== null && !isSameAmount(line.expectedUnitPrice, line.unitPrice);

  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails(
        isSubstituteLine(line)
          ? formatUnitPrice(line.unitPrice)
          : `${formatNumber(line.quantity)} × ${formatUnitPrice(line.unitPrice)}`,
        formatPack(line),
      )}
      trailing={
        isSubstituteLine(line) ? null : <RowAmount amount={formatMoney(calculateLineNet(line, currency))} />
      }
      onPress={onPress}
    >
      {hasOtherPrice ? (
        <Text variant="captionStrong" color="warning">
          {t('orders.priceWas', { price: formatUnitPrice(line.expectedUnitPrice) })}
        </Text>
      ) : null}
      <ReceivedText line={line} currency={currency} />
      {line.description ? (
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {line.description}
        </Text>
      ) : null}
      {line.note ? <Text variant="caption">{t('text.quoted', { text: line.note })}</Text> : null}
    </ListRow>
  );
}
