import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { TIMEOUT_MS } from '../../services/backendClient.js';
import { sendForm, sendJson } from '../http.js';
import { fileUri, preparePath } from './files.js';

export const transport = {
  request: sendJson,

  // Not react-native-fs's uploadFiles: on Android it cuts each character of a field to one byte.
  upload: (request) =>
    sendForm(request, {
      uri: fileUri(request.file.path),
      name: 'upload',
      type: 'application/octet-stream',
    }),

  download: async ({ url, headers, saveAs, signal, onProgress }) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: await preparePath(saveAs),
      headers,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: 200,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(contentLength > 0 ? bytesWritten / contentLength : 0),
    });
    signal.addEventListener('abort', () => stopDownload(jobId));
    const { statusCode, body } = await promise;
    return { status: statusCode, text: body };
  },
};
