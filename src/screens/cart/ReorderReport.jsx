import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';

/** Says what a re-order left out and which prices differ. `report` comes from `planReorder`. */
export function ReorderReport({ report }) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormat();
  const openScreen = useOpenScreen();
  if (!report) return null;
  const { skippedNames, skippedShopNames, priceChanges, hasCatalogueLines, supplierId } = report;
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
      {skippedShopNames.length > 0 ? (
        <Notice
          tone="warning"
          icon="storefront-outline"
          message={t('punchOut.reorderSkipped', { names: skippedShopNames.join('\n') })}
          actionLabel={t('punchOut.openShop')}
          onPress={() => openScreen('Shop', { supplierId })}
        />
      ) : null}
      {hasCatalogueLines ? (
        <Notice
          icon={priceLines.length > 0 ? 'tag-outline' : 'check'}
          message={
            priceLines.length > 0
              ? t('reorder.pricesChanged', { changes: priceLines.join('\n') })
              : t('reorder.atTodaysPrices')
          }
        />
      ) : null}
    </>
  );
}
