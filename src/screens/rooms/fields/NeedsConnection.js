import { useTranslation } from 'react-i18next';
import Notice from '../../../components/basics/Notice.js';
import { useDeviceState } from '../../../hooks/useDevice.js';

/** Says so before a form that cannot wait in the queue is filled in offline. */
const NeedsConnection = () => {
  const { t } = useTranslation();
  const online = useDeviceState((state) => state.online);
  if (online) return null;
  return <Notice tone="warning" icon="cloud-off-outline" message={t('rooms.needsConnection')} />;
};

export default NeedsConnection;
