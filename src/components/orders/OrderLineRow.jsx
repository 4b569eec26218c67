import { useTranslation } from 'react-i18next';

import { calculateLineNet, isSameAmount } from '../../domain/money';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';
import { ListRow, RowAmount } from '../ListRow';
import { Text } from '../Text';

export function OrderLineRow({ line, currency, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatUnitPrice, formatPack } = useFormat();
  const hasOtherPrice =
    line.expectedUnitPrice !== null && !isSameAmount(line.expectedUnitPrice, line.unitPrice);

  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails(
        `${formatNumber(line.quantity)} × ${formatUnitPrice(line.unitPrice)}`,
        formatPack(line),
      )}
      trailing={<RowAmount amount={formatMoney(calculateLineNet(line, currency))} />}
      onPress={onPress}
    >
      {hasOtherPrice ? (
        <Text variant="captionStrong" color="warning">
          {t('orders.priceWas', { price: formatUnitPrice(line.expectedUnitPrice) })}
        </Text>
      ) : null}
      {line.note ? <Text variant="caption">{t('text.quoted', { text: line.note })}</Text> : null}
    </ListRow>
  );
}
