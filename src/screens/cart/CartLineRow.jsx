import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SwapSheet } from './SwapSheet';
import { IconButton } from '../../components/Button';
import { InputSheet } from '../../components/forms/FormSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ActionSheet } from '../../components/OptionSheet';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Text } from '../../components/Text';
import { listSwapOptions } from '../../domain/betterPrice';
import { noteSchema } from '../../domain/inputs';
import { calculateLineNet, isSameAmount } from '../../domain/money';
import { isPositive } from '../../domain/quantity';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { addToCart, removeFromCart, setCartLines, setCartQuantity } from '../../store/cart';
import { selectCheaperArticles } from '../../store/catalogue';
import { selectCurrency } from '../../store/selectors';
import { spacing } from '../../theme';
import { bindQuantities, joinDetails } from '../../utils/text';
import { CheaperArticlesSheet } from '../catalogue/CheaperArticlesCard';
import { ShopItemRow } from '../punchOut/ShopItemRow';

function useLineRemoval(line) {
  const { t } = useTranslation();
  const runAction = useAction();
  return () =>
    runAction(removeFromCart([line.id]), { message: t('cart.lineRemoved'), undo: addToCart([line]) });
}

function LineNoteSheet({ line, name, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  return (
    <InputSheet
      title={t('cart.lineNote')}
      subtitle={name}
      label={t('nouns.note')}
      schema={noteSchema}
      initialValue={line.note}
      inputProps={{ multiline: true }}
      onSubmit={(note) => runAction(setCartLines([{ ...line, note }]))}
      onClose={onClose}
    />
  );
}

export function UnavailableLineRow({ line }) {
  const { t } = useTranslation();
  const removeLine = useLineRemoval(line);
  return (
    <ListRow
      title={(line.article ?? line.shopItem)?.name ?? t('nouns.article')}
      subtitle={line.shopItemId ? t('punchOut.expiredLine') : t('cart.unavailableLine')}
      control={
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={t('cart.removeLine')}
          onPress={removeLine}
        />
      }
    />
  );
}

export const ShopLineRow = memo(function ShopLineRow({ id, shopItem, quantity, note }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const line = { id, shopItemId: shopItem.id, quantity, note, priceAtAdd: shopItem.unitPrice };
  const removeLine = useLineRemoval(line);
  const actions = [
    { icon: 'note-edit-outline', label: t('cart.lineNote'), onPress: () => setOpenSheet('note') },
    { icon: 'trash-can-outline', label: t('cart.removeLine'), isDestructive: true, onPress: removeLine },
  ];

  return (
    <View>
      <ShopItemRow
        item={shopItem}
        quantity={quantity}
        accessibilityHint={t('actions.more')}
        onQuantityChange={(value) =>
          isPositive(value) ? runAction(setCartLines([{ ...line, quantity: value }])) : removeLine()
        }
        onPress={() => setOpenSheet('menu')}
      >
        {note ? <Text variant="caption">{t('text.quoted', { text: note })}</Text> : null}
      </ShopItemRow>
      {openSheet === 'menu' ? (
        <ActionSheet title={shopItem.name} actions={actions} onClose={closeSheet} />
      ) : null}
      {openSheet === 'note' ? <LineNoteSheet line={line} name={shopItem.name} onClose={closeSheet} /> : null}
    </View>
  );
});

export const CartLineRow = memo(function CartLineRow({ id, article, quantity, unitPrice, priceAtAdd, note }) {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice, formatPack } = useFormat();
  const openScreen = useOpenScreen();
  const runAction = useAction();
  const currency = useSelector(selectCurrency);
  const alternatives = useSelector((state) => selectCheaperArticles(state, article));
  // `{ name, alternative }`
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const line = { id, articleId: article.id, article, quantity, unitPrice, priceAtAdd, note };
  const removeLine = useLineRemoval(line);
  const suggestion = alternatives.find((alternative) => alternative.isSimilar);
  const saving = (suggestion && listSwapOptions(line, suggestion, currency)[0]?.saving) ?? '0';

  const actions = [
    { icon: 'note-edit-outline', label: t('cart.lineNote'), onPress: () => setSheet({ name: 'note' }) },
    alternatives.length > 0 && {
      icon: 'swap-horizontal',
      label: t('betterPrice.all'),
      onPress: () => setSheet({ name: 'alternatives' }),
    },
    {
      icon: 'information-outline',
      label: t('cart.openArticle'),
      onPress: () => openScreen('Article', { articleId: article.id }),
    },
    { icon: 'trash-can-outline', label: t('cart.removeLine'), isDestructive: true, onPress: removeLine },
  ];

  return (
    <View>
      <ListRow
        title={article.name}
        subtitle={joinDetails(formatPack(article), formatUnitPrice(unitPrice))}
        accessibilityHint={t('actions.more')}
        control={
          <QuantityStepper
            name={article.name}
            value={quantity}
            onChange={(value) =>
              isPositive(value) ? runAction(setCartQuantity(article, value)) : removeLine()
            }
          />
        }
        onPress={() => setSheet({ name: 'menu' })}
      >
        <Text variant="strong" numeric>
          {formatMoney(calculateLineNet(line, currency))}
        </Text>
        {priceAtAdd !== null && !isSameAmount(priceAtAdd, unitPrice) ? (
          <Text variant="captionStrong" color="warning">
            {t('cart.priceChanged', { price: formatUnitPrice(priceAtAdd) })}
          </Text>
        ) : null}
        {note ? <Text variant="caption">{t('text.quoted', { text: note })}</Text> : null}
      </ListRow>
      {isPositive(saving) ? (
        <View style={styles.suggestion}>
          <Notice
            tone="success"
            icon="swap-horizontal"
            message={t('betterPrice.save', {
              amount: formatMoney(saving),
              name: joinDetails(suggestion.article.name, bindQuantities(suggestion.article.packLabel)),
            })}
            actionLabel={t('betterPrice.swap')}
            onPress={() => setSheet({ name: 'swap', alternative: suggestion })}
          />
        </View>
      ) : null}
      {sheet?.name === 'menu' ? (
        <ActionSheet title={article.name} actions={actions} onClose={closeSheet} />
      ) : null}
      {sheet?.name === 'alternatives' ? (
        <CheaperArticlesSheet
          alternatives={alternatives}
          onSelect={(alternative) => setSheet({ name: 'swap', alternative })}
          onClose={closeSheet}
        />
      ) : null}
      {sheet?.name === 'swap' ? (
        <SwapSheet line={line} alternative={sheet.alternative} onClose={closeSheet} />
      ) : null}
      {sheet?.name === 'note' ? <LineNoteSheet line={line} name={article.name} onClose={closeSheet} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  suggestion: { paddingBottom: spacing.md },
});
