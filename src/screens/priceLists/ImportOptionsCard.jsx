import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { SwitchField } from '../../components/forms/SwitchField';
import { Column, Divider } from '../../components/Layout';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/selectors';

/** The fields `validFrom` and `deactivateMissing` of a react-hook-form `control`. */
export function ImportOptionsCard({ control, preview, onShowMissing }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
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
          <SwitchField
            control={control}
            name="deactivateMissing"
            label={t('priceLists.review.deactivate', { count: counts.missing })}
            detail={t('priceLists.review.deactivateDetail')}
          />
          <Button variant="soft" compact label={t('priceLists.review.showMissing')} onPress={onShowMissing} />
        </Column>
      ) : null}
    </Card>
  );
}
