import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { CountLineList } from './CountLineList';
import { CountSummaryCard } from './CountSummaryCard';
import { LateEntriesNotice } from './LateEntriesNotice';
import { useCountPermissions } from './useCount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useFileUri } from '../../hooks/useFileUri';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { selectCounts } from '../../store/counts';
import { selectDocuments } from '../../store/selectors';
import { radii, useTheme } from '../../theme';
import { joinDetails } from '../../utils/text';
import { CountDownloadButton } from '../stockReports/CountDownloadButton';

const FILTER_ORDER = ['variances', 'all', 'uncounted'];

function SignatureImage({ count }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const uri = useFileUri(count.signaturePng);
  return (
    <View style={[styles.signature, { backgroundColor: colors.paper, borderColor: colors.border }]}>
      {uri ? (
        <Image
          source={{ uri }}
          contentFit="contain"
          accessibilityLabel={t('inventory.signOff.signatureOf', { name: count.signedByName })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="signature-freehand" size={32} color="onPaper" />
      )}
    </View>
  );
}

export function CountDetailsCard({ count }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const categories = useSelector((state) => selectDocuments(state, 'categories'));
  const categoryNames = categories.filter(({ id }) => count.categoryIds.includes(id)).map(({ name }) => name);
  const describeStep = (name, time) => time && `${name}\n${formatDateTime(time)}`;
  const details = [
    [t('inventory.categories'), categoryNames.join(', ')],
    [t('inventory.recount.label'), count.recountReason],
    [t('inventory.details.countedBy'), count.counterNames.join(', ')],
    [t('inventory.details.submittedBy'), describeStep(count.submittedByName, count.submittedAt)],
    [t('inventory.details.signedBy'), describeStep(count.signedByName, count.signedAt)],
  ];
  return (
    <Card>
      <Column gap="sm">
        {details.map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </Column>
      {count.signaturePng ? <SignatureImage count={count} /> : null}
    </Card>
  );
}

function RecountNotice({ count }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const recount = useSelector(selectCounts).find(
    ({ seriesId, round }) => seriesId === count.seriesId && round === count.round + 1,
  );
  return recount ? (
    <Notice
      tone="warning"
      icon="refresh"
      message={t('inventory.recount.notice', { name: recount.createdByName, text: recount.recountReason })}
      actionLabel={t('actions.view')}
      onPress={() => openScreen('Count', { countId: recount.id })}
    />
  ) : null;
}

/** A count that is read-only. */
export function CountResultView({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const { canSign, showsExpected } = useCountPermissions(count);
  // Returns to the sign-off if this screen was opened from there.
  const openSignOff = () => navigation.navigate('SignOff', { countId: count.id }, { pop: true });
  const openMovements = (line) =>
    openScreen('StockLevel', { articleId: line.id, locationId: count.locationId });
  const header =
    count.status === 'cancelled' ? (
      <EmptyState
        icon="close-circle-outline"
        tone="secondary"
        title={t('inventory.cancel.done')}
        message={t('inventory.cancel.result')}
      />
    ) : (
      <>
        <CountSummaryCard count={count} />
        <RecountNotice count={count} />
        {count.status === 'submitted' && !canSign ? (
          <Notice icon="lock-outline" message={t('inventory.waitsForSignature')} />
        ) : null}
        <CountDetailsCard count={count} />
      </>
    );

  return (
    <Screen
      header={
        <Header
          title={count.locationName}
          subtitle={joinDetails(t('inventory.singular'), count.number)}
          actions={count.status === 'cancelled' ? null : <CountDownloadButton count={count} />}
        />
      }
      footer={
        canSign ? (
          <Button icon="signature-freehand" label={t('inventory.signOff.open')} onPress={openSignOff} />
        ) : null
      }
    >
      <CountLineList
        count={count}
        filterOrder={FILTER_ORDER}
        onPressLine={showsExpected ? openMovements : undefined}
        header={
          <>
            <LateEntriesNotice count={count} />
            {header}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  signature: {
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
