import { createHash, randomUUID } from 'node:crypto';
import { statusOf } from '../../backend/middleware/errorHandler.js';
import { todayIn } from '../../domain/dates.js';
import { forbidden, notFound, Refusal, sessionEnded } from '../../domain/refusal.js';
import { createMemoryRecords } from './memoryRecords.js';
import { memoryRoutes } from './memoryRoutes.js';

const replyWith = (result, knownTag) => {
  if (result instanceof Uint8Array) return { status: 200, bytes: result };
  const text = JSON.stringify(result);
  const etag = `"${createHash('md5').update(text).digest('hex')}"`;
  return etag === knownTag ? { status: 304, etag } : { status: 200, etag, text };
};

/**
 * The backend's records in memory. `answer(request)` stands where the network would, `journal` lists
 * every write that was accepted, and `force(409 | 403 | 'timeout')` spoils the next write.
 */
export const createMemoryBackend = ({ idempotent = true, newId = randomUUID } = {}) => {
  const [clients, sessions, replies, storedFiles] = [new Map(), new Map(), new Map(), new Map()];
  const journal = [];
  const forced = [];
  const day = todayIn('UTC');
  let writes;

  const onWrite = (collection, record) => {
    clients.get(record.clientId).revision += 1;
    writes.push({ collection, record });
  };
  const records = createMemoryRecords({ today: () => day, newId, onWrite });
  const routes = memoryRoutes({ records, clients, storedFiles });

  const dispatch = ({ method, url, ...request }, fault) => {
    const { pathname, searchParams: query } = new URL(url);
    const call = `${method} ${pathname}`;
    const [pattern, handler] = routes.find(([candidate]) => candidate.test(call)) ?? [];
    if (!handler) throw notFound();
    const [, id] = call.match(pattern);
    if (fault === 403) throw forbidden();
    if (fault === 409)
      records.touch({ displayName: 'A colleague' }, id ?? request.body.shareClassId);
    return handler({ ...request, query }, id);
  };

  const writeOnce = (request, fault) => {
    const { user, headers } = request;
    const key = headers['Idempotency-Key'];
    const stored = replies.get(`${user.id} ${key}`);
    if (stored?.writes.some(({ record }) => !user.access.has(record.clientId))) throw notFound();
    if (stored) return stored.reply;

    writes = [];
    const reply = dispatch(request, fault);
    journal.push({ key, userId: user.id, writes });
    if (key && idempotent) replies.set(`${user.id} ${key}`, { reply, writes });
    return reply;
  };

  const answer = async (request) => {
    const { method, headers } = request;
    if (request.url.endsWith('/health')) return replyWith({ status: 'ok' });
    const fault = method !== 'GET' && forced.shift();
    if (fault === 'timeout') return new Promise(() => {});
    try {
      const user = sessions.get(headers.Authorization);
      if (!user) throw sessionEnded();
      const handle = method === 'GET' ? dispatch : writeOnce;
      return replyWith(handle({ ...request, user }, fault), headers['If-None-Match']);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: statusOf(error), text: JSON.stringify(error) };
    }
  };

  return {
    answer,
    journal,
    live: records.live,
    force: (fault) => forced.push(fault),

    addClient: (name) => {
      const client = { id: newId(), name, revision: 1, updatedAt: `${day}T12:00:00Z` };
      clients.set(client.id, client);
      return client;
    },
    addUser: (displayName) => ({
      id: newId(),
      displayName,
      role: 'attorney',
      timeZone: 'UTC',
      access: new Map(),
    }),
    grant: ({ access }, { id }, level) => (level ? access.set(id, level) : access.delete(id)),

    startSession: (member) => {
      const { access, ...user } = member;
      const token = newId();
      sessions.set(`Bearer ${token}`, member);
      return { token, user };
    },
    endSessions: (member) =>
      sessions.forEach((user, token) => user === member && sessions.delete(token)),
  };
};
