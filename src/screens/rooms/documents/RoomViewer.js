import { useTranslation } from 'react-i18next';
import { isInFirm, mayEdit } from '../../../../domain/rooms/access.js';
import { previewTypeOf } from '../../../../domain/uploads.js';
import EmptyState from '../../../components/layout/EmptyState.js';
import FileViewer from '../../../components/viewer/FileViewer.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDevice, useDeviceState } from '../../../hooks/useDevice.js';
import { useOpenFile } from '../../../hooks/documents/useOpenFile.js';
import { useRetryWhile } from '../../../hooks/useRetryWhile.js';
import { downloadOriginal, openRoomFile } from '../../../services/rooms/roomFiles.js';

const LoggedFile = ({ initialPage, ...reading }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const online = useDeviceState((state) => state.online);
  const { room, document, version } = reading;
  const file = useOpenFile(`${document.id} ${version.fileVersion}`, (onProgress) =>
    openRoomFile(device, reading, onProgress),
  );
  useRetryWhile(online && file.failure === 'offline', file.retry);

  if (file.failure === 'offline') {
    const hint = t(isInFirm(room) ? 'rooms.documents.keptOnceOpened' : 'rooms.documents.neverKept');
    return <EmptyState icon="cloud-off-outline" message={t('sync.notCached')} hint={hint} />;
  }
  return (
    <FileViewer
      file={file}
      title={document.title}
      mimeType={previewTypeOf(version.mimeType)}
      initialPage={initialPage}
    />
  );
};

/** One version of a room's document. Each time that it appears, a view is logged. */
const RoomViewer = (props) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { room, document, version } = props;
  const [download, busy] = useAction(() => downloadOriginal(device, document, version));
  if (version.preview !== 'unavailable') return <LoggedFile {...props} />;

  const action = {
    label: t('rooms.documents.download'),
    icon: 'tray-arrow-down',
    busy,
    onPress: download,
  };
  return (
    <EmptyState
      icon="file-eye-outline"
      message={t('documents.noPreview')}
      action={mayEdit(room) && action}
    />
  );
};

export default RoomViewer;
