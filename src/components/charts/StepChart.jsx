import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { useTheme } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';

const HEIGHT = 72;
const END_DOT_RADIUS = 5;

/** Evenly spaced `values` over time, with `labels` spread along the axis. `description` is the text alternative. */
export function StepChart({ values, labels, description }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  // The axis does not start at zero, or a change of a few percent would not show.
  const data = values.map((value, index) => ({
    value: highest === lowest ? 50 : 25 + ((value - lowest) / (highest - lowest)) * 70,
    hideDataPoint: index < values.length - 1,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.drawing}>
        {width > 0 ? (
          <LineChart
            data={data}
            stepChart
            areaChart
            width={width}
            height={HEIGHT}
            maxValue={100}
            spacing={(width - 2 * END_DOT_RADIUS) / (values.length - 1)}
            initialSpacing={0}
            endSpacing={0}
            thickness={2.5}
            color={colors.primary}
            startFillColor={colors.primarySoft}
            endFillColor={colors.primarySoft}
            dataPointsColor={colors.action}
            dataPointsRadius={END_DOT_RADIUS}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disableScroll
          />
        ) : null}
      </View>
      <Row spread gap="xs">
        {labels.map((label, index) => (
          <Text key={index} variant="micro" color="secondary" maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { height: HEIGHT + 8, overflow: 'hidden', pointerEvents: 'none' },
});
