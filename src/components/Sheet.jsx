import { createContext, use, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../theme';
import { IconButton } from './Button';
import { useFeedback } from './Feedback';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ENTERING_MILLISECONDS = 180;

// A portal's content is outside the provider. A sheet within a sheet needs no registration of its own.
const SheetRegistryContext = createContext(() => {});

/** Hides `children` from screen readers while a sheet covers them. Paper's modal hides only its own siblings. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={sheetCount > 0}
      importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
      style={styles.host}
    >
      <SheetRegistryContext value={registerSheet}>{children}</SheetRegistryContext>
    </View>
  );
}

/**
 * A modal panel at the bottom, open for as long as it is rendered. Its content scrolls; a `tall` sheet has
 * a fixed height and brings its own list. It is drawn outside the navigator, so its children cannot use
 * navigation hooks.
 */
export function Sheet({ title, subtitle, tall = false, footer, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dismissMessage } = useFeedback();
  const registerSheet = use(SheetRegistryContext);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xxl;
  const frame = {
    maxHeight,
    height: tall ? maxHeight : undefined,
    paddingBottom: Math.max(insets.bottom, keyboardHeight) + (tall && !footer ? 0 : spacing.lg),
    backgroundColor: colors[tall ? 'background' : 'surface'],
  };

  useEffect(() => registerSheet(), [registerSheet]);

  // An earlier message would cover the sheet's last option.
  useEffect(() => dismissMessage(), [dismissMessage]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('actions.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          entering={FadeInDown.duration(ENTERING_MILLISECONDS)}
          style={[styles.sheet, frame]}
        >
          <Row align="flex-start" style={styles.header}>
            <Column grow style={styles.titles}>
              <Text variant="heading" role="heading" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="close" variant="plain" label={t('actions.close')} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={styles.tallContent}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  modal: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
  container: { borderRadius: radii.sheet },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { paddingTop: spacing.sm + 2 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tallContent: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
