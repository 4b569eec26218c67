import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFieldFormat } from './useFieldFormat';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { getCategoryIcon } from '../../config/categoryIcons';
import { MASTER_ENTITY_SCREENS } from '../../config/masterEntities';
import { getRecordName } from '../../domain/masterData';
import { usesApprovalLimit } from '../../domain/masterDataInputs';
import { radii, spacing, useTheme } from '../../theme';
import { getInitials, joinDetails } from '../../utils/text';

function Avatar({ name, tone }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Text variant="strong" color={tone} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** Keyed by entity. Each returns a row's `subtitle` and `tags`, and its `icon` and `tone` if they differ. */
const ROW_BUILDERS = {
  supplier: (supplier, { t, formatField }) => ({
    subtitle: joinDetails(
      formatField('deliveryWeekdays', supplier.deliveryWeekdays),
      supplier.cutOffTime && t('masterData.supplier.orderBy', { time: supplier.cutOffTime }),
    ),
    tags: [
      !supplier.email && {
        tone: 'warning',
        icon: 'email-off-outline',
        label: t('masterData.supplier.noEmail'),
      },
      supplier.ociUrl && {
        tone: 'info',
        icon: 'storefront-outline',
        label: t('masterData.supplier.hasShop'),
      },
    ],
  }),
  membership: (member, { t, formatField }) => ({
    tone: member.supplierId ? 'accent' : 'primary',
    tags: [
      ...member.roles.map((role) => ({
        tone: 'primary',
        label: role === 'supplier' ? formatField('supplierId', member.supplierId) : t(`roles.${role}`),
      })),
      usesApprovalLimit(member) &&
        member.approvalLimit !== null &&
        Number(member.approvalLimit) > 0 && {
          tone: 'secondary',
          label: t('people.upTo', { amount: formatField('approvalLimit', member.approvalLimit) }),
        },
    ],
  }),
  location: (location, { formatField }) => ({
    icon: location.type === 'store' ? 'warehouse' : 'silverware-fork-knife',
    subtitle: joinDetails(formatField('type', location.type), location.address.split('\n')[0]),
  }),
  costCentre: ({ monthlyBudget }, { t, formatField }) => ({
    subtitle:
      monthlyBudget === null
        ? t('masterData.noBudget')
        : t('masterData.budgetPerMonth', { amount: formatField('monthlyBudget', monthlyBudget) }),
  }),
  category: getCategoryIcon,
  unit: () => ({}),
};

export function PendingTag() {
  const { t } = useTranslation();
  return <Tag tone="warning" icon="cloud-upload-outline" label={t('orders.status.draft')} />;
}

export function RecordRow({ entity, record, onPress }) {
  const { t } = useTranslation();
  const { formatField } = useFieldFormat();
  const row = { ...MASTER_ENTITY_SCREENS[entity], ...ROW_BUILDERS[entity](record, { t, formatField }) };
  const tags = row.tags?.filter(Boolean) ?? [];
  const tone = record.active ? row.tone : 'secondary';
  const name = getRecordName(record);

  return (
    <ListRow
      leading={
        entity === 'membership' ? (
          <Avatar name={name} tone={tone} />
        ) : (
          <IconTile icon={row.icon} tone={tone} />
        )
      }
      title={name}
      subtitle={row.subtitle}
      hasChevron
      onPress={onPress}
    >
      {entity === 'membership' ? (
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {record.email}
        </Text>
      ) : null}
      {tags.length > 0 || record.isPending ? (
        <Row wrap gap="xs" style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
          {record.isPending ? <PendingTag /> : null}
        </Row>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  tags: { paddingTop: spacing.xs },
});
