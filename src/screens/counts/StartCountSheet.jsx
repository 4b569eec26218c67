import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { Chip } from '../../components/Chip';
import { FormSheet } from '../../components/forms/FormSheet';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { FieldFrame } from '../../components/forms/TextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { buildOptions } from '../../components/OptionSheet';
import { useAction } from '../../hooks/useAction';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { selectUnclosedCount, startCount } from '../../store/counts';
import { selectOwnLocations } from '../../store/selectors';
import { toggleItem } from '../../utils/collections';

const startSchema = z.object({
  locationId: z.string('validation.required'),
  categoryIds: z.array(z.string()),
  hidesExpected: z.boolean(),
});

function CategoriesField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'categoryIds' });
  const categories = useActiveDocuments('categories');
  if (categories.length === 0) return null;
  return (
    <FieldFrame label={t('inventory.categories')}>
      <Row wrap gap="sm" style={styles.chips}>
        <Chip
          role="checkbox"
          label={t('inventory.filters.all')}
          isSelected={field.value.length === 0}
          onPress={() => field.onChange([])}
        />
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={field.value.includes(id) ? 'check' : undefined}
            isSelected={field.value.includes(id)}
            onPress={() => field.onChange(toggleItem(field.value, id))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

function HidesExpectedField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'hidesExpected' });
  return (
    <SwitchRow
      label={t('inventory.start.hide')}
      detail={t('inventory.start.hideDetail')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** Starts a count, or offers the one that the chosen location already has. */
export function StartCountSheet({ onOpenCount, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const locations = useSelector(selectOwnLocations);
  const form = useForm({
    defaultValues: {
      locationId: locations.length === 1 ? locations[0].id : null,
      categoryIds: [],
      hidesExpected: false,
    },
    resolver: zodResolver(startSchema),
  });
  const locationId = useWatch({ control: form.control, name: 'locationId' });
  const unclosedCount = useSelector((state) => selectUnclosedCount(state, locationId));

  async function start(values) {
    const result = unclosedCount
      ? { value: unclosedCount.id }
      : await runAction(startCount(values), { haptic: 'success' });
    if (result) onOpenCount(result.value);
    return Boolean(result);
  }

  return (
    <FormSheet
      form={form}
      title={t('inventory.start.title')}
      submitLabel={unclosedCount ? t('inventory.start.openExisting') : t('inventory.start.submit')}
      guardsInput={false}
      onSubmit={start}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="locationId"
        label={t('nouns.location')}
        options={buildOptions(locations)}
      />
      {unclosedCount ? (
        <Notice message={t('inventory.start.alreadyOpen', { name: unclosedCount.locationName })} />
      ) : (
        <>
          <HidesExpectedField control={form.control} />
          <CategoriesField control={form.control} />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already spaces the rows.
  chips: { rowGap: 0 },
});
