import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/forms/FormSheet';
import { StockFields, useStockInputFormat } from '../../components/stock/StockInput';
import { Text } from '../../components/Text';
import { createThresholdSchema } from '../../domain/stockInput';
import { useAction } from '../../hooks/useAction';
import { setThresholds } from '../../store/stock';
import { joinDetails } from '../../utils/text';

export function ThresholdSheet({ article, location, level, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const buildInitialValue = useStockInputFormat();
  const form = useForm({
    defaultValues: {
      minQuantity: buildInitialValue(level.minQuantity, article),
      parQuantity: buildInitialValue(level.parQuantity, article),
    },
    resolver: zodResolver(createThresholdSchema(article)),
  });

  const saveThresholds = (values) =>
    runAction(setThresholds({ articleId: article.id, locationId: location.id, ...values }), {
      message: t('stock.thresholds.saved'),
    });

  return (
    <FormSheet
      form={form}
      title={t('stock.thresholds.title')}
      subtitle={joinDetails(article.name, location.name)}
      onSubmit={saveThresholds}
      onClose={onClose}
    >
      <StockFields
        control={form.control}
        name="minQuantity"
        label={t('stock.minimum')}
        article={article}
        autoFocus
      />
      <StockFields control={form.control} name="parQuantity" label={t('stock.par')} article={article} />
      <Text variant="caption" color="secondary">
        {t('stock.thresholds.hint')}
      </Text>
    </FormSheet>
  );
}
