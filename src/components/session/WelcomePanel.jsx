import Constants from 'expo-constants';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, useTheme } from '../../theme';
import { BrandPanel } from '../BrandPanel';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

/** The top of the screens before an organisation is open. `title` defaults to the app's name. */
export function WelcomePanel({ title = Constants.expoConfig.name, message, heightShare }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <BrandPanel style={[styles.panel, { minHeight: height * heightShare }]}>
      <View style={[styles.mark, { backgroundColor: colors.action }]}>
        <Icon name="room-service" size={34} color="onAction" />
      </View>
      <Column gap="xs">
        <Text variant="display" color="onBrand" role="heading">
          {title}
        </Text>
        <Text color="onBrandMuted">{message}</Text>
      </Column>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'flex-end', paddingBottom: radii.header },
  mark: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
});
