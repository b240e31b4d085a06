import { useTranslation } from 'react-i18next';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useRetryWhile } from '../../hooks/useRetryWhile.js';
import { failureText } from '../../locales/errorText.js';
import EmptyState from '../layout/EmptyState.js';

/** Stands in for something that is not on the device: loading, or the `failure` that stopped it. */
const Unavailable = ({ failure, retry }) => {
  const { t } = useTranslation();
  const isOffline = ['offline', 'timeout'].includes(failure);
  useRetryWhile(
    useDeviceState((state) => isOffline && state.online),
    retry,
  );

  if (!failure) return <EmptyState message={t('common.loading')} />;
  if (failure === 'not_found') {
    return <EmptyState icon="lock-outline" message={t('sync.gone')} hint={t('sync.goneHint')} />;
  }

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={t(isOffline ? 'sync.notCached' : 'sync.notLoaded')}
      hint={isOffline ? t('sync.notCachedHint') : failureText(failure)}
      action={{ label: t('common.tryAgain'), variant: 'secondary', onPress: retry }}
    />
  );
};

export default Unavailable;
