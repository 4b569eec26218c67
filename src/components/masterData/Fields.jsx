// Fields of a react-hook-form `control` that only the master-data forms use.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { toggleItem } from '../../utils/collections';
import { Chip } from '../Chip';
import { FieldFrame, TextField } from '../forms/TextField';
import { SegmentedTabs } from '../SegmentedTabs';

/** A `TextField` labelled by its field's name. */
export function RecordTextField({ name, ...props }) {
  const { t } = useTranslation();
  return <TextField name={name} label={t(`masterData.fields.${name}`)} {...props} />;
}

export function DecimalField(props) {
  return <RecordTextField inputMode="decimal" selectTextOnFocus {...props} />;
}

/** One of two or three `options`, which are `{ value, label }`. */
export function SegmentedField({ control, name, hint, options }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <FieldFrame label={t(`masterData.fields.${name}`)} hint={hint}>
      <SegmentedTabs options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

/** Any of `options`. The chip `allLabel` stands for the empty list, which means all of them. */
export function MultipleChoiceField({ control, name, hint, allLabel, options }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <FieldFrame label={t(`masterData.fields.${name}`)} hint={hint}>
      <View style={styles.chips}>
        <Chip
          label={allLabel}
          role="checkbox"
          isSelected={field.value.length === 0}
          onPress={() => field.onChange([])}
        />
        {options.map(({ value, label, accessibilityLabel }) => (
          <Chip
            key={value}
            label={label}
            accessibilityLabel={accessibilityLabel}
            role="checkbox"
            isSelected={field.value.includes(value)}
            onPress={() => field.onChange(toggleItem(field.value, value))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
