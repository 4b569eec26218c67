import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** One waiting request. Its top opens the document, and `children` hold the facts and the buttons. */
export function ApprovalCard({ leading, title, subtitle, amount, onOpen, children }) {
  return (
    <Card>
      <Touchable onPress={onOpen} style={styles.top}>
        {leading}
        <Column grow>
          <Row spread wrap gap="xs">
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
            <Text variant="heading" numeric>
              {amount}
            </Text>
          </Row>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1, marginRight: spacing.xs },
});
