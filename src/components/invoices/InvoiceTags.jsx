import { useTranslation } from 'react-i18next';

import { INVOICE_STATUS_TONES } from '../../config/documentStatuses';
import { isInvoiceUnsent } from '../../domain/invoices';
import { Row } from '../Layout';
import { Tag } from '../Tag';

export const DIFFERENCE_LOOKS = {
  duplicate: { icon: 'content-duplicate', tone: 'danger' },
  notReceived: { icon: 'truck-alert-outline', tone: 'danger' },
  notOrdered: { icon: 'cart-off', tone: 'danger' },
  price: { icon: 'tag-outline', tone: 'danger' },
  tax: { icon: 'percent-outline', tone: 'danger' },
  charges: { icon: 'plus-circle-outline', tone: 'warning' },
  notInvoiced: { icon: 'arrow-down', tone: 'warning' },
};

export function InvoiceStatusTag({ invoice }) {
  const { t } = useTranslation();
  if (isInvoiceUnsent(invoice))
    return <Tag tone="warning" icon="cloud-upload-outline" label={t('orders.status.draft')} />;
  return (
    <Tag
      tone={INVOICE_STATUS_TONES[invoice.status]}
      icon={invoice.isPending ? 'cloud-upload-outline' : undefined}
      label={t(`invoices.status.${invoice.status}`)}
    />
  );
}

/** `kinds` are those of `matchInvoice`. None reads as a match. */
export function DifferenceTags({ kinds, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      {kinds.length === 0 ? <Tag tone="success" icon="check" label={t('invoices.matches')} /> : null}
      {kinds.map((kind) => (
        <Tag key={kind} {...DIFFERENCE_LOOKS[kind]} label={t(`invoices.differences.${kind}`)} />
      ))}
      {children}
    </Row>
  );
}
