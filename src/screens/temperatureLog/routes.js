import { TemperatureLogScreen } from './TemperatureLogScreen';

export const temperatureLogRoutes = { TemperatureLog: TemperatureLogScreen };
