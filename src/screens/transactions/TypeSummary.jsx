import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TRANSACTION_TYPES } from '../../config/transactionTypes';
import { useFormat } from '../../i18n/format';

function TypeTotal({ total: { type, count, amount } }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { icon, tone } = TRANSACTION_TYPES[type];
  return (
    <Row accessible gap="sm">
      <IconTile icon={icon} tone={tone} size={28} />
      <Column grow>
        <Text variant="caption">{`${t(`transactions.types.${type}.plural`)} (${formatNumber(count)})`}</Text>
      </Column>
      <Text variant="captionStrong" numeric>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

/** The filter by document type, and one total per type. Totals of different types are never added together. */
export function TypeSummary({ totals, type, onTypeChange }) {
  const { t } = useTranslation();
  const shownTotals = totals.filter((total) => total.count > 0 && TRANSACTION_TYPES[total.type]);
  const options = [
    { value: null, label: t('orders.filters.all') },
    ...Object.keys(TRANSACTION_TYPES).map((value) => ({
      value,
      label: t(`transactions.types.${value}.plural`),
    })),
  ];
  return (
    <>
      <ChipChoice options={options} value={type} onChange={onTypeChange} />
      {shownTotals.length > 0 ? (
        <Card title={t('transactions.netTotals')}>
          <Column gap="sm">
            {shownTotals.map((total) => (
              <TypeTotal key={total.type} total={total} />
            ))}
          </Column>
        </Card>
      ) : null}
    </>
  );
}
