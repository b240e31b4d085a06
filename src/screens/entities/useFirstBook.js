import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../../hooks/useDevice.js';
import { recentlyOpened } from '../../store/copies.js';

/** Given `entities`, opens the minute book of the one last opened, or else of the first. */
export const useFirstBook = (entities) => {
  const navigation = useNavigation();
  const { store } = useDevice();

  useEffect(() => {
    if (!entities?.length) return;
    const ids = new Set(entities.map(({ id }) => id));
    const last = recentlyOpened(store.getState(), 'minuteBook').find((id) => ids.has(id));
    navigation.setParams({ entityId: last ?? entities[0].id });
  }, [entities, navigation, store]);
};
