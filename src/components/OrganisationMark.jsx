import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Text } from './Text';
import { getInitials } from '../utils/text';

/** An organisation's logo, or its initials if it has none. */
export function OrganisationMark({ name, logoUri, size = 44 }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor: colors.paper },
      ]}
    >
      {logoUri ? (
        <Image source={{ uri: logoUri }} contentFit="contain" accessibilityLabel="" style={styles.logo} />
      ) : (
        <Text variant="strong" color="onPaper" maxFontSizeMultiplier={1}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  logo: { width: '80%', height: '80%' },
});
