import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Node's own client, because `fetch` in the sandbox is Expo's. */
export const send = async ({ url, method = 'GET', headers, body = Buffer.alloc(0) }) => {
  const options = { method, agent: false, headers: { ...headers, 'Content-Length': body.length } };
  const response = await new Promise((resolve, reject) =>
    request(url, options, resolve).on('error', reject).end(body),
  );
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
};
