import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readDate } from '../../../domain/typed.js';
import { useModal } from '../../hooks/useModal.js';
import { formatDate } from '../../locales/format.js';
import Button from '../basics/Button.js';
import DateModal from '../modals/DateModal.js';
import TypedField from './TypedField.js';

const DateField = (props) => {
  const { t } = useTranslation();
  const [modal, open] = useModal();

  const renderCalendarButton = (value, onChange) => (
    <Button
      label={t('common.openCalendar')}
      icon="calendar-outline"
      iconOnly
      variant="plain"
      style={styles.calendar}
      onPress={() => open(DateModal, { title: props.label, value, onChange })}
    />
  );

  return (
    <>
      <TypedField
        read={readDate}
        format={formatDate}
        placeholder={t('common.dateExample')}
        renderAfter={renderCalendarButton}
        {...props}
      />
      {modal}
    </>
  );
};

const styles = StyleSheet.create({
  calendar: { margin: -1 },
});

export default DateField;
