import { randomUUID } from 'node:crypto';
import { inTransaction } from '../../backend/config/database.js';
import { actorFor } from '../../backend/services/accounts/actors.js';
import { consoleActor, createFirm } from '../../backend/services/accounts/firmService.js';
import { startSession } from '../../backend/services/accounts/sessionService.js';
import { createUser } from '../../backend/services/accounts/userService.js';
import { setAccess } from '../../backend/services/records/accessService.js';
import { createClient } from '../../backend/services/records/clientService.js';
import { apiFor } from './api.js';
import { recordsOf } from './records.js';

/**
 * A new firm with one client, an `attorney` who may edit it and a `reader` who may read it.
 * A member is a User with a session: `token`, `api` and `actor`. `add` makes the client's records.
 */
export const createTestFirm = async ({ url, context }, { timeZone = 'America/Toronto' } = {}) => {
  const firm = await inTransaction(context, (tx) => createFirm(tx, { name: 'Test LLP', timeZone }));
  const operator = consoleActor(firm);

  /** Runs a service in a transaction, for the whole firm. */
  const run = (service, ...args) => inTransaction(context, (tx) => service(tx, operator, ...args));

  const addMember = async (displayName, role = 'attorney') => {
    const email = `${randomUUID().slice(0, 8)}@firm.example`;
    const user = await run(createUser, { email, displayName, role });
    const actor = actorFor(user, 'app');
    const token = await inTransaction(context, (tx) => startSession(tx, actor));
    return { ...user, actor, token, api: apiFor(url, token) };
  };

  const grant = (user, { id: clientId }, level) =>
    run(setAccess, { userId: user.id, clientId, level });

  const attorney = await addMember('Ada Attorney');
  const reader = await addMember('Rex Reader');

  const addClient = async (name) => {
    const client = await run(createClient, { name, contactEmail: 'contact@client.example' });
    await grant(attorney, client, 'edit');
    return { ...client, add: recordsOf(attorney.api, client.id) };
  };

  const client = await addClient('Alder Group');
  await grant(reader, client, 'read');
  return { ...firm, client, add: client.add, attorney, reader, run, addMember, addClient, grant };
};
