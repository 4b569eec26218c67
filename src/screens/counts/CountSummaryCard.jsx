import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { CountStatusTag, getCountedShare } from './CountParts';
import { useCountPermissions, useSignedMoneyFormat } from './useCount';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Eyebrow, Text } from '../../components/Text';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { selectCountSummary } from '../../store/counts';

function Figure({ label, value }) {
  return (
    <Column style={styles.figure}>
      <Text variant="micro" color="onBrandMuted">
        {label}
      </Text>
      <Text variant="strong" color="onBrand" numeric>
        {value}
      </Text>
    </Column>
  );
}

/** Leads with the variance, or with the counted value where expected quantities are hidden. */
export function CountSummaryCard({ count }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatSignedMoney = useSignedMoneyFormat();
  const { showsExpected } = useCountPermissions(count);
  const isOutlet = useDocument('locations', count.locationId)?.type === 'outlet';
  const summary = useSelector((state) => selectCountSummary(state, count));

  return (
    <Card fill="brand">
      <Column>
        <Row spread wrap gap="xs">
          <Eyebrow color="onBrandAccent">
            {showsExpected ? t('inventory.summary.variance') : t('inventory.summary.value')}
          </Eyebrow>
          <CountStatusTag count={count} />
        </Row>
        <Text variant="display" color="onBrand" numeric>
          {showsExpected ? formatSignedMoney(summary.varianceValue) : formatMoney(summary.value)}
        </Text>
      </Column>
      <Column gap="xs">
        <Meter trackColor="brandControl" segments={[{ share: getCountedShare(summary), color: 'action' }]} />
        <Text variant="caption" color="onBrandMuted" numeric>
          {t('inventory.progress', summary)}
        </Text>
      </Column>
      {showsExpected ? (
        <Row wrap gap="sm" align="flex-start">
          <Figure label={t('inventory.summary.value')} value={formatMoney(summary.value)} />
          <Figure
            label={t(`stockReports.kinds.${isOutlet ? 'consumption' : 'shortfall'}`)}
            value={formatSignedMoney(summary.shortfallValue)}
          />
          <Figure label={t('stockReports.kinds.surplus')} value={formatSignedMoney(summary.surplusValue)} />
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
