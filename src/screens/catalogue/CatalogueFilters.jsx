import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DocumentFilterChip } from './DocumentFilterChip';
import { Chip, ChipRow, FilterChip } from '../../components/Chip';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { Column, Row } from '../../components/Layout';
import { allowEmpty, unitPriceSchema } from '../../domain/inputs';
import { useFormat } from '../../i18n/format';

const priceLimitSchema = allowEmpty(unitPriceSchema).transform((price) => Number(price) || undefined);
const priceRangeResolver = zodResolver(
  z
    .object({ minPrice: priceLimitSchema, maxPrice: priceLimitSchema })
    .refine((range) => !(range.minPrice > range.maxPrice), {
      path: ['maxPrice'],
      error: 'validation.priceRange',
    }),
);

function PriceRangeSheet({ onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { minPrice: '', maxPrice: '' }, resolver: priceRangeResolver });
  return (
    <FormSheet
      form={form}
      title={t('catalogue.pricePerPack')}
      submitLabel={t('actions.apply')}
      guardsInput={false}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <Row align="flex-start">
        <Column grow>
          <TextField
            control={form.control}
            name="minPrice"
            label={t('forms.from')}
            inputMode="decimal"
            autoFocus
          />
        </Column>
        <Column grow>
          <TextField control={form.control} name="maxPrice" label={t('forms.to')} inputMode="decimal" />
        </Column>
      </Row>
    </FormSheet>
  );
}

/** `filters` are those of `useArticleSearch`, and `onChange` gets the fields that changed. */
export function CatalogueFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormat();
  const [isPriceOpen, setIsPriceOpen] = useState(false);
  const { minPrice, maxPrice } = filters;
  const priceText = [
    minPrice && `≥ ${formatUnitPrice(minPrice)}`,
    maxPrice && `≤ ${formatUnitPrice(maxPrice)}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ChipRow>
      <DocumentFilterChip
        collection="categories"
        label={t('nouns.category')}
        value={filters.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      <DocumentFilterChip
        collection="suppliers"
        label={t('nouns.supplier')}
        value={filters.supplierId}
        onChange={(supplierId) => onChange({ supplierId })}
      />
      <Chip
        label={t('stock.inStock')}
        role="checkbox"
        isSelected={Boolean(filters.isInStock)}
        onPress={() => onChange({ isInStock: !filters.isInStock })}
      />
      <FilterChip
        label={t('nouns.price')}
        value={priceText}
        onOpen={() => setIsPriceOpen(true)}
        onClear={() => onChange({ minPrice: undefined, maxPrice: undefined })}
      />
      <Chip
        label={t('catalogue.sortByPrice')}
        icon="sort-ascending"
        role="checkbox"
        isSelected={Boolean(filters.sortsByPrice)}
        onPress={() => onChange({ sortsByPrice: !filters.sortsByPrice })}
      />
      {isPriceOpen ? <PriceRangeSheet onSubmit={onChange} onClose={() => setIsPriceOpen(false)} /> : null}
    </ChipRow>
  );
}
