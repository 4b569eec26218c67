// The server has the same rules in `purser/core/money.py`; `rule-cases/money.json` tests both.
// Amounts are decimal strings throughout.
import Big from 'big.js';

// ISO 4217. Intl differs from it for some currencies, so both sides use this table.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getDecimalPlaces(currency) {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function roundMoney(amount, currency) {
  return Big(amount).toFixed(getDecimalPlaces(currency), Big.roundHalfUp);
}

export function sumMoney(amounts, currency) {
  return roundMoney(
    amounts.reduce((sum, amount) => sum.plus(amount), Big(0)),
    currency,
  );
}

export function calculateLineNet({ quantity, unitPrice }, currency) {
  return roundMoney(Big(quantity).times(unitPrice), currency);
}

/** Rounds each line's net amount, then rounds the tax once per rate (EN 16931). `taxRate` is in percent. */
export function calculateOrderTotals({ currency, lines }) {
  const netByRate = {};
  for (const line of lines) {
    const rate = Big(line.taxRate).toFixed();
    netByRate[rate] = Big(netByRate[rate] ?? 0).plus(calculateLineNet(line, currency));
  }
  const taxByRate = Object.fromEntries(
    Object.entries(netByRate).map(([rate, net]) => [rate, roundMoney(net.times(rate).div(100), currency)]),
  );
  const net = sumMoney(Object.values(netByRate), currency);
  const tax = sumMoney(Object.values(taxByRate), currency);
  return { net, tax, total: sumMoney([net, tax], currency), taxByRate };
}

/** Adds up the totals of several orders, each of which was rounded on its own. */
export function addOrderTotals(totalsList, currency) {
  const addField = (getAmount) => sumMoney(totalsList.map(getAmount), currency);
  const rates = new Set(totalsList.flatMap((totals) => Object.keys(totals.taxByRate)));
  return {
    net: addField((totals) => totals.net),
    tax: addField((totals) => totals.tax),
    total: addField((totals) => totals.total),
    taxByRate: Object.fromEntries(
      [...rates].map((rate) => [rate, addField((totals) => totals.taxByRate[rate] ?? 0)]),
    ),
  };
}

/** Returns the relative change as a number (0.09 for 9% more), or null if `previous` is zero. For display. */
export function calculateChangeRatio(previous, current) {
  return Big(previous).eq(0) ? null : Big(current).minus(previous).div(previous).toNumber();
}

export function isSameAmount(first, second) {
  return Big(first).eq(second);
}
