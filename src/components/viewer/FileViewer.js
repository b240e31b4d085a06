import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isImage } from '../../../domain/uploads.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useRetryWhile } from '../../hooks/useRetryWhile.js';
import common from '../../styles/common.js';
import { colors } from '../../styles/theme.js';
import ProgressBar from '../basics/ProgressBar.js';
import EmptyState from '../layout/EmptyState.js';
import Unavailable from '../sync/Unavailable.js';
import ImageView from './ImageView.js';
import PasswordPrompt from './PasswordPrompt.js';
import ViewerControls from './ViewerControls.js';

const OpenedFile = ({ uri, mimeType, title, initialPage = 1 }) => {
  const { t } = useTranslation();
  const { PdfView } = useDevice().adapters;
  const [zoom, setZoom] = useState(1);
  const [jump, setJump] = useState({ page: initialPage });
  const [page, setPage] = useState(initialPage);
  const [pageCount, setPageCount] = useState(0);
  const [password, setPassword] = useState();
  const [error, setError] = useState(null);

  if (error?.needsPassword) {
    const tryPassword = (typed) => {
      setPassword(typed);
      setError(null);
    };
    return <PasswordPrompt wasWrong={password !== undefined} onSubmit={tryPassword} />;
  }
  if (error) return <EmptyState icon="file-alert-outline" message={t('documents.damaged')} />;

  const Content = isImage(mimeType) ? ImageView : PdfView;
  return (
    <View style={styles.desk}>
      <View style={common.fill}>
        <Content
          uri={uri}
          label={title}
          password={password}
          zoom={zoom}
          jump={jump}
          onLoad={setPageCount}
          onPageChange={setPage}
          onError={setError}
        />
      </View>
      <ViewerControls
        page={Math.min(page, pageCount)}
        pageCount={pageCount}
        zoom={zoom}
        onZoom={setZoom}
        onJump={(to) => setJump({ page: to })}
      />
    </View>
  );
};

/** Shows a PDF or an image. `file` is what `useOpenFile` gives, at any of its stages. */
const FileViewer = ({ file, ...props }) => {
  const { t } = useTranslation();
  const [hasWaited, setHasWaited] = useState(false);
  const isBeingMade = file.failure === 'preparing';
  useRetryWhile(isBeingMade, () => {
    setHasWaited(true);
    file.retry();
  });

  if (file.uri) return <OpenedFile key={file.uri} uri={file.uri} {...props} />;
  if (file.failure && !isBeingMade) {
    return <Unavailable failure={file.failure} retry={file.retry} />;
  }
  return (
    <EmptyState message={t(isBeingMade || hasWaited ? 'documents.preparing' : 'documents.opening')}>
      {file.progress > 0 && <ProgressBar label={t('documents.opening')} fraction={file.progress} />}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: colors.desk },
});

export default FileViewer;
