import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shadeOf } from '../../../../domain/rooms/activity.js';
import Button from '../../../components/basics/Button.js';
import Text from '../../../components/basics/Text.js';
import Touchable from '../../../components/basics/Touchable.js';
import Card from '../../../components/layout/Card.js';
import CardRow from '../../../components/layout/CardRow.js';
import GrowingRows from '../../../components/layout/GrowingRows.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { formatCount } from '../../../locales/format.js';
import common from '../../../styles/common.js';
import { colors, radius, shades, size, space } from '../../../styles/theme.js';
import { numbered } from '../roomText.js';
import Person from './Person.js';

const Cell = ({ person, document, summary, onPick }) => {
  const { t } = useTranslation();
  const count = summary.viewsOf(person, document);
  const { background, text } = shades[shadeOf(count, summary.highest, shades.length - 1)];
  return (
    <View role="cell" style={common.fill}>
      <Touchable
        aria-label={t('rooms.activity.cell', { name: person.name, title: document.title, count })}
        disabled={count === 0}
        style={styles.target}
        onPress={() => onPick({ userId: person.userId, documentId: document.id })}
      >
        <View style={[styles.shade, { backgroundColor: background }]}>
          <Text variant="label" color={text}>
            {count > 0 ? formatCount(count) : t('rooms.activity.nothing')}
          </Text>
        </View>
      </Touchable>
    </View>
  );
};

const ColumnPager = ({ from, to, count, step, onMove }) => {
  const { t } = useTranslation();
  if (count <= step) {
    return (
      <Text secondary style={styles.unit}>
        {t('rooms.activity.gridUnit')}
      </Text>
    );
  }
  return (
    <View style={styles.pager}>
      <Button
        label={t('rooms.activity.previousColumns')}
        icon="chevron-left"
        iconOnly
        variant="plain"
        disabled={from === 0}
        onPress={() => onMove(from - step)}
      />
      <Text secondary>{t('rooms.activity.columns', { from: from + 1, to, count })}</Text>
      <Button
        label={t('rooms.activity.nextColumns')}
        icon="chevron-right"
        iconOnly
        variant="plain"
        disabled={to === count}
        onPress={() => onMove(to)}
      />
    </View>
  );
};

/** Views by participant and document, as many documents at a time as fit. A cell filters the log. */
const ReadingGrid = ({ people, documents, summary, onPick }) => {
  const { t } = useTranslation();
  const { isPhone, isWide } = useLayout();
  const [wanted, setWanted] = useState(0);
  const step = (isPhone && 3) || (isWide && 8) || 5;
  const from = Math.max(0, Math.min(wanted, documents.length - step));
  const columns = documents.slice(from, from + step);
  const names = {
    width: (isPhone && '36%') || (isWide && '20%') || '28%',
    paddingVertical: space.xs,
  };

  const renderRow = (person) => (
    <CardRow key={person.id} role="row" style={styles.row}>
      <View role="rowheader" style={names}>
        <Person person={person} />
      </View>
      {columns.map((document) => (
        <Cell
          key={document.id}
          person={person}
          document={document}
          summary={summary}
          onPick={onPick}
        />
      ))}
    </CardRow>
  );

  const withHead = (rows) => (
    <View role="table" aria-label={t('rooms.activity.gridUnit')}>
      <CardRow role="row" style={[styles.row, styles.head]}>
        <View role="columnheader" style={names}>
          <Text variant="captionStrong" secondary>
            {t('rooms.activity.participant')}
          </Text>
        </View>
        {columns.map(({ id, index, title }) => (
          <View key={id} role="columnheader" style={common.fill}>
            <Text variant="captionStrong" secondary numberOfLines={2} style={styles.centred}>
              {numbered(index, title)}
            </Text>
          </View>
        ))}
      </CardRow>
      {rows}
    </View>
  );

  const pager = (
    <ColumnPager
      from={from}
      to={from + columns.length}
      count={documents.length}
      step={step}
      onMove={setWanted}
    />
  );
  return (
    <Card title={t('rooms.activity.grid')} actions={pager}>
      <GrowingRows items={people} renderItem={renderRow} wrap={withHead} />
    </Card>
  );
};

const styles = StyleSheet.create({
  unit: { marginRight: space.sm },
  pager: { flexDirection: 'row', alignItems: 'center' },
  row: { gap: space.sm, paddingVertical: 0, paddingRight: space.sm },
  head: { minHeight: 32, paddingVertical: space.xs, backgroundColor: colors.page },
  centred: { textAlign: 'center' },
  target: { minHeight: size.target, paddingVertical: space.xs },
  shade: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});

export default ReadingGrid;
