import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { uploadProblem } from '../../../domain/uploads.js';
import { useAction } from '../../hooks/useAction.js';
import { useDevice } from '../../hooks/useDevice.js';
import { formatBytes, joinFacts } from '../../locales/format.js';
import Button from '../basics/Button.js';
import Field from './Field.js';

/** Picks a file, and says at once if it cannot be uploaded. */
const FileField = ({ name, label, onPick }) => {
  const { t } = useTranslation();
  const { picker } = useDevice().adapters;
  const { setError, clearErrors } = useFormContext();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });

  const [pick] = useAction(async () => {
    const [file] = await picker.pick();
    if (!file) return;
    const problem = uploadProblem(file);
    if (problem) {
      setError(name, { message: problem.message });
      return;
    }
    onChange(file);
    clearErrors(name);
    onPick?.(file);
  });

  return (
    <Field label={label} hint={t('documents.formats')} problem={error?.message}>
      <Button
        ref={ref}
        icon={value ? 'file-check-outline' : 'paperclip'}
        label={
          value ? joinFacts(value.name, formatBytes(value.sizeBytes)) : t('documents.chooseFile')
        }
        onPress={pick}
      />
    </Field>
  );
};

export default FileField;
