import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../i18n/format';
import { LANGUAGES } from '../../i18n/languages';
import { selectDocumentGetter } from '../../store/selectors';
import { shiftDate } from '../../utils/dates';

// Any Sunday, so that adding an ISO weekday gives a date of that weekday.
const REFERENCE_SUNDAY = '2023-12-31';

export const formatTimeZone = (name) => name.replace(/_/g, ' ');

/** Formats the values of master records' fields for the user's language. */
export function useFieldFormat() {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice, formatNumber, formatUnit, formatDate, formatPattern } = useFormat();
  const getDocument = useSelector(selectDocumentGetter);

  const formatWeekday = (weekday, pattern = 'EEE') =>
    formatPattern(shiftDate(REFERENCE_SUNDAY, weekday), pattern);
  const getName = (collection, id) => getDocument(collection, id)?.name ?? t('states.missingTitle');
  const formatRate = (rate) => t('text.percent', { value: formatNumber(rate) });
  const formatLanguage = (language) => LANGUAGES[language]?.name ?? language;
  const formatImage = () => t('masterData.values.image');

  function formatWeekdays(weekdays) {
    const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
    const isRange = weekdays.length > 2 && last - first + 1 === weekdays.length;
    const names = (isRange ? [first, last] : [...weekdays].sort()).map((weekday) => formatWeekday(weekday));
    return names.join(isRange ? '–' : ', ');
  }

  const formatsByField = {
    supplierId: (id) => getName('suppliers', id),
    categoryId: (id) => getName('categories', id),
    locationIds: (ids) => ids.map((id) => getName('locations', id)).join(', '),
    roles: (roles) => roles.map((role) => t(`roles.${role}`)).join(', '),
    deliveryWeekdays: formatWeekdays,
    storageClass: (storageClass) => t(`storageClasses.${storageClass}`),
    type: (type) => t(`masterData.locationTypes.${type}`),
    icon: (icon) => t(`masterData.icons.${icon}`),
    unit: formatUnit,
    packSize: formatNumber,
    unitPrice: formatUnitPrice,
    taxRate: formatRate,
    defaultTaxRate: formatRate,
    monthlyBudget: formatMoney,
    minimumOrderValue: formatMoney,
    approvalLimit: formatMoney,
    decisionLimit: formatMoney,
    validFrom: formatDate,
    validTo: formatDate,
    language: formatLanguage,
    defaultLanguage: formatLanguage,
    timeZone: formatTimeZone,
    imageUrl: formatImage,
    brandLogoUrl: formatImage,
  };
  const emptyTextsByField = {
    approvalLimit: t('people.noLimit'),
    decisionLimit: t('people.noLimit'),
    locationIds: t('people.allLocations'),
    deliveryWeekdays: t('masterData.supplier.everyDay'),
  };

  function formatField(field, value) {
    if (value === null || value.length === 0) return emptyTextsByField[field] ?? t('masterData.values.none');
    if (typeof value === 'boolean') return value ? t('masterData.values.yes') : t('masterData.values.no');
    return formatsByField[field]?.(value) ?? String(value);
  }

  function formatValidity({ validFrom, validTo }) {
    return validTo
      ? `${formatDate(validFrom, 'medium')} – ${formatDate(validTo, 'medium')}`
      : t('masterData.prices.from', { date: formatDate(validFrom) });
  }

  return { formatField, formatValidity, formatWeekday };
}
