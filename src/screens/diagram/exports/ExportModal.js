import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/basics/Button.js';
import Notice from '../../../components/basics/Notice.js';
import Segmented from '../../../components/basics/Segmented.js';
import Text from '../../../components/basics/Text.js';
import Field from '../../../components/forms/Field.js';
import Dialog from '../../../components/modals/Dialog.js';
import { useErrorText } from '../../../hooks/useAction.js';
import { EXPORT_FORMATS } from '../../../services/diagramExports.js';

const ExportModal = ({ recipient, onSave, onEmail, onClose }) => {
  const { t } = useTranslation();
  const explain = useErrorText();
  const [format, setFormat] = useState('png');
  const [{ running, problem }, setProgress] = useState({});

  const buttonFor = (name, action) => ({
    label: t(`diagram.export.${name}`),
    busy: running === name,
    onPress: async () => {
      if (running) return;
      setProgress({ running: name });
      try {
        await action(format);
        onClose();
      } catch (error) {
        setProgress({ problem: explain(error) });
      }
    },
  });

  return (
    <Dialog
      title={t('diagram.export.title')}
      onClose={onClose}
      buttons={
        <>
          <Button {...buttonFor('save', onSave)} icon="tray-arrow-down" />
          <Button {...buttonFor('email', onEmail)} icon="email-outline" variant="primary" />
        </>
      }
    >
      <Field label={t('diagram.export.format')} hint={t(`diagram.export.hint.${format}`)}>
        <Segmented
          label={t('diagram.export.format')}
          options={EXPORT_FORMATS.map((value) => ({ value, label: t(`diagram.export.${value}`) }))}
          value={format}
          onChange={setFormat}
        />
      </Field>
      <Field label={t('diagram.export.recipient')}>
        <Text selectable secondary={!recipient}>
          {recipient ?? t('diagram.export.noContact')}
        </Text>
      </Field>
      {Boolean(problem) && <Notice tone="danger" message={problem} />}
    </Dialog>
  );
};

export default ExportModal;
