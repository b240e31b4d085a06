import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { arrivedLate } from '../../../../domain/rooms/activity.js';
import Badge from '../../../components/basics/Badge.js';
import Icon from '../../../components/basics/Icon.js';
import Text from '../../../components/basics/Text.js';
import CardRow from '../../../components/layout/CardRow.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { formatMoment, formatTime } from '../../../locales/format.js';
import common from '../../../styles/common.js';
import { colors } from '../../../styles/theme.js';
import { numbered } from '../roomText.js';
import Person from './Person.js';

const ICONS = {
  view: 'eye-outline',
  edit: 'file-edit-outline',
  download: 'tray-arrow-down',
  add: 'file-plus-outline',
  remove: 'file-remove-outline',
};

const dayOf = (moment) => new Date(moment).toDateString();

const arrivalText = ({ at, receivedAt }) =>
  dayOf(at) === dayOf(receivedAt) ? formatTime(receivedAt) : formatMoment(receivedAt);

/** The title is as it was at the time, and `index` is the document's number now. */
const EventRow = ({ event, index }) => {
  const { t } = useTranslation();
  const layout = useLayout().isPhone ? twoLines : oneLine;
  const title = numbered(index, event.title);

  return (
    <CardRow
      role="row"
      style={[layout.row, !event.intact && { backgroundColor: colors.dangerWash }]}
    >
      <View role="cell" style={[common.row, layout.who]}>
        <Icon name={ICONS[event.action]} />
        <Person person={event} />
      </View>
      <View role="cell" style={[common.wrappingRow, layout.action]}>
        <Text style={common.shrink}>{t(`rooms.activity.action.${event.action}`)}</Text>
        {arrivedLate(event) && (
          <Badge label={t('rooms.activity.late', { when: arrivalText(event) })} />
        )}
        {!event.intact && <Badge tone="danger" label={t('rooms.activity.altered')} />}
      </View>
      <View role="cell" style={layout.document}>
        <Text>{t('rooms.activity.version', { title, number: event.fileVersion })}</Text>
      </View>
      <View role="cell" style={layout.time}>
        <Text variant="caption" secondary figures>
          {formatMoment(event.at)}
        </Text>
      </View>
    </CardRow>
  );
};

const oneLine = StyleSheet.create({
  who: { flex: 9 },
  action: { flex: 7, rowGap: 2 },
  document: { flex: 11 },
  time: { width: 140 },
});

const twoLines = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: 0, rowGap: 2 },
  who: { width: '60%' },
  action: { width: '40%', justifyContent: 'flex-end', rowGap: 2 },
  document: { width: '56%' },
  time: { width: '44%' },
});

export default EventRow;
