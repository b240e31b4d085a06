import { definedEntries } from '../../domain/lists.js';
import { Refusal } from '../../domain/refusal.js';
import { isDiskFull, Setback } from './failures.js';

export const TIMEOUT_MS = 20_000;
const SLOW_MS = 800;

const formFields = (body) =>
  Object.fromEntries(
    definedEntries(body).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );

const readJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

// Only our own server's word refuses a change or ends a session: never a proxy's or a hotel's page.
const interpret = ({ status, etag, text }, isDownload) => {
  const body = text ? readJson(text) : undefined;
  if (status === 429 || status >= 500) {
    throw Object.assign(new Setback('server'), { explanation: body?.message });
  }
  if (status >= 400 && body?.code) throw new Refusal(body.code, body.message, body);
  if (status === 413) throw new Refusal('request_too_large', 'The request is too large');
  const isWhole = body !== undefined || isDownload || [204, 304].includes(status);
  if (status >= 400 || !isWhole) throw new Setback('offline');
  return { status, etag, body };
};

/**
 * The one way to the server. A call is `{method, path, body, headers}`, plus `file` to upload or
 * `saveAs` to download, with `onProgress(fraction)`. It gives `{status, etag, body}`, or throws a
 * Refusal or a Setback.
 */
export const createBackendClient = ({ store, serverUrl, adapters: { transport } }) => {
  const countSlow = (step) => store.setState(({ slowCalls }) => ({ slowCalls: slowCalls + step }));

  const transmit = ({ method = 'GET', path, body, headers, file, saveAs }, watch) => {
    const request = { url: serverUrl + path, method, headers, ...watch };
    if (file) return transport.upload({ ...request, fields: formFields(body), file });
    if (saveAs) return transport.download({ ...request, saveAs });
    return transport.request({ ...request, body });
  };

  const transmitInTime = async (call) => {
    const controller = new AbortController();
    let deadline;
    let isSlow = false;
    const slowTimer = setTimeout(() => {
      isSlow = true;
      countSlow(1);
    }, SLOW_MS);

    try {
      return await new Promise((resolve, reject) => {
        const giveUp = () => {
          reject(new Setback('timeout'));
          controller.abort();
        };
        const onProgress = (fraction) => {
          clearTimeout(deadline);
          deadline = setTimeout(giveUp, TIMEOUT_MS);
          call.onProgress?.(fraction);
        };
        onProgress(0);
        transmit(call, { signal: controller.signal, onProgress }).then(resolve, (error) =>
          reject(new Setback(isDiskFull(error) ? 'disk_full' : 'offline', error)),
        );
      });
    } finally {
      clearTimeout(deadline);
      clearTimeout(slowTimer);
      if (isSlow) countSlow(-1);
    }
  };

  const noteOnline = (online) => store.getState().online !== online && store.setState({ online });

  return async (call) => {
    try {
      const reply = interpret(await transmitInTime(call), Boolean(call.saveAs));
      noteOnline(true);
      return reply;
    } catch (error) {
      noteOnline(!['offline', 'timeout'].includes(error.code));
      throw error;
    }
  };
};
