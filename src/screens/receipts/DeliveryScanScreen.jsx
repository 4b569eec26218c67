import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOpenDelivery } from './useOpenDelivery';
import { useFeedback } from '../../components/Feedback';
import { OptionSheet } from '../../components/OptionSheet';
import { ScannerLayout } from '../../components/scanning/ScannerLayout';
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
    <ScannerLayout
      title={t('deliveries.scanTitle')}
      subtitle={t('deliveries.scanHint')}
      typeLabel={t('deliveries.typeNumber')}
      codeLabel={t('deliveries.number')}
      isPaused={choice !== null}
      onScan={handleScan}
    >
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
    </ScannerLayout>
  );
}
