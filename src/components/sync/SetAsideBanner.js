import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceState } from '../../hooks/useDevice.js';
import { selectSetAside } from '../../store/queueSelectors.js';
import common from '../../styles/common.js';
import { size, space, tones } from '../../styles/theme.js';
import Icon from '../basics/Icon.js';
import Text from '../basics/Text.js';
import Touchable from '../basics/Touchable.js';

const SetAsideBanner = ({ onReview }) => {
  const { t } = useTranslation();
  const count = useDeviceState((state) => selectSetAside(state).length);
  if (count === 0) return null;

  return (
    <Touchable style={[common.row, styles.banner]} onPress={onReview}>
      <Icon name="sync-alert" color={tones.danger.text} />
      <Text variant="label" color={tones.danger.text} style={common.shrink}>
        {t('sync.setAside', { count })}
      </Text>
      <Icon name="chevron-right" color={tones.danger.text} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: tones.danger.background,
  },
});

export default SetAsideBanner;
