import { createContext, use } from 'react';

/**
 * Everything that needs a device. The entry point hands it to `<App>`: `index.js` the real adapters from
 * `src/devices/`, and `dev/index.js` stand-ins. Each adapter's file documents its interface.
 */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
