import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '../../../../domain/lists.js';
import { haystackOf, holdsTerms, MAX_QUERY_LENGTH } from '../../../../domain/search/terms.js';
import Button from '../../../components/basics/Button.js';
import SearchField from '../../../components/forms/SearchField.js';
import EmptyState from '../../../components/layout/EmptyState.js';
import GroupedList from '../../../components/layout/GroupedList.js';
import DocumentHit from '../../../components/search/DocumentHit.js';
import SearchResults from '../../../components/search/SearchResults.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useScreenModal } from '../../../hooks/useModal.js';
import { useSearch } from '../../../hooks/documents/useSearch.js';
import { space } from '../../../styles/theme.js';
import { numbered } from '../roomText.js';
import { useRoomActions } from '../useRoomActions.js';
import FolderModal from './FolderModal.js';
import RoomDocumentCard from './RoomDocumentCard.js';

const RenameButton = ({ room, folder }) => {
  const { t } = useTranslation();
  const open = useScreenModal();
  return (
    <Button
      label={t('rooms.documents.renameFolder', { folder })}
      icon="pencil-outline"
      iconOnly
      variant="plain"
      onPress={() => open(FolderModal, { room, folder })}
    />
  );
};

const Folders = ({ contents, onOpen }) => (
  <GroupedList
    groups={[...groupBy(contents.documents, ({ folder }) => folder)].map(([name, items]) => ({
      name: items[0].id,
      title: numbered(items[0].folderNumber, name),
      action: contents.room.isOwner && items[0].version > 0 && (
        <RenameButton room={contents.room} folder={name} />
      ),
      items,
    }))}
    renderItem={(document) => (
      <RoomDocumentCard key={document.id} contents={contents} document={document} onOpen={onOpen} />
    )}
  />
);

const Hits = ({ contents: { room, documents }, query, onOpen }) => {
  const findCached = useCallback(
    (terms) => {
      const matches = holdsTerms(terms);
      return documents
        .filter(({ title, version }) => version > 0 && matches(haystackOf(title)))
        .map(({ id }) => ({ kind: 'document', id }));
    },
    [documents],
  );
  const search = useSearch(`/rooms/${room.id}/search`, query, findCached);

  const renderHit = (hit) => {
    // The server can find a document that this copy of the room does not have yet.
    const document = documents.find(({ id }) => id === hit.id) ?? hit;
    return (
      <DocumentHit
        hit={{ ...hit, title: numbered(document.index, document.title) }}
        detail={document.folder}
        onOpen={(page) => onOpen(document, page)}
      />
    );
  };
  return <SearchResults search={search} renderHit={renderHit} />;
};

const RoomDocumentsSection = ({ contents }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gutter } = useLayout();
  const { add } = useRoomActions(contents);
  const [query, setQuery] = useState('');

  if (contents.documents.length === 0) {
    return (
      <EmptyState icon="file-document-outline" message={t('rooms.documents.empty')} action={add} />
    );
  }

  // The address names the version, so that one which arrives meanwhile is not opened unasked.
  const open = ({ id: documentId, fileVersion: version }, page) =>
    navigation.navigate('RoomDocument', { roomId: contents.room.id, documentId, version, page });

  return (
    <>
      <View style={{ paddingHorizontal: gutter, paddingTop: space.lg }}>
        <SearchField
          label={t('rooms.documents.search')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChange={setQuery}
        />
      </View>
      {query.trim() ? (
        <Hits contents={contents} query={query} onOpen={open} />
      ) : (
        <Folders contents={contents} onOpen={open} />
      )}
    </>
  );
};

export default RoomDocumentsSection;
