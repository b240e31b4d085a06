import { use, useMemo } from 'react';
import { useStore } from 'zustand';
import DeviceContext from '../contexts/DeviceContext.js';
import { selectUser } from '../store/createStore.js';
import { subscribeScreen } from '../store/pacing.js';

export const useDevice = () => use(DeviceContext);

export const useDeviceState = (selector) => {
  const { store } = useDevice();
  const paced = useMemo(
    () => ({ ...store, subscribe: (listener) => subscribeScreen(store, listener) }),
    [store],
  );
  return useStore(paced, selector);
};

export const useUser = () => useDeviceState(selectUser);
