import { originalFile } from '../../store/records/documentFiles.js';
import { useAction } from '../useAction.js';
import { useDevice } from '../useDevice.js';

/** Hands a minute-book document's original file to another app. */
export const useShareOriginal = (document, version) => {
  const { fileCache, adapters } = useDevice();
  return useAction(async () => {
    const path = await fileCache.get(originalFile(document.id, version));
    await adapters.sharing.share({ path, name: version.fileName, mimeType: version.mimeType });
  });
};
