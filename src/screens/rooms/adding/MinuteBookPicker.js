import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/basics/Button.js';
import Field from '../../../components/forms/Field.js';
import Select from '../../../components/forms/Select.js';
import EmptyState from '../../../components/layout/EmptyState.js';
import GrowingRows from '../../../components/layout/GrowingRows.js';
import Dialog from '../../../components/modals/Dialog.js';
import Unavailable from '../../../components/sync/Unavailable.js';
import { useSnapshot } from '../../../hooks/useSnapshot.js';
import { fieldText } from '../../../locales/fieldText.js';
import { formatDate, joinFacts } from '../../../locales/format.js';
import CheckRow from '../fields/CheckRow.js';

const BookDocuments = ({ entityId, inRoom, chosen, onChange }) => {
  const { t } = useTranslation();
  const book = useSnapshot('minuteBook', entityId);
  if (!book.data) return <Unavailable {...book} />;
  const { documents } = book.data;
  if (documents.length === 0) {
    return <EmptyState icon="file-document-outline" message={t('documents.empty')} />;
  }

  const isChosen = ({ id }) => chosen.some((other) => other.id === id);
  const tick = (some) => (isTicked) =>
    onChange([
      ...chosen.filter(({ id }) => !some.some((document) => document.id === id)),
      ...(isTicked ? some : []),
    ]);

  const renderDocument = (document) => (
    <CheckRow
      key={document.id}
      label={document.title}
      detail={joinFacts(
        fieldText('documents', 'category', document.category),
        formatDate(document.docDate),
        inRoom.has(document.id) && t('rooms.add.inRoom'),
      )}
      checked={isChosen(document)}
      onChange={tick([document])}
    />
  );
  return (
    <View>
      {documents.length > 1 && (
        <CheckRow
          label={t('rooms.add.all', { count: documents.length })}
          checked={documents.every(isChosen)}
          onChange={tick(documents)}
        />
      )}
      <GrowingRows items={documents} renderItem={renderDocument} />
    </View>
  );
};

/** Ticks documents in any of the client's minute books. */
const MinuteBookPicker = ({ contents: { room, documents }, initial, onChoose, onClose }) => {
  const { t } = useTranslation();
  const structure = useSnapshot('structure', room.clientId);
  const [pickedEntityId, setEntityId] = useState();
  const [chosen, setChosen] = useState(initial);
  const entities = structure.data?.entities;
  const entityId = entities?.length === 1 ? entities[0].id : pickedEntityId;

  const finish = () => {
    onChoose(chosen);
    onClose();
  };
  const done = (
    <Button
      label={t('rooms.add.chosen', { count: chosen.length })}
      variant="primary"
      onPress={finish}
    />
  );

  return (
    <Dialog title={t('rooms.add.fromBook')} buttons={done} onClose={finish}>
      {entities ? (
        <Field label={t('rooms.add.entity')}>
          <Select
            label={t('rooms.add.entity')}
            options={entities.map(({ id, legalName }) => ({ value: id, label: legalName }))}
            value={entityId}
            onChange={setEntityId}
          />
        </Field>
      ) : (
        <Unavailable {...structure} />
      )}
      {entityId && (
        <BookDocuments
          entityId={entityId}
          inRoom={new Set(documents.map(({ sourceDocumentId }) => sourceDocumentId))}
          chosen={chosen}
          onChange={setChosen}
        />
      )}
    </Dialog>
  );
};

export default MinuteBookPicker;
