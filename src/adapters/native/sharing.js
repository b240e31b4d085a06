import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';
import { SCRATCH_FOLDER } from '../../services/sync/folders.js';
import { files, fileUri } from './files.js';

/** A copy under the name that its recipient should see. */
export const namedCopyUri = async ({ path, name }) => {
  const copy = `${SCRATCH_FOLDER}/shared/${name.replace(/[/\\:]/g, '-')}`;
  await files.copyIn(path, copy);
  return fileUri(copy);
};

export const sharing = {
  share: async (file) => {
    // An iPad's share sheet points at something: here, the header's actions.
    const anchor = { x: Dimensions.get('window').width - 80, y: 80, width: 1, height: 1 };
    await shareAsync(await namedCopyUri(file), { mimeType: file.mimeType, anchor });
  },
};
