import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../theme';
import { Row } from '../Layout';

/** Two fields side by side, or stacked where they do not fit. */
export function FieldPair({ children: [first, second] }) {
  return (
    <Row wrap align="flex-start">
      <View style={styles.half}>{first}</View>
      <View style={styles.half}>{second}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 3 * TOUCH_TARGET_SIZE },
});
