import { useIsFocused } from '@react-navigation/native';
import { colord } from 'colord';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../theme';
import { useFeedback } from './Feedback';

/** The height that the floating tab bar covers, safe area included. 0 outside the tabs. */
export const TabBarInsetContext = createContext(0);

/** True while a banner above the navigator has taken the top safe area. */
export const TopBannerContext = createContext(false);

const ContentInsetContext = createContext({ paddingBottom: 0, keyboardOffset: 0 });

/** What a screen's scrolling content must leave free at its end, and above the keyboard. */
export function useContentInsets() {
  return use(ContentInsetContext);
}

export function useTopInset() {
  const { top } = useSafeAreaInsets();
  return use(TopBannerContext) ? 0 : top;
}

/**
 * A screen's frame. `footer` holds its main action, above the keyboard and the safe area. With `topColor`,
 * the content draws that colour under the status bar and keeps clear of it by `useTopInset`.
 */
export function Screen({ header, footer, topColor, children }) {
  const { colors, shadows } = useTheme();
  const { setBottomOffset } = useFeedback();
  const isFocused = useIsFocused();
  const topInset = useTopInset();
  const hasTopBanner = use(TopBannerContext);
  const bottomInset = Math.max(use(TabBarInsetContext), useSafeAreaInsets().bottom);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const coveredHeight = footer ? measuredHeight : bottomInset;
  const contentInsets = {
    paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
    keyboardOffset: spacing.xxxl + coveredHeight - bottomInset,
  };
  const statusBarColor = colors[hasTopBanner ? 'background' : (topColor ?? 'background')];

  useEffect(() => {
    if (isFocused) setBottomOffset(coveredHeight);
  }, [isFocused, coveredHeight, setBottomOffset]);

  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: topColor ? 0 : topInset }]}
    >
      {isFocused ? <StatusBar style={colord(statusBarColor).isDark() ? 'light' : 'dark'} /> : null}
      {header}
      <ContentInsetContext value={contentInsets}>{children}</ContentInsetContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                boxShadow: shadows.raised,
                paddingBottom: bottomInset + spacing.md,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** `refresh` is the result of `usePullToRefresh`. `hero` runs from edge to edge above the padded content. */
export function ScrollBody({ hero, refresh, children }) {
  const { colors } = useTheme();
  const { paddingBottom, keyboardOffset } = useContentInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        refresh && <RefreshControl {...refresh} tintColor={colors.primary} colors={[colors.primary]} />
      }
      style={styles.screen}
    >
      {hero}
      <View style={[styles.body, { paddingBottom, paddingTop: hero ? spacing.md : spacing.xs }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
