import { json } from './calls.js';

const VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...['', ' ', '\0', '\ud800', 'x'.repeat(11_000), '😀'.repeat(99), 'Secret\r\nBcc: a', '../..'],
  ...[`'"\\%_{}<&:*!(`, '__proto__', 'constructor', 'a@b', '9007199254740991'],
  ...['0000-01-01', '2023-02-30', '1000-01-01', '9999-12-31', '9999-12-31T23:59:59-23:59'],
  '00000000-0000-0000-0000-000000000000',
  ...[[], ['a', 'b'], [null], ['\0'], {}, { toString: 1, length: 1e9 }],
];

const HEADERS = [
  { 'Idempotency-Key': 'k'.repeat(5000) },
  { 'X-Idle-Seconds': '-1e999' },
  { 'X-Idle-Seconds': '1e999' },
  { 'X-Forwarded-For': 'no address' },
  { 'If-None-Match': '"é' },
  { 'If-Match': '"other"' },
  { Range: 'bytes=999999999-' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Type': 'application/json; charset=none' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=other' },
  { 'Content-Type': 'text/plain' },
  { Authorization: 'Bearer é"' },
  { Cookie: 'muniment_portal=j:{"toString":1}' },
  { Cookie: 'muniment_notice=j:{"text":{"toString":1}}' },
];

export const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

const BODIES = ['', 'null', '[]', '"Secret"', '{"Secret":', nested(50_000), ' '.repeat(300_000)];

const DAMAGE = {
  emptied: () => Buffer.alloc(0),
  halved: (file) => file.subarray(0, file.length / 2),
  reversed: (file) => file.toReversed(),
  'the start of a ZIP': () => Buffer.from('PK\x03\x04'.padEnd(200, '\xff'), 'latin1'),
  'the start of a PNG': () => Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1'),
};

const brief = (value) => JSON.stringify(value)?.slice(0, 60);

const ofFields = (request, part) =>
  Object.keys(request[part] ?? {})
    .filter((field) => field !== 'file')
    .map((field) =>
      VALUES.map((value) => ({
        name: `${part}.${field} = ${brief(value)}`,
        spoil: (valid) => ({ [part]: { ...valid[part], [field]: value } }),
      })),
    );

const OF_HEADERS = HEADERS.map((headers) => ({ name: brief(headers), spoil: () => ({ headers }) }));

const OF_BODY = BODIES.map((text) => ({
  name: `the body ${brief(text)}`,
  spoil: () => ({ raw: json(text) }),
}));

const OF_FILE = Object.entries(DAMAGE).map(([name, damage]) => ({
  name: `a file that is ${name}`,
  spoil: ({ body }) => ({ body: { ...body, file: damage(body.file) } }),
}));

/** For each part of a request like this one, the ways to break it. `spoil(valid)` gives it broken. */
export const spoilersOf = (request) =>
  [
    ...['params', 'query', 'body'].flatMap((part) => ofFields(request, part)),
    OF_HEADERS,
    request.body && OF_BODY,
    request.body?.file && OF_FILE,
  ].filter(Boolean);
