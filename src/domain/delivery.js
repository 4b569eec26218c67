// The server has the same rule in `purser/catalogue/rules.py`; `rule-cases/delivery.json` tests both.
import { getDatePart, getTimePart, getWeekday, shiftDate } from '../utils/dates';

/**
 * Returns the first day, on or after `requestedDate`, that an order placed at `localNow` can meet, and
 * the local time until which it does so (null if the supplier has no cut-off).
 */
export function scheduleDelivery({ deliveryWeekdays, cutOffTime, leadTimeDays }, localNow, requestedDate) {
  const isAfterCutOff = cutOffTime !== null && getTimePart(localNow) >= cutOffTime;
  const earliestDate = shiftDate(getDatePart(localNow), leadTimeDays + (isAfterCutOff ? 1 : 0));
  let deliveryDate = requestedDate && requestedDate > earliestDate ? requestedDate : earliestDate;
  while (deliveryWeekdays.length > 0 && !deliveryWeekdays.includes(getWeekday(deliveryDate))) {
    deliveryDate = shiftDate(deliveryDate, 1);
  }
  return { deliveryDate, cutOff: cutOffTime && `${shiftDate(deliveryDate, -leadTimeDays)}T${cutOffTime}` };
}

export function listDeliveryOptions(supplier, localNow, count) {
  const options = [scheduleDelivery(supplier, localNow, null)];
  while (options.length < count) {
    options.push(
      scheduleDelivery(supplier, localNow, shiftDate(options[options.length - 1].deliveryDate, 1)),
    );
  }
  return options;
}
