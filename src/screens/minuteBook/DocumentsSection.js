import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareDates } from '../../../domain/dates.js';
import { DOCUMENT_CATEGORIES } from '../../../domain/records/collections.js';
import Badge from '../../components/basics/Badge.js';
import Button from '../../components/basics/Button.js';
import Select from '../../components/forms/Select.js';
import EmptyState from '../../components/layout/EmptyState.js';
import List from '../../components/layout/List.js';
import ListCard from '../../components/layout/ListCard.js';
import Toolbar from '../../components/layout/Toolbar.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { fileIcon } from '../../components/viewer/fileIcon.js';
import { useModal } from '../../hooks/useModal.js';
import { fieldOptions, fieldText } from '../../locales/fieldText.js';
import { formatBytes, formatDate, joinFacts } from '../../locales/format.js';
import DocumentMenu from '../documents/DocumentMenu.js';
import DocumentModal from '../documents/DocumentModal.js';

const DocumentsSection = ({ book, scope, canEdit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [modal, open] = useModal();
  const [category, setCategory] = useState('');
  const shown = book.documents
    .filter((document) => !category || document.category === category)
    .reverse()
    .sort((a, b) => compareDates(b.docDate, a.docDate));

  const upload = canEdit && {
    label: t('documents.upload'),
    icon: 'upload',
    onPress: () => open(DocumentModal, { scope, onCreated: () => setCategory('') }),
  };

  const renderDocument = (document) => (
    <ListCard
      icon={fileIcon(document.mimeType)}
      title={document.title}
      detail={joinFacts(
        fieldText('documents', 'category', document.category),
        formatDate(document.docDate),
        document.fileVersion > 1 && t('documents.version', { number: document.fileVersion }),
        formatBytes(document.sizeBytes),
      )}
      badges={
        <>
          {document.searchable === false && (
            <Badge icon="magnify-close" label={t('search.notSearchable')} />
          )}
          <UnsyncedBadge record={document} />
        </>
      }
      action={<DocumentMenu document={document} version={document} canEdit={canEdit} />}
      onPress={() =>
        navigation.navigate('Document', { entityId: scope.entityId, documentId: document.id })
      }
    />
  );

  const toolbar = (
    <Toolbar actions={upload && <Button {...upload} variant="primary" />}>
      <Select
        label={t('documents.filter')}
        options={[
          { value: '', label: t('documents.allCategories') },
          ...fieldOptions('documents', 'category', DOCUMENT_CATEGORIES),
        ]}
        value={category}
        onChange={setCategory}
      />
    </Toolbar>
  );
  const hasAny = book.documents.length > 0;

  return (
    <>
      <List
        items={shown}
        renderItem={renderDocument}
        header={hasAny && toolbar}
        empty={
          <EmptyState
            icon="file-document-outline"
            message={t(hasAny ? 'documents.noneInCategory' : 'documents.empty')}
            action={!hasAny && upload}
          />
        }
      />
      {modal}
    </>
  );
};

export default DocumentsSection;
