import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../i18n/format';
import { radii, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { RowCard } from './Card';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Pulse } from './Motion';
import { Notice } from './Notice';
import { Text } from './Text';

/** Says why there is nothing to show, and offers the next step. */
export function EmptyState({ icon, tone = 'primary', title, message, actionLabel, onAction }) {
  return (
    <Column gap="sm" align="center" style={styles.empty}>
      <Pulse trigger={icon} pulsesOnMount={tone === 'success'}>
        <IconTile icon={icon} tone={tone} size={72} />
      </Pulse>
      <Text variant="heading" align="center" role="heading" style={styles.emptyTitle}>
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
      {onAction ? (
        <View style={styles.emptyAction}>
          <Button variant="outline" compact label={actionLabel} onPress={onAction} />
        </View>
      ) : null}
    </Column>
  );
}

export function NoResults({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
      actionLabel={t('states.clearFilters')}
      onAction={onClear}
    />
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const isOffline = error?.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? t('states.offlineTitle') : t('states.errorTitle')}
      message={formatError(error)}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
    />
  );
}

export function SkeletonBlock({ width = '100%', height = 12 }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, radii.control),
        backgroundColor: colors.track,
      }}
    />
  );
}

export function SkeletonRows({ rowCount = 5 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.skeletonRow}>
            <SkeletonBlock width={44} height={44} />
            <Column gap="sm" grow>
              <SkeletonBlock width={index % 2 ? '55%' : '75%'} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
          </Row>
        ))}
      </RowCard>
    </View>
  );
}

/** What stands in for a `useServerData` result that has no data yet. */
export function PendingResult({ result, rowCount }) {
  return result.error ? (
    <ErrorState error={result.error} onRetry={result.refetch} />
  ) : (
    <SkeletonRows rowCount={rowCount} />
  );
}

/** The end of a list from `usePagedServerData`, while there are further pages. */
export function NextPageState({ result }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  if (!result.hasMore) return null;
  return result.pageError ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={formatError(result.pageError)}
      actionLabel={t('actions.retry')}
      onPress={result.loadMore}
    />
  ) : (
    <Button variant="text" compact label={t('actions.showMore')} onPress={result.loadMore} />
  );
}

/** Dates the figures of a `useServerData` result that could not be refreshed. */
export function StaleNotice({ result }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  if (!result.error || !result.data) return null;
  return (
    <Notice
      tone="warning"
      icon="history"
      message={t('states.figuresAsOf', { time: formatDateTime(result.fetchedAt) })}
    />
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xxxl, paddingHorizontal: spacing.xl },
  emptyTitle: { marginTop: spacing.sm },
  emptyAction: { marginTop: spacing.sm },
  skeletonRow: { paddingVertical: spacing.md },
});
