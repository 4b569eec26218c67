import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { quantitySchema } from '../domain/inputs';
import { addQuantity } from '../domain/quantity';
import { useFormat } from '../i18n/format';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { InputSheet } from './forms/FormSheet';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Minus, the quantity `text` of `name`, and plus. */
export function Stepper({ name, text, canDecrease, large = false, onDecrease, onIncrease, onEdit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.stepper, large && styles.large]}>
      <View style={[styles.pill, large && styles.largePill, { backgroundColor: colors.primarySoft }]} />
      <Touchable
        label={t('quantity.decrease', { name })}
        disabled={!canDecrease}
        onPress={onDecrease}
        style={[styles.step, styles.decrease]}
      >
        <Icon name="minus" size={18} color={canDecrease ? 'primary' : 'borderStrong'} />
      </Touchable>
      <Touchable label={t('quantity.edit', { name, quantity: text })} onPress={onEdit} style={styles.value}>
        <Text variant={large ? 'heading' : 'strong'} color="primary" numeric maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </Touchable>
      <Touchable
        label={t('quantity.increase', { name })}
        onPress={onIncrease}
        style={[styles.step, styles.increase]}
      >
        <Icon name="plus" size={18} />
      </Touchable>
    </View>
  );
}

/**
 * `value` is a decimal string and `name` says of what. Minus stops at 0, or with `allowsZero` false at the
 * last positive value. A press on the number opens a keypad, whose input `schema` checks.
 */
export function QuantityStepper({
  name,
  value,
  schema = quantitySchema,
  allowsZero = true,
  large = false,
  onChange,
}) {
  const { t } = useTranslation();
  const { formatNumber, formatInput } = useFormat();
  const [isTyping, setIsTyping] = useState(false);
  const lowerValue = addQuantity(value, -1);
  const canDecrease = value !== '0' && (allowsZero || lowerValue !== '0');

  return (
    <>
      <Stepper
        name={name}
        text={formatNumber(value)}
        canDecrease={canDecrease}
        large={large}
        onDecrease={() => onChange(lowerValue)}
        onIncrease={() => onChange(addQuantity(value, 1))}
        onEdit={() => setIsTyping(true)}
      />
      {isTyping ? (
        <InputSheet
          title={name}
          label={t('quantity.label')}
          schema={schema}
          initialValue={formatInput(value)}
          inputProps={{ inputMode: 'decimal', selectTextOnFocus: true }}
          submitLabel={t('actions.done')}
          guardsInput={false}
          onSubmit={onChange}
          onClose={() => setIsTyping(false)}
        />
      ) : null}
    </>
  );
}

// The steps' touch targets extend this far beyond the drawn pill, which keeps it narrow enough for a list row.
const OVERHANG = spacing.sm;

const styles = StyleSheet.create({
  stepper: { height: TOUCH_TARGET_SIZE, flexDirection: 'row', marginHorizontal: -OVERHANG },
  large: { height: 54 },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: OVERHANG,
    right: OVERHANG,
    borderRadius: radii.control,
  },
  largePill: { borderRadius: radii.button },
  decrease: { paddingLeft: OVERHANG },
  increase: { paddingRight: OVERHANG },
  step: {
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  value: {
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
