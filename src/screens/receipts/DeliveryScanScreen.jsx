import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOpenDelivery } from './useOpenDelivery';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/Feedback';
import { OptionSheet } from '../../components/OptionSheet';
import { Scanner, TypeCodeSheet } from '../../components/scanning/Scanner';
import { Screen } from '../../components/Screen';
import { useServices } from '../../config/services';
import { findDeliveries } from '../../domain/deliveries';
import { nameSchema } from '../../domain/inputs';
import { isAwaitingDelivery } from '../../domain/orders';
import { useFormat } from '../../i18n/format';
import { selectOrders } from '../../store/orders';
import { selectDeliveryNotes, selectExpectedOrders } from '../../store/receipts';
import { sortBy } from '../../utils/collections';
import { joinDetails } from '../../utils/text';

// GS1 codes carry separators, which the server refuses or a person cannot read.
const CONTROL_CHARACTERS = /[^\u0020-\uffff]/g;

/** Finds an order by its number or its delivery note's. An unknown number can be given to any open order. */
export function DeliveryScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { haptics } = useServices();
  const { showMessage } = useFeedback();
  const openDelivery = useOpenDelivery(navigation.replace);
  const orders = useSelector(selectOrders);
  const expectedOrders = useSelector(selectExpectedOrders);
  const deliveryNotes = useSelector(selectDeliveryNotes);
  const [isTyping, setIsTyping] = useState(false);
  // `{ title, subtitle, matches }` of the open sheet.
  const [choice, setChoice] = useState(null);
  // The camera reports a code several times before the screen has changed.
  const isFinishing = useRef(false);

  function finish(match) {
    isFinishing.current = true;
    haptics.play('success');
    if (!isAwaitingDelivery(match.order)) showMessage({ text: t('errors.order_not_open', match.order) });
    openDelivery(match);
  }

  function offerOpenOrders(number) {
    const deliveryNoteNo = nameSchema.safeParse(number).data ?? null;
    haptics.play('warning');
    setChoice({
      title: t('deliveries.unknownNumber', { number }),
      subtitle:
        expectedOrders.length > 0 ? t('deliveries.chooseOrder') : t('deliveries.empty.expected.title'),
      matches: sortBy(expectedOrders, (order) => order.deliveryDate).map((order) => ({
        order,
        deliveryNoteNo,
      })),
    });
  }

  function handleScan({ data }) {
    if (isFinishing.current) return;
    const number = data.replace(CONTROL_CHARACTERS, '').trim();
    const matches = findDeliveries(number, { orders, deliveryNotes });
    if (matches.length === 0) {
      offerOpenOrders(number);
    } else if (matches.length === 1) {
      finish(matches[0]);
    } else {
      setChoice({ title: t('deliveries.severalOrders', { number }), matches });
    }
  }

  return (
    <Screen
      topColor="camera"
      footer={
        <Button
          variant="outline"
          icon="keyboard-outline"
          label={t('deliveries.typeNumber')}
          onPress={() => setIsTyping(true)}
        />
      }
    >
      <Scanner
        title={t('deliveries.scanTitle')}
        subtitle={t('deliveries.scanHint')}
        isPaused={isTyping || choice !== null}
        onScan={handleScan}
      />
      {isTyping ? (
        <TypeCodeSheet
          label={t('deliveries.number')}
          onScan={handleScan}
          onClose={() => setIsTyping(false)}
        />
      ) : null}
      {choice ? (
        <OptionSheet
          title={choice.title}
          subtitle={choice.subtitle}
          options={choice.matches.map((match) => ({
            value: match,
            label: match.order.supplierName,
            detail: joinDetails(
              match.order.number,
              formatDay(match.order.deliveryDate),
              match.order.locationName,
            ),
          }))}
          onSelect={finish}
          onClose={() => setChoice(null)}
        />
      ) : null}
    </Screen>
  );
}
