import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { InputSheet } from '../../components/forms/FormSheet';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { MAX_ORDER_LINE_COUNT, setCartDelivery } from '../../domain/cart';
import { listDeliveryOptions } from '../../domain/delivery';
import { noteSchema } from '../../domain/inputs';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import { updateCart } from '../../store/cart';
import { selectLocalNow, selectMembership } from '../../store/selectors';
import { spacing } from '../../theme';

const DELIVERY_OPTION_COUNT = 60;

function DeliveryDateSheet({ group, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatDay, formatLocalTime } = useFormat();
  const options = listDeliveryOptions(group.supplier, useSelector(selectLocalNow), DELIVERY_OPTION_COUNT).map(
    ({ deliveryDate, cutOff }) => ({
      value: deliveryDate,
      label: formatDay(deliveryDate, 'long'),
      detail: cutOff && t('cart.cutOff', { time: formatLocalTime(cutOff) }),
    }),
  );
  return (
    <OptionSheet
      title={t('nouns.deliveryDate')}
      subtitle={group.supplier.name}
      options={options}
      value={group.schedule.deliveryDate}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

/** The supplier, the delivery date and the note of one prospective order. */
export function CartGroupHeader({ group }) {
  const { t } = useTranslation();
  const { formatDay, formatLocalTime } = useFormat();
  const runAction = useAction();
  const [openSheet, setOpenSheet] = useState(null);
  const { supplier, schedule, note } = group;
  const closeSheet = () => setOpenSheet(null);
  const saveDelivery = (fields) =>
    runAction(updateCart((cart) => setCartDelivery(cart, supplier.id, fields)));
  const dateText = formatDay(schedule.deliveryDate);

  return (
    <Column style={styles.section}>
      <Row spread wrap gap="xs">
        <Column style={styles.shrinking}>
          <Text variant="heading" role="heading">
            {supplier.name}
          </Text>
          {schedule.cutOff ? (
            <Text variant="caption" color="secondary">
              {t('cart.cutOff', { time: formatLocalTime(schedule.cutOff) })}
            </Text>
          ) : null}
        </Column>
        <Row style={styles.controls}>
          <Chip
            soft
            icon="truck-outline"
            label={dateText}
            accessibilityLabel={`${t('nouns.deliveryDate')}: ${dateText}`}
            onPress={() => setOpenSheet('date')}
          />
          <IconButton
            icon="note-edit-outline"
            variant="plain"
            label={t('cart.supplierNote')}
            onPress={() => setOpenSheet('note')}
          />
        </Row>
      </Row>
      {note ? <Text variant="caption">{t('text.quoted', { text: note })}</Text> : null}
      {openSheet === 'date' ? (
        <DeliveryDateSheet
          group={group}
          onSelect={(deliveryDate) => saveDelivery({ deliveryDate })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'note' ? (
        <InputSheet
          title={t('cart.supplierNote')}
          subtitle={supplier.name}
          label={t('nouns.note')}
          schema={noteSchema}
          initialValue={note}
          inputProps={{ multiline: true }}
          onSubmit={(newNote) => saveDelivery({ note: newNote })}
          onClose={closeSheet}
        />
      ) : null}
    </Column>
  );
}

/** Where the order will go, its total, and what the requester should know before submitting it. */
export function CartGroupFooter({ group }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { approvalLimit } = useSelector(selectMembership);
  const { route, totals, minimumShortfall, sameDayOrder } = group;

  return (
    <Column gap="sm" style={styles.footer}>
      <Row spread>
        {route.needsApproval ? (
          <Tag
            tone="accent"
            icon="clock-outline"
            label={t('cart.needsApproval', { limit: formatMoney(approvalLimit) })}
          />
        ) : (
          <Tag tone="success" icon="send-outline" label={t('cart.goesToSupplier')} />
        )}
        <Text variant="strong" numeric>
          {formatMoney(totals.total)}
        </Text>
      </Row>
      {route.deciders.length > 0 ? (
        <Text variant="caption" color="secondary">
          {t('cart.deciders', { names: route.deciders.map((member) => member.displayName).join(', ') })}
        </Text>
      ) : null}
      {route.needsApproval && route.deciders.length === 0 ? (
        <Notice tone="danger" icon="account-alert-outline" message={t('cart.noDecider')} />
      ) : null}
      {minimumShortfall ? (
        <Notice
          tone="warning"
          icon="basket-outline"
          message={t('cart.belowMinimum', { amount: formatMoney(minimumShortfall) })}
        />
      ) : null}
      {sameDayOrder ? (
        <Notice
          tone="warning"
          icon="content-duplicate"
          message={t('cart.sameDayOrder', { name: sameDayOrder.requesterName })}
        />
      ) : null}
      {group.lines.length > MAX_ORDER_LINE_COUNT ? (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('cart.tooManyLines', { max: MAX_ORDER_LINE_COUNT })}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.sm },
  shrinking: { flexShrink: 1 },
  controls: { gap: 0, marginRight: -spacing.sm },
  footer: { paddingVertical: spacing.md },
});
