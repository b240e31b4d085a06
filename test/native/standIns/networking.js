import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const BOUNDARY = 'stand-in-boundary';

// Android takes headers as pairs, and iOS as an object.
const pairsOf = (headers) => (Array.isArray(headers) ? headers : Object.entries(headers));

const multipart = (parts) =>
  [
    ...parts.flatMap(({ headers, string, uri }) => [
      `--${BOUNDARY}\r\n`,
      ...pairsOf(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      uri ? readFileSync(fileURLToPath(uri)) : string,
      '\r\n',
    ]),
    `--${BOUNDARY}--\r\n`,
  ].map((piece) => Buffer.from(piece));

const encode = ({ url, method, headers, data: { formData, string = '' } }) => ({
  url,
  method,
  headers: {
    ...Object.fromEntries(pairsOf(headers)),
    ...(formData && { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` }),
  },
  body: formData ? Buffer.concat(multipart(formData)) : Buffer.from(string),
});

/** The module under React Native's own XMLHttpRequest. */
export const networking = (system) => {
  let lastId = 0;

  const answer = async (id, request) => {
    const { emit } = system;
    try {
      const { status, headers, body } = await system.send(encode(request));
      emit('didReceiveNetworkResponse', [id, status, headers, request.url]);
      emit('didReceiveNetworkData', [id, String(body)]);
      emit('didCompleteNetworkResponse', [id, null]);
    } catch ({ message }) {
      emit('didCompleteNetworkResponse', [id, message, false]);
    }
  };

  const senders = {
    android: (method, url, id, headers, data) =>
      setImmediate(answer, id, { method, url, headers, data }),
    ios: (request, onCreated) => {
      lastId += 1;
      onCreated(lastId);
      setImmediate(answer, lastId, request);
    },
  };
  return { sendRequest: senders[system.platform] };
};
