import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { FieldPair } from '../../components/forms/FieldPair';
import { FormSheet, InputSheet } from '../../components/forms/FormSheet';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { allowEmpty } from '../../domain/inputs';
import { createAmountSchema, createChargeSchema, invoiceLineSchema } from '../../domain/invoiceInputs';
import { useFormat } from '../../i18n/format';
import { selectCurrency, selectOrganisation } from '../../store/selectors';

const DECIMAL_INPUT = { inputMode: 'decimal', selectTextOnFocus: true };

export function LineSheet({ line, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { formatInput, formatNumber, formatUnitPrice } = useFormat();
  const form = useForm({
    defaultValues: { quantity: formatInput(line.quantity), unitPrice: formatInput(line.unitPrice) },
    resolver: zodResolver(invoiceLineSchema),
  });
  return (
    <FormSheet
      form={form}
      title={line.name}
      submitLabel={t('actions.done')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <FieldPair>
        <TextField
          {...DECIMAL_INPUT}
          control={form.control}
          name="quantity"
          label={t('quantity.label')}
          hint={`${t('invoices.received')}: ${formatNumber(line.receivedQty)}`}
        />
        <TextField
          {...DECIMAL_INPUT}
          control={form.control}
          name="unitPrice"
          label={t('nouns.price')}
          hint={`${t('invoices.ordered')}: ${formatUnitPrice(line.orderedUnitPrice)}`}
        />
      </FieldPair>
    </FormSheet>
  );
}

/** Edits `charge`, or adds one if it is undefined. A switch gives the sign, as decimal keypads lack a minus. */
export function ChargeSheet({ charge, onSubmit, onRemove, onClose }) {
  const { t } = useTranslation();
  const { formatInput } = useFormat();
  const { currency, defaultTaxRate } = useSelector(selectOrganisation);
  const form = useForm({
    defaultValues: {
      name: charge?.name ?? '',
      isCredit: Big(charge?.amount ?? 0).lt(0),
      amount: formatInput(charge?.amount.replace('-', '')),
      taxRate: formatInput(charge?.taxRate ?? defaultTaxRate),
    },
    resolver: zodResolver(createChargeSchema(currency)),
  });

  return (
    <FormSheet
      form={form}
      title={t('invoices.charge.title')}
      submitLabel={t('actions.done')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('invoices.charge.name')}
        placeholder={t('invoices.charge.example')}
      />
      <FieldPair>
        <TextField
          {...DECIMAL_INPUT}
          control={form.control}
          name="amount"
          label={t('totals.net')}
          suffix={currency}
        />
        <TextField
          {...DECIMAL_INPUT}
          control={form.control}
          name="taxRate"
          label={t('nouns.taxRate')}
          suffix="%"
        />
      </FieldPair>
      <SwitchField
        control={form.control}
        name="isCredit"
        label={t('invoices.charge.isCredit')}
        detail={t('invoices.charge.isCreditDetail')}
      />
      {charge ? (
        <Button compact variant="danger" label={t('invoices.charge.remove')} onPress={onRemove} />
      ) : null}
    </FormSheet>
  );
}

/** An empty field gives null, which means the calculated tax. */
export function TaxSheet({ tax, calculatedTax, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { formatInput, formatMoney } = useFormat();
  const currency = useSelector(selectCurrency);
  return (
    <InputSheet
      title={t('invoices.statedTax')}
      subtitle={t('invoices.calculatedTax', { amount: formatMoney(calculatedTax) })}
      label={t('invoices.taxOnInvoice')}
      schema={allowEmpty(createAmountSchema(currency))}
      initialValue={formatInput(tax)}
      inputProps={{ ...DECIMAL_INPUT, suffix: currency }}
      submitLabel={t('actions.done')}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
