import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { fonts, radii, spacing, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';

/** `action` is an `IconButton` at the end of the field. */
export function SearchField({ label, value, action, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="magnify" size={22} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        maxLength={200}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('actions.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: 15,
  },
});
