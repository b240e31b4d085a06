import { use } from 'react';
import { useStore } from 'zustand';
import DeviceContext from '../contexts/DeviceContext.js';
import { selectUser } from '../store/createStore.js';

export const useDevice = () => use(DeviceContext);

export const useDeviceState = (selector) => useStore(useDevice().store, selector);

export const useUser = () => useDeviceState(selectUser);
