import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIME_TYPES } from '../../../domain/uploads.js';
import { useAction } from '../../hooks/useAction.js';
import { useDevice, useDeviceState } from '../../hooks/useDevice.js';
import { useCachedSnapshot } from '../../hooks/useSnapshot.js';
import { changesToBook, makeBookPdf } from '../../services/records/bookPdf.js';
import { selectPending } from '../../store/queueSelectors.js';

// A file's name may have 255 bytes, and a letter may take three.
const NAME_LETTERS = 70;

/** Makes and shares the PDF. Leaving stops the work and removes the device's copy. */
export const useBookPdf = (entity) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { files, sharing } = device.adapters;
  const book = useCachedSnapshot('minuteBook', entity.id);
  const pending = useDeviceState(selectPending);
  const unsynced = changesToBook(pending, book ?? { entities: [entity], holders: [] });
  const [progress, setProgress] = useState(null);
  const [made, setMade] = useState(null);
  const running = useRef(null);

  useEffect(() => () => running.current?.abort(), []);
  useEffect(() => (made ? () => files.remove(made.path) : undefined), [files, made]);

  const [share] = useAction(({ path, asOf }) => {
    const name = [...entity.legalName].slice(0, NAME_LETTERS).join('');
    return sharing.share({
      path,
      name: t('bookPdf.fileName', { name, asOf }),
      mimeType: MIME_TYPES.pdf,
    });
  });

  const make = async ({ asOf }) => {
    running.current = new AbortController();
    const watch = { signal: running.current.signal, onProgress: setProgress };
    setProgress({ status: 'queued' });
    const result = await makeBookPdf(device, { entityId: entity.id, asOf }, watch).finally(() =>
      setProgress(null),
    );
    if (!result) return;
    const finished = { ...result, asOf, missed: unsynced };
    setMade(finished);
    await share(finished);
  };

  return { unsynced, progress, made, make, share: () => share(made) };
};
