import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Column, Divider } from '../../components/Layout';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/selectors';

/** The fields `validFrom` and `deactivateMissing` of a react-hook-form `control`. */
export function ImportOptionsCard({ control, preview, onShowMissing }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { field } = useController({ control, name: 'deactivateMissing' });
  const { counts, newCategoryCount, validFrom } = preview;

  return (
    <Card>
      <DateField
        control={control}
        name="validFrom"
        label={t('priceLists.review.validFrom')}
        hint={validFrom > today ? t('priceLists.review.futureHint') : null}
        minDate={today}
      />
      {newCategoryCount > 0 ? (
        <Text variant="caption" color="secondary">
          {t('priceLists.review.newCategories', { count: newCategoryCount })}
        </Text>
      ) : null}
      {counts.missing > 0 ? (
        <Column>
          <Divider />
          <SwitchRow
            label={t('priceLists.review.deactivate', { count: counts.missing })}
            detail={t('priceLists.review.deactivateDetail')}
            value={field.value}
            onChange={field.onChange}
          />
          <Button variant="soft" compact label={t('priceLists.review.showMissing')} onPress={onShowMissing} />
        </Column>
      ) : null}
    </Card>
  );
}
