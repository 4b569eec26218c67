import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/States';
import { useTheme } from '../../theme';

/** Shown when the app could not start or draw a screen. It needs no navigator. */
export function FailureScreen({ onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('states.errorTitle')}
        message={t('states.failureMessage')}
        actionLabel={t('actions.retry')}
        onAction={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
