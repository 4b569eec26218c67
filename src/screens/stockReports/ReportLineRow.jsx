import { ListRow, RowAmount } from '../../components/ListRow';
import { useDocument } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';
import { ArticleTile } from '../catalogue/ArticleTile';

/** A `line` of a stock report, which opens its movements. `note` is a further line of text. */
export function ReportLineRow({ line, showsLocation, quantityText, note, amountColor }) {
  const { formatMoney, formatPack } = useFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const location = useDocument('locations', line.locationId);
  return (
    <ListRow
      leading={isNarrow ? null : <ArticleTile article={line} />}
      title={line.name}
      subtitle={[joinDetails(formatPack(line), showsLocation && location?.name), quantityText, note]
        .filter(Boolean)
        .join('\n')}
      trailing={<RowAmount amount={formatMoney(line.value)} color={amountColor} />}
      onPress={() => openScreen('StockLevel', { articleId: line.articleId, locationId: line.locationId })}
    />
  );
}
