import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useServices } from '../../config/services';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';

const SCREEN_HEIGHT_SHARE = 0.18;

/** `onChange` gets a PNG data URL, or null while the pad is blank. It must not be inside a scroll view. */
export function SignatureField({ signerName, hasError, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { SignaturePad } = useServices();
  const { height } = useWindowDimensions();
  const [clearCount, setClearCount] = useState(0);
  const look = {
    height: Math.round(height * SCREEN_HEIGHT_SHARE),
    backgroundColor: colors.paper,
    borderColor: hasError ? colors.danger : colors.borderStrong,
  };

  function clearPad() {
    setClearCount(clearCount + 1);
    onChange(null);
  }

  return (
    <Column>
      <Row style={styles.labelRow}>
        <Column grow>
          <Text
            variant="captionStrong"
            color={hasError ? 'danger' : 'secondary'}
            role={hasError ? 'alert' : undefined}
          >
            {hasError
              ? t('errors.signature_empty')
              : t('inventory.signOff.signatureOf', { name: signerName })}
          </Text>
        </Column>
        <Button compact variant="text" label={t('inventory.signOff.clear')} onPress={clearPad} />
      </Row>
      <View aria-label={t('inventory.signOff.pad')} style={[styles.pad, look]}>
        <SignaturePad key={clearCount} penColor={colors.onPaper} onChange={onChange} />
        <View style={[styles.baseline, { backgroundColor: colors.borderStrong }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  labelRow: { minHeight: TOUCH_TARGET_SIZE, marginTop: -spacing.md, marginRight: -spacing.md },
  pad: { overflow: 'hidden', borderRadius: radii.control, borderWidth: 1 },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: '22%',
    height: 1,
    pointerEvents: 'none',
  },
});
