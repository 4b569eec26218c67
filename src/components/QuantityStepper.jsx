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
  const { colors } = useTheme();
  const { formatNumber, formatInput } = useFormat();
  const [isTyping, setIsTyping] = useState(false);
  const lowerValue = addQuantity(value, -1);
  const canDecrease = value !== '0' && (allowsZero || lowerValue !== '0');

  return (
    <View style={[styles.stepper, large && styles.large, { backgroundColor: colors.primarySoft }]}>
      <Touchable
        label={t('quantity.decrease', { name })}
        disabled={!canDecrease}
        onPress={() => onChange(lowerValue)}
        style={styles.step}
      >
        <Icon name="minus" size={18} color={canDecrease ? 'primary' : 'borderStrong'} />
      </Touchable>
      <Touchable
        label={t('quantity.edit', { name, quantity: formatNumber(value) })}
        onPress={() => setIsTyping(true)}
        style={styles.value}
      >
        <Text variant={large ? 'heading' : 'strong'} color="primary" numeric maxFontSizeMultiplier={1.3}>
          {formatNumber(value)}
        </Text>
      </Touchable>
      <Touchable
        label={t('quantity.increase', { name })}
        onPress={() => onChange(addQuantity(value, 1))}
        style={styles.step}
      >
        <Icon name="plus" size={18} />
      </Touchable>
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
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { height: TOUCH_TARGET_SIZE, flexDirection: 'row', borderRadius: radii.control },
  large: { height: 54, borderRadius: radii.button },
  step: {
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  // Overlaps the padding of both steps, which keeps the stepper narrow enough for a list row.
  value: {
    minWidth: 32,
    marginHorizontal: -spacing.sm,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
