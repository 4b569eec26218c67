import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { FieldFrame, useFieldStyle } from '../../components/forms/TextField';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useServices } from '../../config/services';
import { usePairedProbe, useProbeButton, useProbeSnapshot } from '../../hooks/useProbe';
import { useFormat } from '../../i18n/format';
import { fonts, spacing, useTheme } from '../../theme';

// The decimal pads have no minus key. These keyboards have one.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });
// A number that the user has only begun, which is not an error while the field has the focus.
const PARTIAL_NUMBER = /^[-−]?[.,]?$/;

const toggleSign = (text) => (/^[-−]/.test(text) ? text.slice(1) : `-${text}`);

/** Subscribes to the probe on its own, so that a new reading renders only this button. */
function ReadButton({ onRead }) {
  const { t } = useTranslation();
  const { status, celsius } = useProbeSnapshot();
  useProbeButton(onRead);
  if (status !== 'connected') return null;
  return (
    <Button
      grow
      variant="outline"
      icon="bluetooth"
      label={t('receipts.read')}
      accessibilityLabel={t('receipts.readProbe')}
      disabled={celsius === null}
      onPress={() => onRead(celsius)}
    />
  );
}

/** `line` is an evaluated draft line. Typing over a probe's reading makes it a manual one. */
export function TemperatureField({ line, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { formatInput } = useFormat();
  const probe = usePairedProbe();
  const [isFocused, setIsFocused] = useState(false);
  const error = isFocused && PARTIAL_NUMBER.test(line.temperatureText) ? null : line.temperatureError;
  const isAlarming = line.isTooWarm || error !== null;
  const fieldStyle = useFieldStyle({ hasError: isAlarming, isFocused });
  const color = isAlarming ? 'danger' : 'text';
  const setText = (temperatureText) => onChange({ temperatureText, probe: null });

  function takeReading(celsius) {
    haptics.play('selection');
    onChange({ temperatureText: formatInput(celsius), probe });
  }

  return (
    <FieldFrame
      label={t('receipts.temperature')}
      hint={line.probe && t('receipts.measuredWith', { name: line.probe.name })}
      error={error && { message: error }}
    >
      <Row gap="sm" align="stretch" wrap>
        <View style={[fieldStyle, styles.field]}>
          <Icon name="thermometer" color="secondary" />
          <TextInput
            aria-label={t('receipts.temperature')}
            value={line.temperatureText}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            keyboardType={SIGNED_KEYBOARD}
            autoCorrect={false}
            returnKeyType="done"
            maxLength={7}
            style={[styles.input, { color: colors[color] }]}
          />
          <Text variant="strong" color={isAlarming ? 'danger' : 'secondary'}>
            °C
          </Text>
          <IconButton
            icon="plus-minus-variant"
            variant="plain"
            label={t('receipts.toggleSign')}
            onPress={() => setText(toggleSign(line.temperatureText))}
          />
        </View>
        <ReadButton onRead={takeReading} />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Takes nearly all of the free width, unless the button has wrapped onto its own row.
  field: {
    flexGrow: 100,
    flexBasis: 170,
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  input: { flex: 1, minWidth: 0, minHeight: 50, fontFamily: fonts.bold, fontSize: 18 },
});
