import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { TemperatureField } from './TemperatureField';
import { useLineTexts } from './useLineTexts';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { InputSheet } from '../../components/forms/FormSheet';
import { FieldFrame, useFieldStyle } from '../../components/forms/TextField';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  allowEmpty,
  nonNegativeQuantitySchema,
  noteSchema,
  quantitySchema,
  unitPriceSchema,
} from '../../domain/inputs';
import { isPositive } from '../../domain/quantity';
import { needsCooling } from '../../domain/receiptRules';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormat } from '../../i18n/format';
import { fonts, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { joinDetails } from '../../utils/text';

function LineHeading({ line, onChange, onClose }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const { formatQuantity } = useLineTexts();
  const isNarrow = useIsNarrow();
  const { item } = line;
  const Container = isNarrow ? Column : Row;
  const subtitle = joinDetails(
    line.isSubstitute
      ? t('receipts.reasons.substitute')
      : t('receipts.ordered', { quantity: formatQuantity(item.quantity, item) }),
    isPositive(item.receivedQty) &&
      t('receipts.earlier', { quantity: formatQuantity(item.receivedQty, item) }),
    !item.soldByWeight && formatPack(item),
  );

  return (
    <Container gap="sm" align={isNarrow ? 'flex-start' : 'center'}>
      <Touchable aria-expanded onPress={onClose} style={[styles.heading, !isNarrow && styles.grow]}>
        <Text variant="strong">{item.name}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </Touchable>
      <QuantityStepper
        name={item.name}
        value={line.qty}
        schema={line.isSubstitute ? quantitySchema : nonNegativeQuantitySchema}
        allowsZero={!line.isSubstitute}
        onChange={(qty) => onChange({ qty })}
      />
    </Container>
  );
}

function ChipGroup(props) {
  return <View style={styles.chips} {...props} />;
}

function ReasonChoice({ line, onChange }) {
  const { t } = useTranslation();
  return (
    <FieldFrame error={line.reason === null ? { message: 'receipts.lineProblems.reason' } : undefined}>
      <ChipGroup role="radiogroup" aria-label={t('forms.reason')}>
        {line.reasonOptions.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={t(`receipts.reasons.${reason}`)}
            isSelected={reason === line.reason}
            onPress={() => onChange({ reason })}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

function NoteField({ line, autoFocus, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldStyle = useFieldStyle({ hasError: false, isFocused });
  const isMissing = line.problem === 'note' && !line.isTooWarm;
  return (
    <FieldFrame
      label={t('nouns.note')}
      error={isMissing ? { message: 'receipts.lineProblems.note' } : undefined}
    >
      <View style={fieldStyle}>
        <TextInput
          aria-label={t('nouns.note')}
          placeholder={line.isTooWarm ? t('receipts.notePlaceholder') : undefined}
          placeholderTextColor={colors.secondary}
          value={line.note}
          onChangeText={(note) => onChange({ note })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          maxLength={noteSchema.maxLength}
          multiline
          style={[styles.note, { color: colors.text }]}
        />
      </View>
    </FieldFrame>
  );
}

/** A chip that shows `text`, or else offers to add the value, and opens a keypad for it. */
function AmountChip({ label, fieldLabel, subtitle, text, value, schema, onChange }) {
  const { t } = useTranslation();
  const { formatInput } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        soft
        icon={text ? 'pencil-outline' : 'plus'}
        label={text ?? label}
        accessibilityLabel={text ? `${label}: ${text}` : label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <InputSheet
          title={label}
          subtitle={subtitle}
          label={fieldLabel}
          schema={schema}
          initialValue={formatInput(value)}
          inputProps={{ inputMode: 'decimal', selectTextOnFocus: true }}
          submitLabel={t('actions.done')}
          guardsInput={false}
          onSubmit={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

/** The open line of the receipt form. `onChange` gets the changed fields of the draft line. */
export function DraftLineEditor({ line, onChange, onRemove, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatUnitPrice, formatPack } = useFormat();
  const { formatWeight, formatLabel } = useLineTexts();
  const { item } = line;
  // A field that was shown stays while it is being emptied.
  const [isTemperatureAdded, setIsTemperatureAdded] = useState(line.temperatureText !== '');
  const [noteState, setNoteState] = useState(line.note === '' ? 'hidden' : 'shown');
  const hasTemperature = needsCooling(item) || isTemperatureAdded;
  const hasNote = line.needsNote || line.note !== '' || noteState !== 'hidden';
  const unitPrice = line.unitPrice ?? item.unitPrice;
  const labelText = formatLabel(line);

  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <LineHeading line={line} onChange={onChange} onClose={onClose} />
      {line.reasonOptions.length > 1 ? <ReasonChoice line={line} onChange={onChange} /> : null}
      {hasTemperature ? <TemperatureField line={line} onChange={onChange} /> : null}
      {line.isTooWarm ? (
        <Notice tone="danger" icon="alert-outline" message={t(`receipts.tooWarm.${item.storageClass}`)} />
      ) : null}
      {hasNote ? <NoteField line={line} autoFocus={noteState === 'added'} onChange={onChange} /> : null}
      {labelText ? (
        <Text variant="caption" color="secondary">
          {labelText}
        </Text>
      ) : null}
      <FieldFrame error={line.problem === 'price' ? { message: 'receipts.lineProblems.price' } : undefined}>
        <ChipGroup>
          <AmountChip
            label={t('nouns.price')}
            fieldLabel={t('receipts.priceOnNote')}
            subtitle={joinDetails(item.name, formatPack(item))}
            text={unitPrice === null ? null : formatUnitPrice(unitPrice)}
            value={unitPrice}
            schema={line.isSubstitute ? unitPriceSchema : allowEmpty(unitPriceSchema)}
            onChange={(value) => onChange({ unitPrice: value })}
          />
          <AmountChip
            label={t('receipts.weight')}
            fieldLabel={t('receipts.weightInKg')}
            subtitle={item.name}
            text={line.weightKg && formatWeight(line.weightKg)}
            value={line.weightKg}
            schema={allowEmpty(quantitySchema)}
            onChange={(weightKg) => onChange({ weightKg })}
          />
          {hasNote ? null : (
            <Chip soft icon="plus" label={t('nouns.note')} onPress={() => setNoteState('added')} />
          )}
          {hasTemperature ? null : (
            <Chip
              soft
              icon="plus"
              label={t('receipts.temperature')}
              onPress={() => setIsTemperatureAdded(true)}
            />
          )}
        </ChipGroup>
      </FieldFrame>
      <Row gap="sm" wrap>
        {line.isSubstitute ? (
          <Button grow compact variant="danger" label={t('receipts.removeLine')} onPress={onRemove} />
        ) : null}
        <Button
          grow
          compact
          variant="outline"
          icon="check"
          label={t('receipts.lineChecked')}
          onPress={onClose}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: spacing.lg - 1 },
  heading: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  grow: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
  note: {
    flex: 1,
    minWidth: 0,
    minHeight: 68,
    maxHeight: 160,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 15,
    textAlignVertical: 'top',
  },
});
