import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEPTHS, DIRECTIONS } from '../../../domain/diagram/diagram.js';
import Segmented from '../../components/basics/Segmented.js';
import Text from '../../components/basics/Text.js';
import AsOfButton from '../../components/forms/AsOfButton.js';
import { useLayout } from '../../hooks/useLayout.js';
import common from '../../styles/common.js';
import { space } from '../../styles/theme.js';

const DiagramToolbar = ({ direction, depth, asOf, onChange }) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();

  const depthChoice = (
    <View style={[common.row, !isPhone && styles.afterDirection]}>
      <Text secondary aria-hidden>
        {t('diagram.depth')}
      </Text>
      <Segmented
        label={t('diagram.depth')}
        options={DEPTHS.map((value) => ({ value, label: String(value) }))}
        value={depth}
        onChange={(next) => onChange({ depth: next })}
      />
    </View>
  );

  return (
    <View style={common.wrappingRow}>
      <Segmented
        label={t('diagram.direction.label')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`diagram.direction.${value}`) }))}
        value={direction}
        onChange={(next) => onChange({ direction: next })}
      />
      {!isPhone && depthChoice}
      <View style={styles.date}>
        <AsOfButton value={asOf} onChange={(next) => onChange({ asOf: next })} />
      </View>
      {isPhone && depthChoice}
    </View>
  );
};

const styles = StyleSheet.create({
  afterDirection: { marginLeft: space.md },
  date: { marginLeft: 'auto' },
});

export default DiagramToolbar;
