import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Button from '../../components/basics/Button.js';
import Text from '../../components/basics/Text.js';
import Card from '../../components/layout/Card.js';
import { useAction } from '../../hooks/useAction.js';
import { useDevice } from '../../hooks/useDevice.js';

const PortalCard = () => {
  const { t } = useTranslation();
  const { serverUrl } = useDevice();
  const [openPortal] = useAction(() => Linking.openURL(`${serverUrl}/admin`));

  const link = (
    <Button label={t('sync.portal.open')} icon="open-in-new" variant="plain" onPress={openPortal} />
  );
  return (
    <Card padded title={t('sync.portal.title')} actions={link}>
      <Text secondary>{t('sync.portal.hint')}</Text>
    </Card>
  );
};

export default PortalCard;
