import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import Card from '../../components/layout/Card.js';
import Fact from '../../components/layout/Fact.js';
import ConfirmModal from '../../components/modals/ConfirmModal.js';
import { useDevice, useDeviceState, useUser } from '../../hooks/useDevice.js';
import { useModal } from '../../hooks/useModal.js';
import { failureText } from '../../locales/errorText.js';
import { formatBytes } from '../../locales/format.js';
import { recentlyOpened } from '../../store/copies.js';
import { CACHED_ENTITIES } from '../../store/records/recordSnapshots.js';

const CacheCard = () => {
  const { t } = useTranslation();
  const { fileCache, session } = useDevice();
  const [modal, open] = useModal();
  const isAttorney = useUser().role === 'attorney';
  const isFocused = useIsFocused();
  const snapshots = useDeviceState((state) => state.snapshots);
  const filesToFetch = useDeviceState((state) => state.filesToFetch);
  const diskFull = useDeviceState((state) => state.diskFull);
  const books = useDeviceState((state) => recentlyOpened(state, 'minuteBook').length);
  const [bytes, setBytes] = useState(null);

  useEffect(() => {
    if (isFocused) fileCache.sizeInBytes().then(setBytes);
  }, [fileCache, isFocused, snapshots, filesToFetch]);

  const askToClear = () =>
    open(ConfirmModal, {
      title: t('sync.cache.clear'),
      message: t('sync.cache.clearMessage'),
      confirmLabel: t('sync.cache.clear'),
      onConfirm: session.clearCache,
    });

  return (
    <Card
      title={t('sync.cache.title')}
      actions={
        <Button label={t('sync.cache.clear')} icon="broom" variant="plain" onPress={askToClear} />
      }
    >
      <Fact
        label={t('sync.cache.size')}
        value={bytes === null ? t('common.loading') : formatBytes(bytes)}
      />
      {isAttorney && (
        <Fact
          label={t('sync.cache.books')}
          value={t('sync.cache.bookCount', { count: books, limit: CACHED_ENTITIES })}
        />
      )}
      {isAttorney && (
        <Fact
          label={t('sync.cache.documents')}
          value={
            diskFull ? failureText('disk_full') : t('sync.cache.toFetch', { count: filesToFetch })
          }
        />
      )}
      {modal}
    </Card>
  );
};

export default CacheCard;
