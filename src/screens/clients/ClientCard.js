import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/basics/Badge.js';
import ListCard from '../../components/layout/ListCard.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useCachedSnapshot } from '../../hooks/useSnapshot.js';
import { formatRecent } from '../../locales/format.js';

const ClientCard = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useDeviceState((state) => state.online);
  const structure = useCachedSnapshot('structure', client.id);

  return (
    <ListCard
      icon="briefcase-outline"
      title={client.name}
      detail={t('records.entities.count', {
        count: structure?.entities.length ?? client.entityCount,
      })}
      aside={t('records.clients.updated', { when: formatRecent(client.updatedAt) })}
      badges={
        <>
          {client.level === 'read' && <Badge icon="eye-outline" label={t('common.readOnly')} />}
          {!online && !structure && <Badge icon="cloud-off-outline" label={t('sync.notCached')} />}
        </>
      }
      onPress={() => navigation.navigate('Entities', { clientId: client.id })}
    />
  );
};

export default ClientCard;
