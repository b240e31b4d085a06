// XMLHttpRequest on both platforms, because fetch reports no upload progress on either.

export const exchange = ({ url, method, headers, signal, onProgress }, payload, responseType) =>
  new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const report = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    xhr.open(method, url);
    xhr.responseType = responseType;
    for (const [name, value] of Object.entries(headers ?? {})) xhr.setRequestHeader(name, value);
    if (payload instanceof FormData) xhr.upload.onprogress = report;
    else xhr.onprogress = report;
    xhr.onload = () => resolve(xhr);
    xhr.onerror = () => reject(new Error('The request did not get through'));
    xhr.onabort = xhr.onerror;
    xhr.ontimeout = xhr.onerror;
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(payload);
  });

const asReply = (xhr) => ({
  status: xhr.status,
  etag: xhr.getResponseHeader('ETag'),
  text: xhr.response,
});

export const sendJson = async ({ body, ...request }) => {
  const headers = { ...request.headers, ...(body && { 'Content-Type': 'application/json' }) };
  return asReply(await exchange({ ...request, headers }, JSON.stringify(body) ?? null, 'text'));
};

export const sendForm = async ({ fields, file, ...request }, filePart) => {
  const form = new FormData();
  // The name is a field of its own because React Native percent-encodes the part's.
  for (const field of Object.entries({ ...fields, fileName: file.name })) form.append(...field);
  form.append('file', filePart);
  return asReply(await exchange(request, form, 'text'));
};
