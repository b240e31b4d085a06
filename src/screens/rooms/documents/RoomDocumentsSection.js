import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matcherFor } from '../../../../domain/text.js';
import SearchField from '../../../components/forms/SearchField.js';
import EmptyState from '../../../components/layout/EmptyState.js';
import GroupedList from '../GroupedList.js';
import { numbered } from '../roomText.js';
import { useRoomActions } from '../useRoomActions.js';
import RoomDocumentCard from './RoomDocumentCard.js';

const RoomDocumentsSection = ({ contents }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { add } = useRoomActions(contents);
  const [query, setQuery] = useState('');
  const { room, documents } = contents;

  if (documents.length === 0) {
    return (
      <EmptyState icon="file-document-outline" message={t('rooms.documents.empty')} action={add} />
    );
  }

  // The address names the version, so that one which arrives meanwhile is not opened unasked.
  const open = ({ id, fileVersion, page }) =>
    navigation.navigate('RoomDocument', {
      roomId: room.id,
      documentId: id,
      version: fileVersion,
      page,
    });
  const matches = matcherFor(query);

  return (
    <GroupedList
      items={documents.filter(({ index, title }) => matches(numbered(index, title)))}
      groupOf={({ folder }) => folder}
      headingOf={({ folderNumber, folder }) => numbered(folderNumber, folder)}
      renderItem={(document) => (
        <RoomDocumentCard contents={contents} document={document} onOpen={open} />
      )}
      header={<SearchField label={t('rooms.documents.search')} value={query} onChange={setQuery} />}
      empty={<EmptyState icon="magnify" message={t('common.noMatches')} />}
    />
  );
};

export default RoomDocumentsSection;
