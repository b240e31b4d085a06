import { useTranslation } from 'react-i18next';
import Screen from '../../../components/layout/Screen.js';
import Unavailable from '../../../components/sync/Unavailable.js';
import { useGoBack } from '../../../hooks/useGoBack.js';
import VersionsFrame from '../../documents/VersionsFrame.js';
import { numbered } from '../roomText.js';
import { useRoom } from '../useRoom.js';
import RoomDocumentMenu from './RoomDocumentMenu.js';
import RoomViewer from './RoomViewer.js';

const RoomDocumentScreen = ({ route }) => {
  const { t } = useTranslation();
  const { roomId, documentId } = route.params;
  const { snapshot, contents } = useRoom(roomId);
  const parent = ['Room', { roomId }];
  const goBack = useGoBack(parent);
  const document = contents?.documents.find(({ id, version }) => id === documentId && version > 0);

  if (!document) {
    return (
      <Screen title={t('documents.title')} parent={parent}>
        <Unavailable {...snapshot} failure={contents ? 'not_found' : snapshot.failure} />
      </Screen>
    );
  }

  const { room } = contents;
  return (
    <VersionsFrame
      document={document}
      title={numbered(document.index, document.title)}
      keptIn={room.name}
      parent={parent}
      snapshot={snapshot}
      renderMenu={(version) => (
        <RoomDocumentMenu
          contents={contents}
          document={document}
          version={version}
          variant="header"
          onRemoved={goBack}
        />
      )}
      renderViewer={(version, page) => (
        <RoomViewer room={room} document={document} version={version} initialPage={page} />
      )}
    />
  );
};

export default RoomDocumentScreen;
