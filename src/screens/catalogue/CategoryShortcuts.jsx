import { StyleSheet } from 'react-native';

import { ChipRow } from '../../components/Chip';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getCategoryIcon } from '../../config/categoryIcons';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { radii, spacing, useTheme } from '../../theme';

// The Category filter has them all, with a search.
const MAX_SHORTCUT_COUNT = 24;

export function CategoryShortcuts({ onSelect }) {
  const { colors } = useTheme();
  const categories = useActiveDocuments('categories').slice(0, MAX_SHORTCUT_COUNT);
  if (categories.length === 0) return null;

  return (
    <ChipRow>
      {categories.map((category) => (
        <Touchable
          key={category.id}
          label={category.name}
          onPress={() => onSelect(category.id)}
          style={[styles.shortcut, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <IconTile {...getCategoryIcon(category)} size={40} />
          <Text variant="micro" numberOfLines={1}>
            {category.name}
          </Text>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    minWidth: 76,
    maxWidth: 140,
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
});
