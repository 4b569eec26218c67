import { colord } from 'colord';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { BRAND_PRESETS } from '../../theme/brandPresets';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

/** Six in a row, or four with `isNarrow`, so that every row is full. */
export function ColorSwatches({ value, isNarrow, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={t('masterData.fields.brandColor')}>
      {Object.entries(BRAND_PRESETS).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          label={t(`branding.colors.${name}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.target, { flexBasis: isNarrow ? '22%' : '15%' }]}
        >
          <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.borderStrong }]}>
            {color === value ? (
              <Icon name="check" color={colord(color).isDark() ? 'paper' : 'onPaper'} />
            ) : null}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
