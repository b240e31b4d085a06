import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceState } from '../../hooks/useDevice.js';
import { formatRecent } from '../../locales/format.js';
import { space } from '../../styles/theme.js';
import Badge from '../basics/Badge.js';

const ConnectionBadge = ({ copyFrom, isOwnLine }) => {
  const { t } = useTranslation();
  const online = useDeviceState((state) => state.online);
  if (online) return null;

  const label = copyFrom
    ? t('sync.offlineCopy', { when: formatRecent(copyFrom) })
    : t('sync.offline');
  return (
    <View role="status" style={isOwnLine && styles.ownLine}>
      <Badge tone="warning" icon="cloud-off-outline" label={label} />
    </View>
  );
};

const styles = StyleSheet.create({
  ownLine: { alignItems: 'center', paddingBottom: space.sm },
});

export default ConnectionBadge;
