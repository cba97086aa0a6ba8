import { createContext, useContext } from 'react';

const DeviceContext = createContext(null);

export function DeviceProvider({ device, children }) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

/** Returns the result of `createDevice`. */
export function useDevice() {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice requires a DeviceProvider with a device prop');
  }
  return device;
}
