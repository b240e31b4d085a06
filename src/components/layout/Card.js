import { StyleSheet, View } from 'react-native';
import common from '../../styles/common.js';
import { colors, radius, shadow, size, space } from '../../styles/theme.js';
import Text from '../basics/Text.js';

/** A white panel under a title. Rows and tables run edge to edge; anything else is `padded`. */
const Card = ({ title, badges, actions, padded, children }) => (
  <View role="group" aria-label={title} style={styles.card}>
    {Boolean(title) && (
      <View style={[common.row, styles.heading]}>
        <View style={[common.wrappingRow, common.fill]}>
          <Text variant="heading" level={2} style={common.shrink}>
            {title}
          </Text>
          {badges}
        </View>
        {actions}
      </View>
    )}
    <View style={padded && [styles.padded, title && styles.underTitle]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  card: {
    ...shadow.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  heading: {
    minHeight: size.target + space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 6,
  },
  padded: { gap: space.md, padding: space.lg },
  underTitle: { paddingTop: 0 },
});

export default Card;
