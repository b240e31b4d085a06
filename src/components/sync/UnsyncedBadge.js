import { useTranslation } from 'react-i18next';
import { useDeviceState } from '../../hooks/useDevice.js';
import { selectPending } from '../../store/queueSelectors.js';
import Badge from '../basics/Badge.js';

const TONES = { waiting: 'warning', setAside: 'danger' };

const percentUploaded = (state, id) => {
  const { sending } = state;
  const change = sending && selectPending(state).find((pending) => pending.id === sending.id);
  return change?.file && change.recordId === id ? Math.floor(sending.progress * 100) : null;
};

const UnsyncedBadge = ({ record: { id, unsynced } }) => {
  const { t } = useTranslation();
  const percent = useDeviceState((state) => (unsynced ? percentUploaded(state, id) : null));
  if (percent !== null) return <Badge tone="info" label={t('sync.uploading', { percent })} />;
  return unsynced ? <Badge tone={TONES[unsynced]} label={t(`sync.unsynced.${unsynced}`)} /> : null;
};

export default UnsyncedBadge;
