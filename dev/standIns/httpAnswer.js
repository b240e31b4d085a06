const encode = ({ body, file }) => {
  if (!file) return body && new Blob([JSON.stringify(body)], { type: 'application/json' });
  const form = new FormData();
  for (const field of Object.entries(body)) form.append(...field);
  form.append('file', new Blob([file.bytes]), file.name);
  return form;
};

/** The `answer` of a device in Node that talks to a real server. */
export const httpAnswer = async (request) => {
  const { url, method, headers, signal } = request;
  // Left to itself, fetch asks for a whole reply whenever a request names an ETag.
  const options = { method, headers, signal, body: encode(request), cache: 'no-cache' };
  const response = await fetch(url, options);
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('/json');
  return {
    status: response.status,
    etag: response.headers.get('ETag'),
    ...(isJson ? { text: String(bytes) } : { bytes }),
  };
};
