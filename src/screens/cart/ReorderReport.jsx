import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useFormat } from '../../i18n/format';

/** Says what a re-order left out and which prices differ. `report` comes from `planReorder`. */
export function ReorderReport({ report }) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormat();
  if (!report) return null;
  const { skippedNames, priceChanges } = report;
  const priceLines = priceChanges.map(
    (change) =>
      `${change.name}: ${formatUnitPrice(change.previousPrice)} → ${formatUnitPrice(change.unitPrice)}`,
  );

  return (
    <>
      {skippedNames.length > 0 ? (
        <Notice
          tone="warning"
          icon="cart-off"
          message={t('reorder.skipped', { names: skippedNames.join('\n') })}
        />
      ) : null}
      <Notice
        icon={priceLines.length > 0 ? 'tag-outline' : 'check'}
        message={
          priceLines.length > 0
            ? t('reorder.pricesChanged', { changes: priceLines.join('\n') })
            : t('reorder.atTodaysPrices')
        }
      />
    </>
  );
}
