import { StyleSheet, View } from 'react-native';
import Text from '../../components/basics/Text.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { formatMoment } from '../../locales/format.js';
import common from '../../styles/common.js';
import { colors, radius, space } from '../../styles/theme.js';

const Comment = ({ comment }) => (
  <View style={styles.comment}>
    <View style={[common.wrappingRow, styles.byline]}>
      <Text variant="label" style={common.shrink}>
        {comment.authorName}
      </Text>
      <UnsyncedBadge record={comment} />
      {comment.at && !comment.unsynced && (
        <Text variant="caption" secondary>
          {formatMoment(comment.at)}
        </Text>
      )}
    </View>
    <Text selectable>{comment.text}</Text>
  </View>
);

const styles = StyleSheet.create({
  comment: {
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.listCard,
    backgroundColor: colors.page,
  },
  byline: { justifyContent: 'space-between', rowGap: 0 },
});

export default Comment;
