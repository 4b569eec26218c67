import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { addPieces } from '../../domain/stock';
import { createStockInputSchema, splitStockInput } from '../../domain/stockInput';
import { hasCases } from '../../domain/stockLevels';
import { useFormat } from '../../i18n/format';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { Column, Row } from '../Layout';
import { Stepper } from '../QuantityStepper';
import { Text } from '../Text';

/** Returns `buildInitialValue(quantity, article)` for a `StockFields` of a form. */
export function useStockInputFormat() {
  const { formatInput } = useFormat();
  return (quantity, article) => {
    const { packs, pieces } = splitStockInput(quantity, article);
    return { packs: formatInput(packs), pieces: formatInput(pieces) };
  };
}

/** The fields of one stock quantity, for `createStockInputSchema`: cases and pieces, pieces, or a weight. */
export function StockFields({ control, name, label, article, autoFocus = false }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormat();
  const renderField = (part, unit, isFirst) => (
    <Column grow>
      <TextField
        control={control}
        name={`${name}.${part}`}
        aria-label={`${label}, ${unit}`}
        // Two fields in a row leave no room for a suffix.
        {...(hasCases(article) ? { label: t(`stock.fields.${part}`) } : { suffix: unit })}
        inputMode="decimal"
        selectTextOnFocus
        autoFocus={autoFocus && isFirst}
      />
    </Column>
  );

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row gap="sm" align="flex-start">
        {hasCases(article) ? renderField('packs', t('stock.units.cases'), true) : null}
        {renderField(
          'pieces',
          article.soldByWeight ? formatUnit(article.unit) : t('stock.units.pieces'),
          !hasCases(article),
        )}
      </Row>
    </Column>
  );
}

/** A form of one `StockFields` named `quantity`. `initialQuantity` is in pieces, or null. */
export function useStockQuantityForm(initialQuantity, article) {
  const buildInitialValue = useStockInputFormat();
  return useForm({
    defaultValues: { quantity: buildInitialValue(initialQuantity, article) },
    resolver: zodResolver(z.object({ quantity: createStockInputSchema(article) })),
  });
}

function StockQuantitySheet({ article, value, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const form = useStockQuantityForm(value === '0' ? null : value, article);

  return (
    <FormSheet
      form={form}
      title={article.name}
      subtitle={formatPack(article)}
      submitLabel={t('actions.done')}
      guardsInput={false}
      onSubmit={({ quantity }) => onSubmit(quantity ?? '0')}
      onClose={onClose}
    >
      <StockFields
        control={form.control}
        name="quantity"
        label={t('quantity.label')}
        article={article}
        autoFocus
      />
    </FormSheet>
  );
}

/** `value` is in pieces and `text` is its formatted form. A step is one pack, or with `stepsByPiece` one piece. */
export function StockStepper({ article, value, text, stepsByPiece = false, onChange }) {
  const [isTyping, setIsTyping] = useState(false);
  const step = stepsByPiece ? 1 : article.piecesPerPack;

  return (
    <>
      <Stepper
        name={article.name}
        text={text}
        canDecrease={Number(value) > 0}
        onDecrease={() => onChange(addPieces(value, -step))}
        onIncrease={() => onChange(addPieces(value, step))}
        onEdit={() => setIsTyping(true)}
      />
      {isTyping ? (
        <StockQuantitySheet
          article={article}
          value={value}
          onSubmit={onChange}
          onClose={() => setIsTyping(false)}
        />
      ) : null}
    </>
  );
}
