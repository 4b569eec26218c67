import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useCountLine } from './CountingRow';
import { useCountPermissions } from './useCount';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { StockFields, useStockQuantityForm } from '../../components/stock/StockInput';
import { Text } from '../../components/Text';
import { listCurrentSubtotals, sumSubtotals } from '../../domain/counts';
import { useAction } from '../../hooks/useAction';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { removeSubtotals, selectOwnSubtotal, setSubtotal } from '../../store/countEntries';
import { selectMembership } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

/** Says how this phone's quantity combines with what others have counted. */
function OtherSubtotalsNotice({ count, article, tally, ownSubtotal }) {
  const { t } = useTranslation();
  const formatStock = useStockFormat();
  const runAction = useAction();
  const { userId } = useSelector(selectMembership);
  const subtotals = listCurrentSubtotals(tally?.subtotals ?? []);
  if (subtotals[0]?.round < count.round) {
    const quantity = formatStock(sumSubtotals(subtotals), article);
    return <Notice icon="history" message={t('inventory.quantity.replacesEarlier', { quantity })} />;
  }

  const otherSubtotals = subtotals.filter((subtotal) => subtotal !== ownSubtotal);
  const colleagueTexts = otherSubtotals
    .filter((subtotal) => subtotal.userId !== userId)
    .map((subtotal) => `${subtotal.name}: ${formatStock(subtotal.quantity, article)}`);
  const otherPhoneSubtotals = otherSubtotals.filter((subtotal) => subtotal.userId === userId);
  return (
    <>
      {colleagueTexts.length > 0 ? (
        <Notice
          icon="account-multiple-outline"
          message={t('inventory.quantity.addsToOthers', { others: colleagueTexts.join(', ') })}
        />
      ) : null}
      {otherPhoneSubtotals.length > 0 ? (
        <Notice
          icon="cellphone"
          message={t('inventory.quantity.addsToOtherPhone', {
            quantity: formatStock(sumSubtotals(otherPhoneSubtotals), article),
          })}
          actionLabel={t('inventory.quantity.removeOtherPhone')}
          onPress={() => runAction(removeSubtotals(count.id, article.id, otherPhoneSubtotals))}
        />
      ) : null}
    </>
  );
}

function QuantityForm({ count, article, tally, onSaved, onNext, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const ownSubtotal = useSelector((state) => selectOwnSubtotal(state, count, article.id));
  const ownQuantity = ownSubtotal?.quantity ?? null;
  const { control, handleSubmit } = useStockQuantityForm(ownQuantity, article);

  const saveThen = (finish) =>
    handleSubmit(async ({ quantity }) => {
      if (quantity !== ownQuantity) {
        if (!(await runAction(setSubtotal(count.id, article.id, quantity)))) return;
        onSaved?.(ownQuantity);
      }
      finish();
    });

  return (
    <>
      <OtherSubtotalsNotice count={count} article={article} tally={tally} ownSubtotal={ownSubtotal} />
      <StockFields
        control={control}
        name="quantity"
        label={t('quantity.label')}
        article={article}
        autoFocus
      />
      <Text variant="caption" color="secondary">
        {t('inventory.quantity.hint')}
      </Text>
      <Row gap="sm">
        <Button
          grow
          variant={onNext ? 'outline' : 'action'}
          label={t('actions.done')}
          onPress={saveThen(onClose)}
        />
        {onNext ? (
          <Button grow icon="arrow-down" label={t('inventory.quantity.next')} onPress={saveThen(onNext)} />
        ) : null}
      </Row>
    </>
  );
}

/**
 * Replaces this phone's subtotal of `article`, then calls `onSaved(previousQuantity)`. With `onNext`, the
 * sheet stays open from one article to the next.
 */
export function CountQuantitySheet({ count, article, onClose, ...formProps }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const formatStock = useStockFormat();
  const { showsExpected } = useCountPermissions(count);
  const { tally, expected } = useCountLine(count, article.id);
  return (
    <Sheet
      title={article.name}
      subtitle={joinDetails(
        formatPack(article),
        showsExpected && t('inventory.expected', { quantity: formatStock(expected, article) }),
      )}
      onClose={onClose}
    >
      <QuantityForm
        key={article.id}
        count={count}
        article={article}
        tally={tally}
        onClose={onClose}
        {...formProps}
      />
    </Sheet>
  );
}
