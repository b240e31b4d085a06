import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { legendOf } from '../../../../domain/diagram/drawing/frame.js';
import Text from '../../../components/basics/Text.js';
import Marks from '../../../components/drawing/Marks.js';
import common from '../../../styles/common.js';
import { diagramPalette } from '../../../styles/diagramPalette.js';
import { space } from '../../../styles/theme.js';

const Legend = ({ diagram }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <Text variant="heading" level={3}>
        {t('diagram.legend.title')}
      </Text>
      {legendOf(diagram, diagramPalette).map(({ key, sampleAt }) => (
        <View key={key} style={common.row}>
          <Svg aria-hidden width={39} height={21} viewBox="0 0 26 14">
            <Marks marks={[sampleAt(1, 1)]} />
          </Svg>
          <Text style={common.fill}>{t(`diagram.legend.${key}`)}</Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { gap: space.sm },
});

export default Legend;
