import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { DateField } from '../../components/forms/DateField';
import { FormSheet, InputSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { dateSchema, nameSchema, noteSchema, reasonSchema } from '../../domain/inputs';
import { useAction } from '../../hooks/useAction';
import { closeOrder } from '../../store/orders';
import { selectToday } from '../../store/selectors';
import { addDeliveryNote, confirmOrder, selectDeliveryNotesByOrder } from '../../store/suppliers';
import { DocumentFileField } from '../invoices/DocumentFile';

export function ConfirmationSheet({ order, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const today = useSelector(selectToday);
  const isPossible = (date) => date === order.deliveryDate || date >= today;
  const form = useForm({
    defaultValues: { deliveryDate: order.deliveryDate, comment: '' },
    resolver: zodResolver(
      z.object({ deliveryDate: dateSchema.refine(isPossible, 'inbox.dateInPast'), comment: noteSchema }),
    ),
  });

  return (
    <FormSheet
      form={form}
      title={t('inbox.confirmTitle', { number: order.number })}
      subtitle={t('inbox.requesterIsTold', { name: order.requesterName })}
      submitLabel={t('inbox.confirm')}
      onSubmit={(values) => runAction(confirmOrder(order.id, values), { message: t('inbox.confirmed') })}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="deliveryDate"
        label={t('nouns.deliveryDate')}
        hint={t('inbox.dateHint')}
        minDate={today}
      />
      <TextField control={form.control} name="comment" label={t('inbox.comment')} multiline />
    </FormSheet>
  );
}

export function DeclineSheet({ order, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  return (
    <InputSheet
      title={order.status === 'sent' ? t('inbox.declineOrder') : t('inbox.declineRemainder')}
      subtitle={t('inbox.declineMessage', { name: order.requesterName })}
      label={t('forms.reason')}
      schema={reasonSchema}
      inputProps={{ multiline: true }}
      submitLabel={t('inbox.decline')}
      submitVariant="danger"
      onSubmit={(reason) => runAction(closeOrder(order.id, reason), { message: t('inbox.declined') })}
      onClose={onClose}
    />
  );
}

export function DeliveryNoteSheet({ order, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const notes = useSelector(selectDeliveryNotesByOrder).get(order.id) ?? [];
  const isUnused = (number) => notes.every((note) => note.number.toLowerCase() !== number.toLowerCase());
  const form = useForm({
    defaultValues: { number: '', fileUrl: null },
    resolver: zodResolver(
      z.object({
        number: nameSchema.refine(isUnused, 'deliveryNotes.numberUsed'),
        fileUrl: z.string().nullable(),
      }),
    ),
  });

  return (
    <FormSheet
      form={form}
      title={t('deliveryNotes.add')}
      subtitle={t('orders.title', { number: order.number })}
      submitLabel={t('deliveryNotes.confirm')}
      onSubmit={(values) =>
        runAction(addDeliveryNote(order.id, values), { message: t('deliveryNotes.added') })
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="number"
        label={t('deliveryNotes.number')}
        hint={t('deliveryNotes.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DocumentFileField control={form.control} name="fileUrl" />
    </FormSheet>
  );
}
