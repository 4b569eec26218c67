import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChargeSheet, TaxSheet } from './InvoiceFormSheets';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { MAX_CHARGE_COUNT } from '../../domain/invoiceInputs';
import { useFormat } from '../../i18n/format';

function AmountRow({ amount, ...rowProps }) {
  const { formatMoney } = useFormat();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          <RowAmount amount={formatMoney(amount)} />
          {rowProps.onPress ? <Icon name="pencil-outline" size={18} /> : null}
        </>
      }
    />
  );
}

/** Edits the charges and the stated tax of `draft`. `onChange(name, value)` sets a field of the form. */
export function InvoiceAmountsCard({ draft, match, onChange }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const [chargeIndex, setChargeIndex] = useState(null);
  const [isEditingTax, setIsEditingTax] = useState(false);
  const { charges } = draft;

  function replaceCharge(...replacements) {
    onChange('charges', [
      ...charges.slice(0, chargeIndex),
      ...replacements,
      ...charges.slice(chargeIndex + 1),
    ]);
    setChargeIndex(null);
  }

  return (
    <>
      <RowCard title={t('invoices.amounts')}>
        {charges.map((charge, index) => (
          <AmountRow
            key={index}
            title={charge.name}
            subtitle={t('totals.tax', { rate: formatNumber(charge.taxRate) })}
            amount={charge.amount}
            onPress={() => setChargeIndex(index)}
          />
        ))}
        {charges.length < MAX_CHARGE_COUNT ? (
          <ListRow
            leading={<Icon name="plus" />}
            title={t('invoices.charge.add')}
            titleColor="primary"
            onPress={() => setChargeIndex(charges.length)}
          />
        ) : null}
        <AmountRow title={t('totals.net')} amount={draft.net} />
        <AmountRow title={t('invoices.statedTax')} amount={draft.tax} onPress={() => setIsEditingTax(true)}>
          {match.kinds.includes('tax') ? (
            <Text variant="captionStrong" color="danger">
              {t('invoices.calculatedTax', { amount: formatMoney(match.calculatedTax) })}
            </Text>
          ) : null}
        </AmountRow>
      </RowCard>
      {chargeIndex === null ? null : (
        <ChargeSheet
          charge={charges[chargeIndex]}
          onSubmit={(charge) => replaceCharge(charge)}
          onRemove={() => replaceCharge()}
          onClose={() => setChargeIndex(null)}
        />
      )}
      {isEditingTax ? (
        <TaxSheet
          tax={draft.tax}
          calculatedTax={match.calculatedTax}
          onSubmit={(tax) => onChange('tax', tax)}
          onClose={() => setIsEditingTax(false)}
        />
      ) : null}
    </>
  );
}
