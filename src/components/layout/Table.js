import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, space } from '../../styles/theme.js';
import Text from '../basics/Text.js';
import CardRow from './CardRow.js';
import GrowingRows from './GrowingRows.js';

/**
 * A column is `{title, cell(row), flex?, figures?, strong?}`. On a phone the first column takes a
 * line of its own, so that names and figures both stay whole.
 */
const Table = ({ label, columns, rows }) => {
  const { isPhone } = useLayout();
  const widthOf = ({ flex = 1 }, index) => (isPhone && index === 0 ? styles.ownLine : { flex });
  const rowStyle = isPhone && styles.wrapped;

  const contentOf = ({ cell, figures, strong }, row) => {
    const content = cell(row);
    if (isValidElement(content)) return content;
    return (
      <Text variant={strong ? 'label' : 'body'} figures={figures}>
        {content}
      </Text>
    );
  };

  const renderRow = (row) => (
    <CardRow key={row.id} role="row" style={rowStyle}>
      {columns.map((column, index) => (
        <View key={column.title} role="cell" style={widthOf(column, index)}>
          {contentOf(column, row)}
        </View>
      ))}
    </CardRow>
  );

  const withHead = (body) => (
    <View role="table" aria-label={label}>
      <CardRow role="row" style={[styles.head, rowStyle]}>
        {columns.map((column, index) => (
          <View key={column.title} role="columnheader" style={widthOf(column, index)}>
            <Text variant="captionStrong" secondary figures={column.figures}>
              {column.title}
            </Text>
          </View>
        ))}
      </CardRow>
      {body}
    </View>
  );

  return <GrowingRows items={rows} renderItem={renderRow} wrap={withHead} />;
};

const styles = StyleSheet.create({
  head: { minHeight: 32, paddingVertical: space.xs, backgroundColor: colors.page },
  wrapped: { flexWrap: 'wrap', alignContent: 'center', rowGap: 2 },
  ownLine: { width: '100%' },
});

export default Table;
