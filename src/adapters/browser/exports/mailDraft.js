// Every part is in base64, which has no hyphen, so no part can hold the boundary.
const BOUNDARY = 'muniment-part';

// Few enough characters that a line stays within its limit when each takes four bytes.
const piecesOf = (text) => text.match(/.{1,9}/gsu);

const base64 = (bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

const utf8 = (text) => new TextEncoder().encode(text);

// RFC 2047
const encodedWords = (text) =>
  piecesOf(text)
    .map((piece) => `=?UTF-8?B?${base64(utf8(piece))}?=`)
    .join('\r\n ');

const percentEncoded = (text) =>
  encodeURIComponent(text).replace(/['()*]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}`);

const part = (headers, bytes) => [
  `--${BOUNDARY}`,
  ...headers,
  'Content-Transfer-Encoding: base64',
  '',
  base64(bytes).replace(/.{76}(?=.)/g, '$&\r\n'),
];

/** The text of an .eml file that a mail program opens as a message still to be sent. */
export const mailDraft = ({ to, subject, body, attachment: { name, mimeType, bytes } }) =>
  [
    'X-Unsent: 1',
    'X-Uniform-Type-Identifier: com.apple.mail-draft',
    ...(to ? [`To: ${to}`] : []),
    `Subject: ${encodedWords(subject)}`,
    'MIME-Version: 1.0',
    `Content-Type: multipart/mixed; boundary="${BOUNDARY}"`,
    '',
    ...part(['Content-Type: text/plain; charset=UTF-8'], utf8(body)),
    ...part(
      [
        `Content-Type: ${mimeType};\r\n name="${encodedWords(name)}"`,
        `Content-Disposition: attachment;\r\n filename*=UTF-8''${percentEncoded(name)}`,
      ],
      bytes,
    ),
    `--${BOUNDARY}--`,
    '',
  ].join('\r\n');
