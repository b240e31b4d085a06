import { getDocumentAsync } from 'expo-document-picker';
import { MIME_TYPES } from '../../domain/uploads.js';

/** `sourceOf(asset)` gives what this platform's `files.copyIn` reads. Cancelling picks nothing. */
export const createPicker = (sourceOf) => ({
  pick: async ({ multiple = false } = {}) => {
    const { assets } = await getDocumentAsync({ type: Object.values(MIME_TYPES), multiple });
    return Promise.all(
      (assets ?? []).map(async (asset) => ({
        name: asset.name,
        mimeType: asset.mimeType,
        sizeBytes: asset.size,
        source: await sourceOf(asset),
      })),
    );
  },
});
