import { ProbeScreen } from './ProbeScreen';

export const probeRoutes = { Probe: ProbeScreen };
