import { useEffect, useState } from 'react';
import { startDevice } from '../services/createDevice.js';
import { keepInSync } from '../services/sync/scheduler.js';
import { useDevice, useDeviceState } from './useDevice.js';

/** Starts the device and keeps it in sync. True once its storage has been read. */
export const useRunningDevice = () => {
  const device = useDevice();
  const loaded = useDeviceState((state) => state.loaded);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    startDevice(device).catch(setFailure);
  }, [device]);

  useEffect(() => {
    if (!loaded) return undefined;
    const stops = [keepInSync(device), device.adapters.lifecycle.onInput(device.session.touch)];
    return () => stops.forEach((stop) => stop());
  }, [device, loaded]);

  // Starting empty over a queue that could not be read would lose it, so the app does not start.
  if (failure) throw failure;
  return loaded;
};
