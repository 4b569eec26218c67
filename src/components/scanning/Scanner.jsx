import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../config/services';
import { nameSchema } from '../../domain/inputs';
import { radii, spacing, useTheme } from '../../theme';
import { Button, IconButton } from '../Button';
import { InputSheet } from '../forms/FormSheet';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { useTopInset } from '../Screen';
import { Text } from '../Text';

/** Asks once. Checks again on each return to the app, since the user may have been to the settings. */
function useCameraPermission() {
  const { camera, lifecycle } = useServices();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted);
    const subscription = lifecycle.addForegroundListener(() => camera.hasPermission().then(setIsGranted));
    return () => subscription.remove();
  }, [camera, lifecycle]);

  return isGranted;
}

function PermissionExplanation() {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  return (
    <Column gap="md" align="center" style={styles.explanation}>
      <Icon name="camera-off-outline" size={44} color="onCamera" />
      <Text variant="heading" color="onCamera" align="center">
        {t('scan.deniedTitle')}
      </Text>
      <Text color="onCamera" align="center">
        {t('scan.deniedMessage')}
      </Text>
      <Button compact label={t('scan.openSettings')} onPress={openSettings} />
    </Column>
  );
}

/**
 * The camera with its frame, torch and permission states, for a `Screen` with `topColor="camera"`. It calls
 * `onScan({ data, type })` for every frame in which it sees a code. `children` go under the frame.
 */
export function Scanner({ title, subtitle, isPaused = false, onScan, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Viewfinder } = useServices().camera;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const topInset = useTopInset();
  const isGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={[styles.scanner, { backgroundColor: colors.camera }]}>
      {isGranted && isFocused ? (
        <Viewfinder isTorchOn={isTorchOn} onScan={isPaused ? undefined : onScan} />
      ) : null}
      <Row
        style={[styles.header, { paddingTop: topInset + spacing.sm, backgroundColor: colors.cameraControl }]}
      >
        <IconButton icon="close" variant="camera" label={t('actions.back')} onPress={navigation.goBack} />
        <Column grow>
          <Text variant="heading" color="onCamera" role="heading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="onCamera" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        {isGranted ? (
          <IconButton
            icon="flashlight"
            variant={isTorchOn ? 'action' : 'camera'}
            label={isTorchOn ? t('scan.torchOff') : t('scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        ) : null}
      </Row>
      <Column gap="lg" align="center" grow style={styles.centre}>
        {isGranted === false ? (
          <PermissionExplanation />
        ) : (
          <View style={[styles.frame, { borderColor: colors.action }]} />
        )}
        {children}
      </Column>
    </View>
  );
}

/** Reports a typed code as a scan. */
export function TypeCodeSheet({ label, onScan, onClose }) {
  const { t } = useTranslation();
  return (
    <InputSheet
      title={t('scan.typeCode')}
      label={label ?? t('scan.code')}
      schema={nameSchema}
      inputProps={{ autoCapitalize: 'none', autoCorrect: false }}
      submitLabel={t('actions.continue')}
      guardsInput={false}
      onSubmit={(data) => onScan({ data, type: 'typed' })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  // Runs on behind the rounded corners of the screen's footer.
  scanner: { flex: 1, marginBottom: -radii.sheet, paddingBottom: radii.sheet },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  centre: { justifyContent: 'center', padding: spacing.lg },
  frame: { width: '80%', height: 170, flexShrink: 1, borderWidth: 3, borderRadius: radii.sheet },
  explanation: { paddingHorizontal: spacing.lg },
});
