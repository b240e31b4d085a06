import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readDate } from '../../../domain/typed.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDate } from '../../locales/format.js';
import Button from '../basics/Button.js';
import Field from '../forms/Field.js';
import Input from '../forms/Input.js';
import MonthCalendar from '../forms/MonthCalendar.js';
import Dialog from './Dialog.js';

/** A date, typed or picked from a calendar that follows the typing. */
const DateModal = ({ title, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const [text, setText] = useState(value ? formatDate(value) : '');
  const [wasTried, setTried] = useState(false);
  const typed = readDate(text);

  const choose = (date) => {
    onClose();
    onChange(date);
  };
  const apply = () => (typed.value ? choose(typed.value) : setTried(true));

  const buttons = (
    <>
      <Button label={t('common.today')} onPress={() => choose(today)} />
      <Button label={t('common.apply')} variant="primary" onPress={apply} />
    </>
  );
  return (
    <Dialog title={title} buttons={buttons} onClose={onClose}>
      <Field label={t('common.date')} problem={wasTried && typed.problem}>
        <Input
          label={t('common.date')}
          placeholder={t('common.dateExample')}
          selectTextOnFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={apply}
        />
      </Field>
      <MonthCalendar value={typed.value ?? value} onChange={choose} />
    </Dialog>
  );
};

export default DateModal;
