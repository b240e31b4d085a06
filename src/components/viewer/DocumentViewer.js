import { useTranslation } from 'react-i18next';
import { previewTypeOf } from '../../../domain/uploads.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useOpenFile } from '../../hooks/documents/useOpenFile.js';
import { useShareOriginal } from '../../hooks/documents/useShareOriginal.js';
import { viewableFile } from '../../store/records/documentFiles.js';
import EmptyState from '../layout/EmptyState.js';
import FileViewer from './FileViewer.js';

const CachedFile = ({ source, withoutPreview, ...props }) => {
  const { fileCache } = useDevice();
  const file = useOpenFile(source.queuedAs ?? source.name, (onProgress) =>
    fileCache.get(source, onProgress),
  );
  return file.failure === 'no_preview' ? withoutPreview : <FileViewer file={file} {...props} />;
};

/** One of a minute-book document's `versions`, from the device where it is cached. */
const DocumentViewer = ({ document, version, initialPage }) => {
  const { t } = useTranslation();
  const [share, busy] = useShareOriginal(document, version);
  const source = viewableFile(document.id, version);

  const withoutPreview = (
    <EmptyState
      icon="file-eye-outline"
      message={t(version.queuedAs ? 'documents.previewAfterSync' : 'documents.noPreview')}
      action={{ label: t('documents.openIn'), icon: 'export-variant', busy, onPress: share }}
    />
  );
  if (!source) return withoutPreview;
  return (
    <CachedFile
      source={source}
      withoutPreview={withoutPreview}
      title={document.title}
      mimeType={previewTypeOf(version.mimeType)}
      initialPage={initialPage}
    />
  );
};

export default DocumentViewer;
