import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, TextInput, View } from 'react-native';

import { fonts, radii, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Column } from '../Layout';
import { Text } from '../Text';

/** The label above a form control, and under it the error or else the hint. `error` is react-hook-form's. */
export function FieldFrame({ label, hint, error, children }) {
  const { t } = useTranslation();
  const errorText = error ? t(error.message) : null;

  useEffect(() => {
    // iOS has no live regions.
    if (errorText && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(joinDetails(label, errorText), { queue: true });
    }
  }, [label, errorText]);

  return (
    <Column gap="xs">
      {label ? (
        <Text variant="captionStrong" color="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="captionStrong" color="danger" role="alert" aria-live="polite">
          {errorText}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The outline of a form control. */
export function useFieldStyle({ hasError, isFocused = false }) {
  const { colors } = useTheme();
  const restingColor = isFocused ? colors.primary : colors.borderStrong;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : restingColor },
  ];
}

/** The field `name` of a react-hook-form `control`. Further props go to the `TextInput`. */
export function TextField({ control, name, label, hint, suffix, multiline = false, ...inputProps }) {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const fieldStyle = useFieldStyle({ hasError: fieldState.invalid, isFocused });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View style={fieldStyle}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          multiline={multiline}
          placeholderTextColor={colors.secondary}
          style={[styles.input, multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: 50, fontFamily: fonts.medium, fontSize: 15 },
  multiline: { minHeight: 96, maxHeight: 160, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
