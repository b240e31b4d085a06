import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import Card from '../../components/layout/Card.js';
import Fact from '../../components/layout/Fact.js';
import Page from '../../components/layout/Page.js';
import Screen from '../../components/layout/Screen.js';
import { useDevice, useUser } from '../../hooks/useDevice.js';
import { useModal } from '../../hooks/useModal.js';
import CacheCard from './CacheCard.js';
import PortalCard from './PortalCard.js';
import SignOutModal from './SignOutModal.js';
import SyncCard from './SyncCard.js';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const { serverUrl } = useDevice();
  const user = useUser();
  const [modal, open] = useModal();

  const signOut = (
    <Button
      label={t('sync.signOut.title')}
      icon="logout"
      variant="header"
      onPress={() => open(SignOutModal)}
    />
  );
  return (
    <Screen title={t('sync.settings.title')} subtitle={user.firmName} actions={signOut}>
      <Page readable>
        {user.role === 'admin' && <PortalCard />}
        <SyncCard />
        <CacheCard />
        <Card title={t('sync.settings.profile')}>
          <Fact label={t('sync.settings.name')} value={user.displayName} />
          <Fact label={t('account.email')} value={user.email} />
          <Fact label={t('sync.settings.role')} value={t(`account.role.${user.role}`)} />
          <Fact label={t('sync.settings.server')} value={serverUrl} />
        </Card>
      </Page>
      {modal}
    </Screen>
  );
};

export default SettingsScreen;
