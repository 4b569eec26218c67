import { useFormat } from '../i18n/format';

/** Returns `formatTemperature(celsius)`, which gives "8.0 °C" or "−18,3 °C". */
export function useTemperatureFormat() {
  const { formatInput } = useFormat();
  return (celsius) => `${formatInput(Number(celsius).toFixed(1)).replace('-', '−')}\u00a0°C`;
}
