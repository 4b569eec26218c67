import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useFieldFormat } from './useFieldFormat';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Eyebrow, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MASTER_ENTITY_SCREENS } from '../../config/masterEntities';
import { FILE_FIELDS, getRecordName } from '../../domain/masterData';
import { useAction } from '../../hooks/useAction';
import { useFileUri } from '../../hooks/useFileUri';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import {
  dismissConflict,
  restoreLosingEdit,
  selectConflictRecord,
  selectEditConflicts,
} from '../../store/masterData';
import { radii, spacing, useTheme } from '../../theme';
import { toggleItem } from '../../utils/collections';

function EditAuthor({ title, color, name, editedAt }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Column grow>
      <Eyebrow color={color} role={undefined}>
        {title}
      </Eyebrow>
      <Text variant="captionStrong">{name || t('conflicts.automatic')}</Text>
      <Text variant="caption" color="secondary">
        {formatDateTime(editedAt)}
      </Text>
    </Column>
  );
}

function FieldValue({ field, value, fill }) {
  const { colors } = useTheme();
  const { formatField } = useFieldFormat();
  const imageUri = useFileUri(FILE_FIELDS.includes(field) ? value : null);
  return (
    <Column grow style={[styles.value, { backgroundColor: colors[fill] }]}>
      {imageUri ? (
        <Image source={{ uri: imageUri }} contentFit="contain" accessibilityLabel="" style={styles.image} />
      ) : (
        <Text variant="label">{formatField(field, value)}</Text>
      )}
    </Column>
  );
}

/** With `onToggle`, the row is a checkbox that includes the field in Restore. */
function FieldComparison({ conflict, field, isSelected, onToggle }) {
  const { t } = useTranslation();
  const { formatField } = useFieldFormat();
  const name = t(`masterData.fields.${field}`);
  const [winningValue, losingValue] = [conflict.winningValues[field], conflict.losingValues[field]];
  const label = t('conflicts.comparison', {
    name,
    kept: formatField(field, winningValue),
    overwritten: formatField(field, losingValue),
  });
  const Container = onToggle ? Touchable : Column;
  const containerProps = onToggle
    ? { role: 'checkbox', label, 'aria-checked': isSelected, onPress: onToggle }
    : { accessible: true, 'aria-label': label };

  return (
    <Container {...containerProps} style={styles.field}>
      <Row spread>
        <Text variant="captionStrong" color="secondary">
          {name}
        </Text>
        {onToggle ? (
          <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={22} />
        ) : null}
      </Row>
      <Row gap="sm" align="stretch">
        <FieldValue field={field} value={winningValue} fill="secondarySoft" />
        <FieldValue field={field} value={losingValue} fill={isSelected ? 'accentSoft' : 'secondarySoft'} />
      </Row>
    </Container>
  );
}

function ConflictCard({ conflict }) {
  const { t } = useTranslation();
  const { formatValidity } = useFieldFormat();
  const runAction = useAction();
  const record = useSelector((state) => selectConflictRecord(state, conflict));
  const { entity, losingValues, winningValues } = conflict;
  const isPrice = entity === 'price';
  const fields = Object.keys(losingValues).filter((field) => losingValues[field] !== winningValues[field]);
  const [selectedFields, setSelectedFields] = useState(fields);
  const [isDismissing, setIsDismissing] = useState(false);
  const { icon, tone } = MASTER_ENTITY_SCREENS[isPrice ? 'article' : entity];

  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column grow>
          <Text variant="strong" role="heading">
            {record ? getRecordName(record) : t('states.loading')}
          </Text>
          <Text variant="caption" color="secondary">
            {isPrice ? formatValidity(losingValues) : t(`changes.${entity}.update`)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row gap="sm" align="flex-start">
        <EditAuthor
          title={t('conflicts.kept')}
          color="secondary"
          name={conflict.winningAuthorName}
          editedAt={conflict.winningEditedAt}
        />
        <EditAuthor
          title={t('conflicts.overwritten')}
          color="accent"
          name={conflict.losingAuthorName}
          editedAt={conflict.losingEditedAt}
        />
      </Row>
      {fields.map((field) => (
        <FieldComparison
          key={field}
          conflict={conflict}
          field={field}
          isSelected={selectedFields.includes(field)}
          onToggle={
            fields.length > 1 && !isPrice ? () => setSelectedFields(toggleItem(selectedFields, field)) : null
          }
        />
      ))}
      <Row gap="sm" wrap>
        <Button
          grow
          compact
          variant="outline"
          label={t('conflicts.keep')}
          onPress={() => setIsDismissing(true)}
        />
        <Button
          grow
          compact
          label={t('conflicts.restore')}
          disabled={!record || selectedFields.length === 0}
          onPress={() =>
            runAction(restoreLosingEdit(conflict, selectedFields), { message: t('conflicts.restored') })
          }
        />
      </Row>
      {isDismissing ? (
        <ConfirmSheet
          title={t('conflicts.dismissTitle')}
          message={t('conflicts.dismissMessage')}
          confirmLabel={t('actions.discard')}
          onConfirm={() => runAction(dismissConflict(conflict))}
          onClose={() => setIsDismissing(false)}
        />
      ) : null}
    </Card>
  );
}

export function EditConflictsScreen() {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const conflicts = useSelector(selectEditConflicts);
  const explanation = (
    <Text variant="caption" color="secondary">
      {t('conflicts.explanation')}
    </Text>
  );

  return (
    <Screen header={<Header title={t('conflicts.title')} />}>
      <CardList
        separate
        items={conflicts}
        header={conflicts.length > 0 ? explanation : null}
        renderItem={(conflict) => <ConflictCard key={conflict.id} conflict={conflict} />}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('conflicts.emptyTitle')}
            message={t('conflicts.emptyMessage')}
          />
        }
        refresh={refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  value: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  image: { height: 64 },
});
