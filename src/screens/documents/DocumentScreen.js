import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import DocumentViewer from '../../components/viewer/DocumentViewer.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { selectCanEdit } from '../../store/records/recordSelectors.js';
import DocumentMenu from './DocumentMenu.js';
import VersionsFrame from './VersionsFrame.js';

const DocumentScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { entityId, documentId } = params;
  const snapshot = useSnapshot('minuteBook', entityId);
  const book = snapshot.data;
  const canEdit = useDeviceState((state) => selectCanEdit(state, book?.clientId));
  const parent = book ? ['Entities', { clientId: book.clientId, entityId }] : ['Clients'];
  const goBack = useGoBack(parent);
  const document = book?.documents.find(({ id }) => id === documentId);

  if (!document) {
    return (
      <Screen title={t('documents.title')} parent={parent}>
        <Unavailable {...snapshot} failure={book ? 'not_found' : snapshot.failure} />
      </Screen>
    );
  }

  return (
    <VersionsFrame
      document={document}
      keptIn={book.entities[0]?.legalName}
      parent={parent}
      snapshot={snapshot}
      renderMenu={(version) => (
        <DocumentMenu
          document={document}
          version={version}
          canEdit={canEdit}
          variant="header"
          onDeleted={goBack}
        />
      )}
      renderViewer={(version, page) => (
        <DocumentViewer document={document} version={version} initialPage={page} />
      )}
    />
  );
};

export default DocumentScreen;
