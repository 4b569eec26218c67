import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { textStyles, useTheme } from '../theme';

// Large type grows less with the system's font size, as it does in the platforms' own apps.
const MAX_FONT_SCALES = { display: 1.2, title: 1.3 };

/** `variant` is a key of `textStyles`, and `color` one of the theme's colours. */
export function Text({ variant = 'body', color = 'text', numeric = false, align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        numeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

export function Eyebrow({ color = 'accent', ...props }) {
  return <Text variant="eyebrow" color={color} role="heading" {...props} />;
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
