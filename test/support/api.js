import assert from 'node:assert/strict';

const encode = (body) => {
  if (!body?.file) return body && { body: JSON.stringify(body), type: 'application/json' };
  const { file, fileName = 'upload.pdf', ...fields } = body;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', new Blob([file]), fileName);
  return { body: form };
};

/**
 * Calls the API with a bearer token. A body that has `file` bytes goes as a form. `send` gives
 * `{status, headers, body}`; `get`, `post` and the rest insist on success and give the body.
 */
export const apiFor = (url, token) => {
  const send = async (method, path, input, headers) => {
    const { body, type } = encode(input) ?? {};
    const response = await fetch(url + path, {
      method,
      body,
      redirect: 'manual',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(type && { 'Content-Type': type }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('Content-Type')?.includes('/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  };

  const succeed = (method) => async (path, input, headers) => {
    const { status, body } = await send(method, path, input, headers);
    assert.ok(status < 300, `${method} ${path} gave ${status} ${body.code}: ${body.message}`);
    return body;
  };

  return {
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
};
