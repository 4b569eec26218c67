import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { isLineComplete, TEMPERATURE_LIMITS } from '../../domain/receiptRules';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormat } from '../../i18n/format';
import { selectStoredDraft } from '../../store/receipts';
import { selectToday } from '../../store/selectors';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { OrderTile } from '../orders/OrderRow';

const STORAGE_ICONS = { chilled: 'fridge-outline', frozen: 'snowflake' };

export function DeliveryRow({ order, onPress }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const isNarrow = useIsNarrow();
  const today = useSelector(selectToday);
  const isStarted = useSelector((state) => selectStoredDraft(state, order.id) !== undefined);
  const openLines = order.lines.filter((line) => !isLineComplete(line));
  const tags = [
    order.deliveryDate !== today && {
      tone: order.deliveryDate < today ? 'danger' : 'secondary',
      icon: order.deliveryDate < today ? 'clock-alert-outline' : 'calendar-outline',
      label: formatDay(order.deliveryDate),
    },
    isStarted && { tone: 'accent', icon: 'pencil-outline', label: t('deliveries.started') },
    order.status === 'partlyReceived' && { tone: 'accent', label: t('orders.status.partlyReceived') },
    ...Object.keys(TEMPERATURE_LIMITS)
      .filter((storageClass) => openLines.some((line) => line.storageClass === storageClass))
      .map((storageClass) => ({
        icon: STORAGE_ICONS[storageClass],
        label: t(`storageClasses.${storageClass}`),
      })),
  ].filter(Boolean);

  return (
    <ListRow
      leading={isNarrow ? null : <OrderTile order={order} />}
      title={order.supplierName}
      subtitle={joinDetails(
        order.number,
        t('counts.articles', { count: openLines.length }),
        order.locationName,
      )}
      hasChevron
      onPress={onPress}
    >
      {tags.length > 0 ? (
        <Row gap="xs" wrap style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: { paddingTop: spacing.xs },
});
