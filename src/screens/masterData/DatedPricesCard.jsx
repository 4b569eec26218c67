import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFieldFormat } from './useFieldFormat';
import { IconButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { useFeedback } from '../../components/Feedback';
import { DateField } from '../../components/forms/DateField';
import { FormSheet } from '../../components/forms/FormSheet';
import { SwitchField } from '../../components/forms/SwitchField';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { DecimalField } from '../../components/masterData/Fields';
import { Tag } from '../../components/Tag';
import { getPriceKey, isRegularPrice, putPrice, removePrice } from '../../domain/articleEdits';
import { datedPriceSchema } from '../../domain/masterDataInputs';
import { useFormat } from '../../i18n/format';
import { selectCurrency, selectToday } from '../../store/selectors';
import { shiftDate } from '../../utils/dates';

function DatedPriceSheet({ price, today, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { formatInput } = useFormat();
  const currency = useSelector(selectCurrency);
  const form = useForm({
    defaultValues: { ...price, unitPrice: formatInput(price.unitPrice), hasEnd: price.validTo !== null },
    resolver: zodResolver(datedPriceSchema),
  });
  const { control } = form;
  const [validFrom, hasEnd] = useWatch({ control, name: ['validFrom', 'hasEnd'] });

  return (
    <FormSheet
      form={form}
      title={t('masterData.prices.one')}
      submitLabel={t('actions.done')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <DecimalField
        control={control}
        name="unitPrice"
        suffix={currency}
        autoFocus={price.unitPrice === null}
      />
      <DateField
        control={control}
        name="validFrom"
        label={t('masterData.fields.validFrom')}
        minDate={today}
      />
      <SwitchField
        control={control}
        name="hasEnd"
        label={t('masterData.prices.hasEnd')}
        detail={t('masterData.prices.hasEndHint')}
      />
      {hasEnd ? (
        <DateField
          control={control}
          name="validTo"
          label={t('masterData.fields.validTo')}
          placeholder={t('forms.notChosen')}
          minDate={validFrom > today ? validFrom : today}
        />
      ) : null}
    </FormSheet>
  );
}

/** Edits the form's `datedPrices`: offers, and prices that start later. */
export function DatedPricesCard({ control }) {
  const { t } = useTranslation();
  const { formatUnitPrice, formatInput } = useFormat();
  const { formatValidity } = useFieldFormat();
  const { showMessage } = useFeedback();
  const { setValue, getValues } = useFormContext();
  const today = useSelector(selectToday);
  const { field } = useController({ control, name: 'datedPrices' });
  const [editedPrice, setEditedPrice] = useState(null);

  function savePrice(price) {
    const otherPrices = editedPrice.unitPrice === null ? field.value : removePrice(field.value, editedPrice);
    if (isRegularPrice(price, today)) {
      field.onChange(otherPrices);
      setValue('unitPrice', formatInput(price.unitPrice), { shouldDirty: true, shouldValidate: true });
      showMessage({ text: t('masterData.prices.isRegular') });
    } else {
      field.onChange(putPrice(otherPrices, price));
    }
  }

  function deletePrice(price) {
    field.onChange(removePrice(field.value, price));
    showMessage({
      text: t('masterData.prices.removed'),
      action: {
        label: t('actions.undo'),
        onPress: () => field.onChange(putPrice(getValues('datedPrices'), price)),
      },
    });
  }

  return (
    <>
      <RowCard title={t('masterData.prices.title')}>
        {field.value.map((price) => (
          <ListRow
            key={getPriceKey(price)}
            leading={
              <IconTile
                icon={price.validTo ? 'sale-outline' : 'calendar-arrow-right'}
                tone="accent"
                size={38}
              />
            }
            title={formatUnitPrice(price.unitPrice)}
            subtitle={formatValidity(price)}
            trailing={price.validFrom <= today ? <Tag tone="success" label={t('dates.today')} /> : null}
            onPress={() => setEditedPrice(price)}
            control={
              <IconButton
                icon="trash-can-outline"
                variant="plain"
                label={t('masterData.prices.remove', { price: formatUnitPrice(price.unitPrice) })}
                onPress={() => deletePrice(price)}
              />
            }
          />
        ))}
        <ListRow
          leading={<IconTile icon="plus" size={38} />}
          title={t('masterData.prices.add')}
          titleColor="primary"
          subtitle={t('masterData.prices.addHint')}
          onPress={() => setEditedPrice({ unitPrice: null, validFrom: shiftDate(today, 1), validTo: null })}
        />
      </RowCard>
      {editedPrice ? (
        <DatedPriceSheet
          price={editedPrice}
          today={today}
          onSubmit={savePrice}
          onClose={() => setEditedPrice(null)}
        />
      ) : null}
    </>
  );
}
