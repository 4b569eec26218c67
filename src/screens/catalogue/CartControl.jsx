import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '../../components/Icon';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { selectCartQuantity, setCartQuantity } from '../../store/cart';
import { selectOrderablePrice } from '../../store/catalogue';
import { radii, TOUCH_TARGET_SIZE, useTheme } from '../../theme';

/** Adds an article to the cart with one tap, and then steps its quantity. */
export function CartControl({ article }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runAction = useAction();
  const quantity = useSelector((state) => selectCartQuantity(state, article.id));
  const isOrderable = useSelector((state) => selectOrderablePrice(state, article) !== null);
  const setQuantity = (newQuantity) => runAction(setCartQuantity(article, newQuantity));

  if (quantity !== '0')
    return <QuantityStepper name={article.name} value={quantity} onChange={setQuantity} />;
  if (!isOrderable) return null;
  return (
    <Touchable
      label={t('catalogue.addToCart', { name: article.name })}
      onPress={() => setQuantity('1')}
      style={[styles.add, { backgroundColor: colors.primary }]}
    >
      <Icon name="plus" size={22} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  add: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
