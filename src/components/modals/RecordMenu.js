import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice.js';
import { useScreenModal } from '../../hooks/useModal.js';
import { useToast } from '../../hooks/useToast.js';
import { deleteRecord, nameOf } from '../../services/records/recordCommands.js';
import ConfirmModal from './ConfirmModal.js';
import MenuButton from './MenuButton.js';

/** A record's "…" menu: Edit with `editor`, any other `items`, and Delete. Readers get only `items`. */
const RecordMenu = ({ collection, record, editor, canEdit, items = [], variant, onDeleted }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const open = useScreenModal();
  const name = nameOf(record);
  const deleteLabel = t('records.delete.title', { noun: t(`records.${collection}.noun`) });

  const askToDelete = () =>
    open(ConfirmModal, {
      title: deleteLabel,
      message: t('records.delete.message', { name }),
      confirmLabel: t('common.delete'),
      onConfirm: async () => {
        await deleteRecord(device, collection, record);
        toast(t('records.delete.done', { name }));
        onDeleted?.();
      },
    });

  const edit = {
    label: t(`records.${collection}.edit`),
    icon: 'pencil-outline',
    onPress: () => open(editor, { record }),
  };
  const remove = {
    label: deleteLabel,
    icon: 'trash-can-outline',
    danger: true,
    onPress: askToDelete,
  };

  return (
    <MenuButton
      title={name}
      label={t('common.actionsFor', { name })}
      variant={variant}
      items={canEdit ? [edit, ...items, remove] : items}
    />
  );
};

export default RecordMenu;
