import { readFile, writeFile } from 'node:fs/promises';
import { firstRow, inTransaction } from '../../backend/config/database.js';
import { consoleActor } from '../../backend/services/accounts/firmService.js';
import { actorForApiKey, createApiKey } from '../../backend/services/desktop/apiKeyService.js';
import { LOGINS } from '../sample/people.js';

const issueKey = (context) =>
  inTransaction(context, async (tx) => {
    const firm = await firstRow(tx.db, 'SELECT firm_id AS id FROM users WHERE email = $1', [
      LOGINS.admin.email,
    ]);
    return (await createApiKey(tx, consoleActor(firm), { name: 'Desktop system' })).key;
  });

/** The sample firm's API key, kept in `file`. One that is missing or revoked is replaced. */
export const sampleApiKey = async (context, file) => {
  try {
    const kept = await readFile(file, 'utf8');
    await actorForApiKey(context, kept);
    return kept;
  } catch {
    const key = await issueKey(context);
    await writeFile(file, key);
    return key;
  }
};
