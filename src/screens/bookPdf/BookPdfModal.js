import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/basics/Button.js';
import Notice from '../../components/basics/Notice.js';
import ProgressBar from '../../components/basics/ProgressBar.js';
import Text from '../../components/basics/Text.js';
import DateField from '../../components/forms/DateField.js';
import Form from '../../components/forms/Form.js';
import Dialog from '../../components/modals/Dialog.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useSubmit } from '../../hooks/forms/useSubmit.js';
import { useToday } from '../../hooks/useToday.js';
import { changeText } from '../../locales/fieldText.js';
import { formatBytes } from '../../locales/format.js';
import common from '../../styles/common.js';
import { useBookPdf } from './useBookPdf.js';

const SHARE_OF_MAKING = 0.8;

const Caveat = ({ textKey, lines }) => {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  const message = [t(textKey, { count: lines.length }), ...lines].join('\n• ');
  return <Notice tone="warning" message={message} />;
};

const Progress = ({ status, documentsDone = 0, documentCount = 0, downloaded = 0 }) => {
  const { t } = useTranslation();
  const label = t(`bookPdf.stage.${status}`, { done: documentsDone, count: documentCount });
  // The registers are the last step of the making.
  const made = status === 'downloading' ? 1 : documentsDone / (documentCount + 1);
  return (
    <View style={common.stack}>
      <Text role="status">{label}</Text>
      <ProgressBar
        label={label}
        fraction={made * SHARE_OF_MAKING + downloaded * (1 - SHARE_OF_MAKING)}
      />
    </View>
  );
};

const Outcome = ({ pageCount, sizeBytes, missed, leftOut, unprintable }) => {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="success"
        message={t('bookPdf.ready', { count: pageCount, size: formatBytes(sizeBytes) })}
      />
      <Caveat textKey="bookPdf.missed" lines={missed.map(changeText)} />
      <Caveat textKey="bookPdf.leftOut" lines={leftOut.map(({ title }) => title)} />
      <Caveat textKey="bookPdf.unprintable" lines={unprintable} />
    </>
  );
};

const BookPdfModal = ({ entity, asOf, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const online = useDeviceState((state) => state.online);
  const form = useForm({ defaultValues: { asOf: asOf ?? today } });
  const { unsynced, progress, made, make, share } = useBookPdf(entity);
  const [submit, busy] = useSubmit(form, make);

  const action = made
    ? { label: t('bookPdf.share'), icon: 'export-variant', onPress: share }
    : {
        label: t('bookPdf.make', { count: unsynced.length }),
        disabled: !online && !busy,
        busy,
        onPress: submit,
      };
  const buttons = (
    <>
      <Button label={t(made ? 'bookPdf.done' : 'common.cancel')} onPress={onClose} />
      <Button variant="primary" {...action} />
    </>
  );

  return (
    <Dialog title={t('bookPdf.title')} buttons={buttons} onClose={onClose}>
      {made ? (
        <Outcome {...made} />
      ) : (
        <Form form={form} onSubmit={submit}>
          <Text secondary>{t('bookPdf.contents', { name: entity.legalName })}</Text>
          {progress ? (
            <Progress {...progress} />
          ) : (
            <DateField name="asOf" label={t('bookPdf.asOf')} />
          )}
          {!online && <Notice icon="cloud-off-outline" message={t('bookPdf.offline')} />}
          <Caveat textKey="bookPdf.unsynced" lines={unsynced.map(changeText)} />
        </Form>
      )}
    </Dialog>
  );
};

export default BookPdfModal;
