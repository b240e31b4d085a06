import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldLabel, fieldOptions } from '../../locales/fieldText.js';
import { createRecord, updateRecord } from '../../services/records/recordCommands.js';
import { useDevice } from '../useDevice.js';

/**
 * The form of a record: of `record` to edit it, or of a new one in `scope` that starts as `blank`.
 * Spread `modal` on a FormModal, and `field(name, choices?)` on each of its fields.
 */
export const useRecordForm = (collection, blank, { record, scope, onCreated, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({
    defaultValues: Object.fromEntries(
      Object.keys(blank).map((name) => [
        name,
        record && name in record ? record[name] : blank[name],
      ]),
    ),
  });

  const onSubmit = async (values) => {
    if (record) return updateRecord(device, collection, record, values);
    const id = await createRecord(device, collection, { ...scope, ...values });
    return onCreated?.(id);
  };

  const field = (name, choices) => ({
    name,
    label: fieldLabel(collection, name),
    ...(choices && { options: fieldOptions(collection, name, choices) }),
  });

  const title = t(`records.${collection}.${record ? 'edit' : 'new'}`);
  return { form, field, modal: { title, form, onSubmit, onClose } };
};
