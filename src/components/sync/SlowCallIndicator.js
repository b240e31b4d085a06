import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDeviceState } from '../../hooks/useDevice.js';
import { colors } from '../../styles/theme.js';

const SlowCallIndicator = () => {
  const { t } = useTranslation();
  const isWaiting = useDeviceState((state) => state.slowCalls > 0);
  return (
    isWaiting && <ActivityIndicator aria-label={t('sync.waitingForServer')} color={colors.silver} />
  );
};

export default SlowCallIndicator;
