import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';

/** Asks what a price such as `1,250` means. `params` are those of the error `price_list_number_ambiguous`. */
export function SeparatorQuestion({ params, onAnswer }) {
  const { t } = useTranslation();
  const { value, rowNumber, withPoint, withComma } = params;
  const digits = value.replace(/\D/g, '');
  const [decimalAnswer, groupingAnswer] = Number(withPoint) < Number(withComma) ? ['.', ','] : [',', '.'];

  // The answers avoid the separators in question, which the user's own format would bring back.
  return (
    <>
      <EmptyState
        icon="help-circle-outline"
        tone="warning"
        title={t('priceLists.separator.title', { value })}
        message={t('priceLists.separator.message', { rowNumber })}
      />
      <RowCard>
        <ListRow
          title={t('priceLists.separator.grouping', { amount: digits })}
          subtitle={t('priceLists.separator.groupingDetail')}
          hasChevron
          onPress={() => onAnswer(groupingAnswer)}
        />
        <ListRow
          title={t('priceLists.separator.decimal', {
            lower: Number(digits.slice(0, -3)),
            upper: Number(digits.slice(0, -3)) + 1,
          })}
          subtitle={t('priceLists.separator.decimalDetail')}
          hasChevron
          onPress={() => onAnswer(decimalAnswer)}
        />
      </RowCard>
    </>
  );
}
