import { useEffect, useState } from 'react';
import { useDevice, useDeviceState } from '../../../hooks/useDevice.js';
import { originalFile, viewableFile } from '../../../store/records/documentFiles.js';

/** True while offline with no copy of this version, which the attorney then cannot have read here. */
export const useIsUnreadable = (documentId, version) => {
  const { fileCache } = useDevice();
  const online = useDeviceState((state) => state.online);
  const [isMissing, setMissing] = useState(false);

  useEffect(() => {
    const files = [viewableFile(documentId, version), originalFile(documentId, version)];
    Promise.all(files.filter(Boolean).map(fileCache.has)).then((found) =>
      setMissing(!online && !found.includes(true)),
    );
  }, [fileCache, documentId, version, online]);

  return isMissing;
};
