import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_BAR_WIDTH = 40;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_COUNT = 14;

/**
 * `bars` are `{ value, label, description, isHighlighted }` with values from 0 up. `description` is the
 * text alternative. With `onPressBar`, each bar's whole column is a control.
 */
export function BarChart({ bars, height = 84, onPressBar }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.68);
  const gap = columnWidth - barWidth;
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const labelStep = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const restingColor = bars.some((bar) => bar.isHighlighted) ? colors.chartMuted : colors.primary;
  const data = bars.map((bar) => ({
    value: Math.max(bar.value, (maxValue * MIN_BAR_HEIGHT) / height),
    frontColor: bar.isHighlighted ? colors.action : restingColor,
  }));

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={[styles.drawing, { left: gap / 2 }]}>
        {width > 0 ? (
          <GiftedBarChart
            data={data}
            width={width - gap}
            height={height}
            maxValue={maxValue}
            barWidth={barWidth}
            spacing={gap}
            // The library applies this twice, so the drawing is offset instead.
            initialSpacing={0}
            endSpacing={0}
            barBorderRadius={Math.min(8, barWidth / 3)}
            noOfSections={2}
            rulesType="solid"
            rulesColor={colors.border}
            rulesLength={width - gap}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            disableScroll
            disablePress
          />
        ) : null}
      </View>
      <View role="figure" style={styles.columns}>
        {bars.map((bar, index) => {
          const Container = onPressBar ? Touchable : View;
          const containerProps = onPressBar
            ? {
                role: 'checkbox',
                'aria-checked': Boolean(bar.isSelected),
                label: bar.description,
                onPress: () => onPressBar(index),
              }
            : { accessible: true, role: 'img', 'aria-label': bar.description };
          return (
            <Container
              key={index}
              {...containerProps}
              style={[styles.column, { paddingTop: height + spacing.sm }]}
            >
              <Text
                variant="micro"
                color={bar.isHighlighted ? 'text' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {index % labelStep === 0 ? bar.label : ' '}
              </Text>
            </Container>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: 0, pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', borderRadius: spacing.sm },
});
