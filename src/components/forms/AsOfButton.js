import { useTranslation } from 'react-i18next';
import { useModal } from '../../hooks/useModal.js';
import { useToday } from '../../hooks/useToday.js';
import { formatShortDate } from '../../locales/format.js';
import Button from '../basics/Button.js';
import DateModal from '../modals/DateModal.js';

/** Chooses the day that a screen shows. `value` is undefined for today. */
const AsOfButton = ({ value, onChange }) => {
  const { t } = useTranslation();
  const today = useToday();
  const [modal, open] = useModal();

  const choose = () =>
    open(DateModal, {
      title: t('common.asOf.title'),
      value: value ?? today,
      onChange: (date) => onChange(date === today ? undefined : date),
    });

  return (
    <>
      <Button
        icon={value ? 'history' : 'calendar-outline'}
        variant={value ? 'marked' : 'secondary'}
        label={
          value ? t('common.asOf.date', { date: formatShortDate(value) }) : t('common.asOf.today')
        }
        onPress={choose}
      />
      {modal}
    </>
  );
};

export default AsOfButton;
