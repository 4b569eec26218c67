import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { FieldFrame } from '../forms/TextField';
import { Text } from '../Text';

const CODE_LENGTH = 6;

/** Six boxes drawn under one real input, so that pasting and the system's code suggestion work. */
export function CodeField({ control, name, label, onComplete }) {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function changeCode(text) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete();
  }

  function getBorderColor(index) {
    if (fieldState.invalid) return colors.danger;
    return index === value.length ? colors.primary : colors.borderStrong;
  }

  return (
    <FieldFrame error={fieldState.error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.currentBox,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="title" numeric>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={changeCode}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  currentBox: { borderWidth: 2 },
  // iOS sends no touches to a view that is fully transparent.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
});
