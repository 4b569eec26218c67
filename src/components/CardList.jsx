import { FlashList } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { radii, spacing, useTheme } from '../theme';
import { Column, Divider } from './Layout';
import { useContentInsets } from './Screen';
import { Text } from './Text';

function flattenSections(sections, getKey) {
  return sections.flatMap(({ title, key: sectionKey = title ?? '', items }) => [
    ...(title && items.length > 0 ? [{ type: 'title', key: `title/${sectionKey}`, title }] : []),
    ...items.map((item, index) => ({
      type: item.rowType ?? 'row',
      key: `${sectionKey}/${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

const EntryCountContext = createContext(null);

/** FlashList throws if a cell reports its layout after the list has shrunk below the cell's index. */
function Cell({ onLayout, index, ...props }) {
  const entryCountRef = use(EntryCountContext);
  return <View {...props} onLayout={(event) => index < entryCountRef.current && onLayout(event)} />;
}

function KeyboardAwareScroller(props) {
  const { keyboardOffset } = useContentInsets();
  return <KeyboardAwareScrollView bottomOffset={keyboardOffset} {...props} />;
}

/** One row's share of its section's card. */
function CardSlice({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.firstSlice,
        isLast && styles.lastSlice,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
      {isLast ? null : <Divider />}
    </View>
  );
}

/**
 * A virtualised list of `items`, or of `sections`, which are `{ title, key, items }`. A section's rows are
 * drawn as one card. With `separate`, `renderItem` draws each item's own card. Items that look different
 * set `rowType`, so that only like rows are recycled. `refresh` is the result of `usePullToRefresh`.
 * `hasInputs` keeps a focused field in a row above the keyboard.
 */
export function CardList({
  items,
  sections = [{ items }],
  getKey = (item) => item.id,
  renderItem,
  separate = false,
  hasInputs = false,
  header,
  empty,
  footer,
  refresh,
  onEndReached,
  ref,
}) {
  const { colors } = useTheme();
  const { paddingBottom } = useContentInsets();
  const entries = flattenSections(sections, getKey);
  const entryCountRef = useRef(0);

  useLayoutEffect(() => {
    entryCountRef.current = entries.length;
  }, [entries.length]);

  function renderEntry({ item: entry }) {
    if (entry.type === 'title') {
      return (
        <Text variant="captionStrong" color="secondary" role="heading" style={styles.title}>
          {entry.title}
        </Text>
      );
    }
    return separate ? (
      <View style={styles.spaced}>{renderItem(entry.item)}</View>
    ) : (
      <CardSlice isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </CardSlice>
    );
  }

  return (
    <EntryCountContext value={entryCountRef}>
      <FlashList
        ref={ref}
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        CellRendererComponent={Cell}
        renderScrollComponent={hasInputs ? KeyboardAwareScroller : undefined}
        ListHeaderComponent={
          header ? (
            <Column gap="md" style={styles.spaced}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={empty}
        ListFooterComponent={footer ? <Column gap="md">{footer}</Column> : null}
        refreshControl={
          refresh && <RefreshControl {...refresh} tintColor={colors.primary} colors={[colors.primary]} />
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        // On by default, which would keep new items at the top out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom }}
      />
    </EntryCountContext>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  title: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  slice: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSlice: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    paddingBottom: spacing.xs,
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
