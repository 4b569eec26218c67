import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useCountLine } from './CountingRow';
import { useCountPermissions } from './useCount';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { createCountQuantitySchema, isCountedInCases, splitQuantity } from '../../domain/countInputs';
import { findSubtotal, listCurrentSubtotals, sumSubtotals } from '../../domain/counts';
import { useAction } from '../../hooks/useAction';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { setSubtotal } from '../../store/countEntries';
import { selectMembership } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

const INPUT_PROPS = { inputMode: 'decimal', selectTextOnFocus: true };

/** Says how the member's quantity combines with what others have counted. */
function OtherSubtotalsNotice({ count, article, tally, userId }) {
  const { t } = useTranslation();
  const formatStock = useStockFormat();
  const subtotals = listCurrentSubtotals(tally?.subtotals ?? []);
  if (subtotals[0]?.round < count.round) {
    const quantity = formatStock(sumSubtotals(subtotals), article);
    return <Notice icon="history" message={t('inventory.quantity.replacesEarlier', { quantity })} />;
  }
  const others = subtotals
    .filter((subtotal) => subtotal.userId !== userId)
    .map((subtotal) => `${subtotal.name}: ${formatStock(subtotal.quantity, article)}`);
  return others.length > 0 ? (
    <Notice
      icon="account-multiple-outline"
      message={t('inventory.quantity.addsToOthers', { others: others.join(', ') })}
    />
  ) : null;
}

function QuantityForm({ count, article, tally, onSaved, onNext, onClose }) {
  const { t } = useTranslation();
  const { formatInput, formatUnit } = useFormat();
  const runAction = useAction();
  const { userId } = useSelector(selectMembership);
  const ownQuantity = findSubtotal(tally, userId, count.round)?.quantity ?? null;
  const { cases, loose } = splitQuantity(ownQuantity, article);
  const { control, handleSubmit } = useForm({
    defaultValues: { cases: formatInput(cases), loose: formatInput(loose) },
    resolver: zodResolver(createCountQuantitySchema(article)),
  });
  const hasCases = isCountedInCases(article);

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
      <OtherSubtotalsNotice count={count} article={article} tally={tally} userId={userId} />
      <Row align="flex-start">
        {hasCases ? (
          <Column grow>
            <TextField
              control={control}
              name="cases"
              label={t('inventory.quantity.cases')}
              suffix={`× ${article.piecesPerPack}`}
              autoFocus
              {...INPUT_PROPS}
            />
          </Column>
        ) : null}
        <Column grow>
          <TextField
            control={control}
            name="loose"
            label={hasCases ? t('inventory.quantity.loose') : t('quantity.label')}
            suffix={article.soldByWeight ? formatUnit(article.unit) : undefined}
            autoFocus={!hasCases}
            {...INPUT_PROPS}
          />
        </Column>
      </Row>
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
 * Replaces the member's subtotal of `article`, then calls `onSaved(previousQuantity)`. With `onNext`, the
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
