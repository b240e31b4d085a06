import { COLLECTIONS } from '../../domain/records/collections.js';
import { notFound } from '../../domain/refusal.js';

/** The calls that the app makes for records, as `[pattern, handler(request, id)]`. */
export const memoryRoutes = ({ records, clients, storedFiles }) => {
  const { live } = records;
  const listsOf = (collections, matches) =>
    Object.fromEntries(collections.map((collection) => [collection, live(collection, matches)]));

  const visible = (user, collection, id) => {
    const [record] = live(collection, (candidate) => candidate.id === id);
    if (!user.access.get(record?.clientId)) throw notFound();
    return record;
  };

  const clientFor = (user, id) => {
    if (!user.access.get(id)) throw notFound();
    const entityCount = live('entities', ({ clientId }) => clientId === id).length;
    return { ...clients.get(id), level: user.access.get(id), entityCount };
  };

  const structure = ({ user }, id) => ({
    client: clientFor(user, id),
    ...listsOf(
      ['entities', 'holders', 'shareClasses', 'shareTransactions'],
      ({ clientId }) => clientId === id,
    ),
    filings: live('filings', ({ clientId, filedOn }) => clientId === id && !filedOn),
  });

  const minuteBook = ({ user }, id) => {
    const parts = ['officers', 'shareClasses', 'shareTransactions', 'filings', 'documents'];
    const book = listsOf(parts, ({ entityId }) => entityId === id);
    const holders = records.holdersIn(book.shareTransactions);
    return { entity: visible(user, 'entities', id), ...book, holders };
  };

  const keepingFile = (file, record) => {
    if (file) storedFiles.set(record.fileKey, file.bytes);
    return record;
  };

  const readFile = ({ user, query }, id) =>
    storedFiles.get(visible(user, 'documents', id).versions.at(query.get('version') - 1).fileKey);

  return [
    ['GET /auth/me', ({ user: { access, ...user } }) => user],
    [
      'GET /clients',
      ({ user }) => ({
        items: [...user.access.keys()].map((id) => clientFor(user, id)),
        next: null,
      }),
    ],
    ['GET /clients/:id/structure', structure],
    ['GET /entities/:id/minute-book', minuteBook],
    ['GET /documents/:id/file', readFile],
    [
      'POST /documents/:id/versions',
      ({ user, body, file }, id) => keepingFile(file, records.addVersion(user, id, body, file)),
    ],
    [
      'POST /share-transactions/:id/void',
      ({ user, body }, id) => records.voidEntry(user, id, body),
    ],
    ...Object.entries(COLLECTIONS).flatMap(([collection, { path }]) => [
      [
        `POST ${path}`,
        ({ user, body, file }) => keepingFile(file, records.create(user, collection, body, file)),
      ],
      [`PATCH ${path}/:id`, ({ user, body }, id) => records.update(user, collection, id, body)],
      [
        `DELETE ${path}/:id`,
        ({ user, query }, id) =>
          records.remove(user, collection, id, Number(query.get('baseVersion'))),
      ],
    ]),
  ].map(([route, handler]) => [new RegExp(`^${route.replace(':id', '([^/]+)')}$`), handler]);
};
