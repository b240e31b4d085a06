import { useTranslation } from 'react-i18next';
import Badge from '../basics/Badge.js';

const TONES = { waiting: 'warning', setAside: 'danger' };

const UnsyncedBadge = ({ record: { unsynced } }) => {
  const { t } = useTranslation();
  return unsynced ? <Badge tone={TONES[unsynced]} label={t(`sync.unsynced.${unsynced}`)} /> : null;
};

export default UnsyncedBadge;
