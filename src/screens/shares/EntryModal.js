import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HOLDER_TYPES } from '../../../domain/records/collections.js';
import { balancesOn } from '../../../domain/shares/ledger.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import CountField from '../../components/forms/CountField.js';
import DateField from '../../components/forms/DateField.js';
import TextField from '../../components/forms/TextField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useToday } from '../../hooks/useToday.js';
import { fieldLabel, fieldOptions } from '../../locales/fieldText.js';
import { recordEntry } from '../../services/records/ledgerCommands.js';
import { NEW_HOLDER, recipientOptions } from './recipients.js';

const BLANK = {
  fromHolderId: null,
  toHolderId: null,
  holderType: 'person',
  holderName: '',
  shares: null,
};

/** An issue, a transfer or a cancellation, against the `book` as it stood when this opened. */
const EntryModal = ({ kind, book, holders, entities, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const today = useToday();
  const form = useForm({
    defaultValues: { ...BLANK, shareClassId: book.shareClasses[0].id, effectiveOn: today },
  });
  const [shareClassId, fromHolderId, toHolderId, effectiveOn] = useWatch({
    control: form.control,
    name: ['shareClassId', 'fromHolderId', 'toHolderId', 'effectiveOn'],
  });
  const date = typeof effectiveOn === 'string' ? effectiveOn : today;

  const balances = useMemo(() => {
    const ledger = book.shareTransactions.filter((entry) => entry.shareClassId === shareClassId);
    return balancesOn(ledger, date);
  }, [book, shareClassId, date]);
  const recipients = useMemo(
    () => recipientOptions(holders, entities, balances),
    [holders, entities, balances],
  );
  const holdingOf = (id) => t('shares.holds', { count: balances.get(id) ?? 0 });
  const sellers = [...new Set([...balances.keys(), fromHolderId])]
    .filter(Boolean)
    .map((id) => ({ value: id, label: holders.get(id).holderName, detail: holdingOf(id) }));

  const submit = ({ holderType, holderName, ...entry }) => {
    const shareClass = book.shareClasses.find(({ id }) => id === shareClassId);
    const newHolder =
      toHolderId === NEW_HOLDER
        ? { holderType, holderName }
        : recipients.find(({ value }) => value === toHolderId)?.newHolder;
    return recordEntry(device, shareClass, { ...entry, kind, newHolder });
  };

  return (
    <FormModal title={t(`shares.title.${kind}`)} form={form} onSubmit={submit} onClose={onClose}>
      <ChoiceField
        name="shareClassId"
        label={t('shares.class')}
        options={book.shareClasses.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField name="effectiveOn" label={t('shares.effectiveOn')} />
      {kind !== 'issue' && (
        <ChoiceField
          name="fromHolderId"
          label={t('shares.from')}
          options={sellers}
          hint={fromHolderId && holdingOf(fromHolderId)}
        />
      )}
      {kind !== 'cancel' && (
        <ChoiceField name="toHolderId" label={t('shares.to')} options={recipients} />
      )}
      {toHolderId === NEW_HOLDER && (
        <>
          <TextField
            name="holderName"
            label={fieldLabel('holders', 'holderName')}
            autoCapitalize="words"
          />
          <ChoiceField
            segmented
            name="holderType"
            label={fieldLabel('holders', 'holderType')}
            options={fieldOptions('holders', 'holderType', HOLDER_TYPES)}
          />
        </>
      )}
      <CountField name="shares" label={t('shares.number')} />
    </FormModal>
  );
};

export default EntryModal;
