import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../i18n/format';
import { createTheme, radii, spacing, ThemeContext, useTheme } from '../../theme';
import { Icon, IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { Meter } from '../Meter';
import { OrganisationMark } from '../OrganisationMark';
import { Eyebrow, Text } from '../Text';

const SAMPLE_AMOUNT = '868.25';

function SampleDashboard({ name, logoUri }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { formatMoney } = useFormat();
  return (
    <View
      accessible
      role="img"
      aria-label={t('branding.preview')}
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.card },
      ]}
    >
      <Column testID="brand-preview-panel" gap="md" style={[styles.panel, { backgroundColor: colors.brand }]}>
        <Row>
          <OrganisationMark name={name} logoUri={logoUri} size={40} />
          <Column grow>
            <Text variant="heading" color="onBrand" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="onBrandMuted">
              {t('branding.preview')}
            </Text>
          </Column>
          <Icon name="bell-outline" size={22} color="onBrand" />
        </Row>
        <Row spread wrap align="flex-end" gap="sm">
          <Column>
            <Eyebrow color="onBrandAccent" role={undefined}>
              {t('dashboard.openCart')}
            </Eyebrow>
            <Text variant="title" color="onBrand" numeric>
              {formatMoney(SAMPLE_AMOUNT)}
            </Text>
          </Column>
          <View style={[styles.button, { backgroundColor: colors.action }]}>
            <Text variant="captionStrong" color="onAction">
              {t('actions.review')}
            </Text>
          </View>
        </Row>
      </Column>
      <Row style={styles.content}>
        <IconTile icon="warehouse" size={34} />
        <Column grow gap="xs">
          <Text variant="captionStrong" color="primary">
            {t('menu.stock')}
          </Text>
          <Meter segments={[{ share: 0.7, color: 'primary' }]} />
        </Column>
      </Row>
    </View>
  );
}

/** A small dashboard, drawn with the theme that `color` gives. */
export function BrandPreview({ color, name, logoUri }) {
  const { isDark } = useTheme();
  const theme = useMemo(() => createTheme(color, isDark), [color, isDark]);
  return (
    <ThemeContext value={theme}>
      <SampleDashboard name={name} logoUri={logoUri} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  panel: { padding: spacing.lg, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  button: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.control },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
