import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../useDevice.js';

/** While `isGuarded`, going back calls `ask(proceed)` instead, and a browser asks before a reload. */
export const useLeaveGuard = (isGuarded, ask) => {
  const navigation = useNavigation();
  const { askBeforeUnload } = useDevice().adapters.lifecycle;

  usePreventRemove(isGuarded, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useEffect(() => (isGuarded ? askBeforeUnload?.() : undefined), [isGuarded, askBeforeUnload]);
};
