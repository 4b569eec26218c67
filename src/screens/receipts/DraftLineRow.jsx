import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLineTexts } from './useLineTexts';
import { Card } from '../../components/Card';
import { IconTile, Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isReportedLine } from '../../domain/receiptDraft';
import { useTemperatureFormat } from '../../hooks/useTemperatureFormat';
import { useFormat } from '../../i18n/format';
import { radii, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';

function getTileLook(line) {
  if (line.problem) return { icon: 'alert-outline', tone: 'danger' };
  if (!line.isChecked) return { icon: 'checkbox-blank-circle-outline', tone: 'secondary' };
  return { icon: 'check', tone: line.reason || line.isTooWarm ? 'warning' : 'success' };
}

/** A closed line of the receipt form. Its tile ticks it off, and the rest of it opens the editor. */
export function DraftLineRow({ line, onToggle, onOpen }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const { formatQuantity, formatShare } = useLineTexts();
  const formatTemperature = useTemperatureFormat();
  const { item } = line;
  const quantityText = line.isSubstitute
    ? formatQuantity(line.qty, item)
    : formatShare(line.qty, line.outstandingQty, item);

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        label={item.name}
        aria-checked={line.isChecked}
        onPress={onToggle}
        style={styles.tile}
      >
        <IconTile {...getTileLook(line)} />
      </Touchable>
      <Column grow>
        <ListRow
          title={item.name}
          subtitle={joinDetails(
            isReportedLine(line) ? quantityText : t('receipts.alreadyComplete'),
            line.celsius === null ? !item.soldByWeight && formatPack(item) : formatTemperature(line.celsius),
            line.reason && t(`receipts.reasons.${line.reason}`),
          )}
          trailing={<Icon name="chevron-down" color="secondary" />}
          aria-expanded={false}
          onPress={onOpen}
        >
          {line.problem ? (
            <Text variant="captionStrong" color="danger">
              {t(`receipts.lineProblems.${line.problem}`)}
            </Text>
          ) : null}
        </ListRow>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  tile: { borderRadius: radii.control },
});
