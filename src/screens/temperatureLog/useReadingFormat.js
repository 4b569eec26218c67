import { useTranslation } from 'react-i18next';

import { useTemperatureFormat } from '../../hooks/useTemperatureFormat';
import { joinDetails } from '../../utils/text';

export function useReadingFormat() {
  const { t } = useTranslation();
  const formatTemperature = useTemperatureFormat();
  return {
    formatTemperature,

    formatSource: ({ source, deviceName }) =>
      source === 'bluetooth' ? (deviceName ?? t('temperatureLog.probe')) : t('temperatureLog.manual'),

    /** What became of the goods, if they were not simply accepted. */
    formatOutcome: ({ qty, isReversed }) =>
      joinDetails(
        Number(qty) === 0 && t('temperatureLog.refused'),
        isReversed && t('temperatureLog.reversed'),
      ),
  };
}
