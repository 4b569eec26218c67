import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const RADIUS = 50;
const INNER_RADIUS = 31;

/**
 * `slices` are `{ value, label, amount, isRemainder, onPress }`: up to four, and a remainder. The legend is
 * the text alternative, and a row of it does what its slice does.
 */
export function DonutChart({ slices }) {
  const { colors } = useTheme();
  const getColor = (slice, index) => (slice.isRemainder ? colors.chartMuted : colors.chartSeries[index]);
  const data = slices.map((slice, index) => ({
    value: Math.max(0, slice.value),
    color: getColor(slice, index),
    onPress: slice.onPress,
  }));

  return (
    <Row gap="lg" wrap style={styles.chart}>
      <View aria-hidden>
        <PieChart
          data={data}
          donut
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={slices.length > 1 ? 2 : 0}
        />
      </View>
      <Column style={styles.legend}>
        {slices.map((slice, index) => (
          <Touchable
            key={index}
            label={`${slice.label}, ${slice.amount}`}
            onPress={slice.onPress}
            style={styles.legendRow}
          >
            <View style={[styles.swatch, { backgroundColor: getColor(slice, index) }]} />
            <Text variant="caption" numberOfLines={2} style={styles.legendLabel}>
              {slice.label}
            </Text>
            <Text variant="captionStrong" numeric>
              {slice.amount}
            </Text>
          </Touchable>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: 'center' },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  legendRow: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  legendLabel: { flex: 1 },
});
