import { readBlob } from './files.js';

const DOWNLOAD_START_MS = 60_000;

export const saveBlob = (blob, name) => {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};

export const sharing = {
  share: async ({ path, name }) => saveBlob(await readBlob(path), name),
};
