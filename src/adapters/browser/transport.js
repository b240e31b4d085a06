import { exchange, sendForm, sendJson } from '../http.js';
import { readBlob, writeBlob } from './files.js';

export const transport = {
  request: sendJson,

  upload: async (request) => sendForm(request, await readBlob(request.file.path)),

  download: async (request) => {
    const { status, response } = await exchange(request, null, 'blob');
    if (status !== 200) return { status, text: await response.text() };
    await writeBlob(request.saveAs, response);
    return { status };
  },
};
