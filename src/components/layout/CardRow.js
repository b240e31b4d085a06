import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../styles/theme.js';
import Touchable from '../basics/Touchable.js';

const CardRow = ({ style, ...props }) => {
  const Row = props.onPress ? Touchable : View;
  return <Row {...props} style={[styles.row, style]} />;
};

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.inset,
  },
});

export default CardRow;
