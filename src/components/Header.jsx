import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Eyebrow, Text } from './Text';

// The title shares its row with up to three buttons. The platforms' own bars limit their titles too.
const MAX_TITLE_FONT_SCALE = 1.15;

/**
 * The top of a screen. A `large` one is for a tab and has no back button. `actions` are `IconButton`s, and
 * `children` stay fixed under the title: a search field, tabs, chips.
 */
export function Header({ title, subtitle, eyebrow, large = false, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Column gap="md" style={styles.header}>
      <Row style={styles.titleRow}>
        {large ? null : (
          <IconButton icon="arrow-left" label={t('actions.back')} onPress={navigation.goBack} />
        )}
        <Column grow>
          {eyebrow ? <Eyebrow role={undefined}>{eyebrow}</Eyebrow> : null}
          <Text
            variant={large ? 'title' : 'heading'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap="sm">{actions}</Row>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titleRow: { minHeight: 48 },
});
