import assert from 'node:assert/strict';
import { codeIn } from '../../dev/mailCatcher.js';

const TOKEN = /[0-9a-f]{64}/;
const EMAIL = /@\w+\.example/;

/** These tests put the word "Secret" in every name, password, search and document. */
export const assertLogsAreClean = (output, { inbox }) => {
  for (const line of output.trim().split('\n')) {
    assert.ok(JSON.parse(line).timestamp, line);
    for (const pattern of [/secret/i, TOKEN, EMAIL]) assert.doesNotMatch(line, pattern);
  }
  for (const code of inbox.map(codeIn).filter(Boolean)) {
    assert.doesNotMatch(output, new RegExp(`\\b${code}\\b`));
  }
};
