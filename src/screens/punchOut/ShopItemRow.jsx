import { useSelector } from 'react-redux';

import { ListRow } from '../../components/ListRow';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Text } from '../../components/Text';
import { calculateLineNet } from '../../domain/money';
import { isPositive } from '../../domain/quantity';
import { useFormat } from '../../i18n/format';
import { selectCurrency } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

/** An item of a shop's basket, in the review and in the cart. Further props go to `ListRow`. */
export function ShopItemRow({ item, quantity, onQuantityChange, children, ...rowProps }) {
  const { formatMoney, formatUnitPrice, formatPack } = useFormat();
  const currency = useSelector(selectCurrency);
  const color = isPositive(quantity) ? 'text' : 'secondary';
  return (
    <ListRow
      title={item.name}
      titleColor={color}
      subtitle={joinDetails(formatPack(item), formatUnitPrice(item.unitPrice))}
      control={<QuantityStepper name={item.name} value={quantity} onChange={onQuantityChange} />}
      {...rowProps}
    >
      <Text variant="strong" color={color} numeric>
        {formatMoney(calculateLineNet({ quantity, unitPrice: item.unitPrice }, currency))}
      </Text>
      {children}
    </ListRow>
  );
}
