import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getDocumentRoute } from '../../config/documents';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useStockChangeFormat, useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { selectDocument } from '../../store/selectors';

/** By a movement's `kind`. `collection` holds its source document. */
const MOVEMENT_KINDS = {
  receipt: { icon: 'truck-check-outline', tone: 'success', collection: 'goodsReceipts' },
  reversal: { icon: 'undo-variant', tone: 'warning', collection: 'goodsReceipts' },
  transfer: { icon: 'swap-horizontal-bold', tone: 'info', collection: 'transfers' },
  writeOff: { icon: 'delete-clock-outline', tone: 'danger', collection: 'writeOffs' },
  count: { icon: 'clipboard-list-outline', tone: 'primary', collection: 'inventoryCounts' },
  countCorrection: { icon: 'clipboard-edit-outline', tone: 'primary', collection: 'inventoryCounts' },
};

/** `source` is undefined for a document that is not replicated. */
function describeMovement(t, { kind, quantity }, source) {
  if (source && kind === 'writeOff') return t(`writeOffs.status.${source.reason}`);
  if (source && kind === 'transfer') {
    return Number(quantity) > 0
      ? t('transfers.fromName', { name: source.fromLocationName })
      : t('transfers.toName', { name: source.toLocationName });
  }
  return t(`stock.movementKinds.${kind}`);
}

export function MovementRow({ movement, article, canOpenCounts }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const formatStock = useStockFormat();
  const formatStockChange = useStockChangeFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const { icon, tone, collection } = MOVEMENT_KINDS[movement.kind];
  const source = useSelector((state) => selectDocument(state, collection, movement.sourceId));
  const canOpen = canOpenCounts || collection !== 'inventoryCounts';

  return (
    <ListRow
      leading={isNarrow ? null : <IconTile icon={icon} tone={tone} size={36} />}
      title={describeMovement(t, movement, source)}
      subtitle={[formatDateTime(movement.occurredAt), source?.supplierName ?? movement.byName]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <RowAmount
          amount={formatStockChange(movement.quantity, article)}
          color={Number(movement.quantity) > 0 ? 'success' : 'text'}
        >
          <Text variant="caption" color="secondary" numeric>
            {`= ${formatStock(movement.balance, article)}`}
          </Text>
        </RowAmount>
      }
      onPress={
        canOpen ? () => openScreen(...getDocumentRoute(movement.sourceEntity, movement.sourceId)) : undefined
      }
    />
  );
}
