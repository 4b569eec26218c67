import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RowCard } from '../../components/Card';
import { ListRow, RowAmount } from '../../components/ListRow';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { StockAlertTag } from '../../components/stock/StockAlertTag';
import { isLevelInUse } from '../../domain/stock';
import { getStockLevel } from '../../domain/stockLevels';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useStockFormat } from '../../hooks/useStockFormat';
import { selectDocumentGetter } from '../../store/selectors';
import { selectIncomingQuantities, selectStockLocations } from '../../store/stock';

/** The article's stock at each location that holds or expects it. */
export function ArticleStockCard({ article }) {
  const { t } = useTranslation();
  const formatStock = useStockFormat();
  const openScreen = useOpenScreen();
  const getDocument = useSelector(selectDocumentGetter);
  const incomingQuantities = useSelector(selectIncomingQuantities);
  const canSetThresholds = useHasRole('storekeeper', 'admin');
  const [isChoosing, setIsChoosing] = useState(false);
  const entries = useSelector(selectStockLocations).map((location) => {
    const level = getStockLevel(getDocument, article.id, location.id);
    const incoming = incomingQuantities.get(level.id) ?? '0';
    return { location, level, incoming, isListed: isLevelInUse(level) || Number(incoming) > 0 };
  });
  const listedEntries = entries.filter((entry) => entry.isListed);
  const otherLocations = entries.filter((entry) => !entry.isListed).map((entry) => entry.location);
  const openLevel = (locationId) => openScreen('StockLevel', { articleId: article.id, locationId });

  return (
    <>
      <RowCard title={t('menu.stock')}>
        {listedEntries.map(({ location, level, incoming }) => (
          <ListRow
            key={location.id}
            title={location.name}
            subtitle={
              Number(incoming) > 0 && t('fillToPar.incoming', { quantity: formatStock(incoming, article) })
            }
            trailing={
              <RowAmount amount={formatStock(level.quantity, article)}>
                <StockAlertTag level={level} />
              </RowAmount>
            }
            hasChevron
            onPress={() => openLevel(location.id)}
          />
        ))}
        {listedEntries.length === 0 ? <ListRow title={t('stock.notInStock')} titleColor="secondary" /> : null}
        {canSetThresholds && otherLocations.length > 0 ? (
          <ListRow
            title={t('stock.otherLocation')}
            titleColor="primary"
            hasChevron
            onPress={() => setIsChoosing(true)}
          />
        ) : null}
      </RowCard>
      {isChoosing ? (
        <OptionSheet
          title={t('nouns.location')}
          options={buildOptions(otherLocations)}
          onSelect={openLevel}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </>
  );
}
