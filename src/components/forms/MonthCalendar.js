import { DateTime, Info } from 'luxon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useToday } from '../../hooks/useToday.js';
import { formatDate } from '../../locales/format.js';
import common from '../../styles/common.js';
import { colors, radius, size, space } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Text from '../basics/Text.js';
import Touchable from '../basics/Touchable.js';

const THEME = { weekVerticalMargin: 0 };
const LARGEST_TEXT_SCALE = 1.5;

const Header = ({ month, addMonth }) => {
  const { t, i18n } = useTranslation();
  const locale = { locale: i18n.language };
  const first = DateTime.utc(month.getFullYear(), month.getMonth() + 1, locale);
  const fromMonday = Info.weekdays('short', locale);
  const turn = (label, icon, months) => (
    <Button label={label} icon={icon} iconOnly variant="plain" onPress={() => addMonth(months)} />
  );

  return (
    <>
      <View style={styles.line}>
        {turn(t('common.calendar.previousYear'), 'chevron-double-left', -12)}
        {turn(t('common.calendar.previousMonth'), 'chevron-left', -1)}
        <Text role="status" variant="heading" style={[common.fill, styles.centred]}>
          {first.toFormat(t('common.format.month'))}
        </Text>
        {turn(t('common.calendar.nextMonth'), 'chevron-right', 1)}
        {turn(t('common.calendar.nextYear'), 'chevron-double-right', 12)}
      </View>
      <View aria-hidden style={styles.line}>
        {[fromMonday.at(-1), ...fromMonday.slice(0, -1)].map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            secondary
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            style={[common.fill, styles.centred]}
          >
            {weekday}
          </Text>
        ))}
      </View>
    </>
  );
};

const Day = ({ date, state, marking: { selected, today } = {}, onPress }) => {
  const isOtherMonth = state === 'disabled';
  return (
    <Touchable
      aria-label={formatDate(date.dateString)}
      aria-current={selected}
      style={[styles.day, today && styles.today, selected && styles.selected]}
      onPress={() => onPress(date)}
    >
      <Text
        variant={selected || today ? 'heading' : 'input'}
        color={(selected && colors.onNavy) || (isOtherMonth ? colors.placeholder : colors.text)}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      >
        {date.day}
      </Text>
    </Touchable>
  );
};

/** The library's own header and days are too small to tap, and are not named for screen readers. */
const MonthCalendar = ({ value, onChange }) => {
  const today = useToday();
  return (
    <Calendar
      showSixWeeks
      initialDate={value ?? today}
      markedDates={{ [today]: { today: true }, ...(value && { [value]: { selected: true } }) }}
      theme={THEME}
      customHeader={Header}
      dayComponent={Day}
      onDayPress={({ dateString }) => onChange(dateString)}
    />
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  centred: { textAlign: 'center' },
  day: {
    width: size.target,
    maxWidth: '100%',
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1, borderColor: colors.navy },
  selected: { backgroundColor: colors.navy },
});

export default MonthCalendar;
