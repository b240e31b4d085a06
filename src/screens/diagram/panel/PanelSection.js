import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/basics/Badge.js';
import Text from '../../../components/basics/Text.js';
import CardRow from '../../../components/layout/CardRow.js';
import GrowingRows from '../../../components/layout/GrowingRows.js';
import common from '../../../styles/common.js';
import { space } from '../../../styles/theme.js';

const renderRow = ({ title, detail, remark, figure, badge }, index) => (
  <CardRow key={index} role="listitem" style={styles.row}>
    <View style={[common.fill, styles.words]}>
      <Text>{title}</Text>
      {Boolean(detail) && (
        <Text variant="caption" secondary>
          {detail}
        </Text>
      )}
      {Boolean(remark) && <Text variant="captionStrong">{remark}</Text>}
    </View>
    {badge ? (
      <Badge {...badge} />
    ) : (
      <Text variant="label" figures>
        {figure}
      </Text>
    )}
  </CardRow>
);

/** A heading over rows that each end in a `figure` or a `badge`. With no rows, it is hidden. */
const PanelSection = ({ title, rows }) =>
  rows.length > 0 && (
    <View>
      <Text variant="heading" level={3} style={styles.title}>
        {title}
      </Text>
      <GrowingRows
        items={rows}
        renderItem={renderRow}
        wrap={(shown) => (
          <View role="list" aria-label={title}>
            {shown}
          </View>
        )}
      />
    </View>
  );

const styles = StyleSheet.create({
  title: { paddingBottom: space.xs },
  row: { paddingHorizontal: 0 },
  words: { gap: 1 },
});

export default PanelSection;
