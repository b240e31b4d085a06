const sumOf = (counts, field) => counts.reduce((sum, count) => sum + count[field], 0);

/** The headline figures and the grid, from the server's `counts` for each participant and document. */
export const summarize = (counts, { documents, members }) => {
  const cells = new Map();
  const viewsByDocument = new Map();
  for (const { userId, documentId, views } of counts) {
    cells.set(`${userId} ${documentId}`, views);
    viewsByDocument.set(documentId, (viewsByDocument.get(documentId) ?? 0) + views);
  }
  const viewsOfDocument = (document) => viewsByDocument.get(document?.id) ?? 0;
  const active = new Set(counts.map(({ userId }) => userId));

  return {
    views: sumOf(counts, 'views'),
    edits: sumOf(counts, 'edits'),
    downloads: sumOf(counts, 'downloads'),
    activeMembers: members.filter(({ userId }) => active.has(userId)).length,
    mostRead: documents.reduce(
      (best, document) => (viewsOfDocument(document) > viewsOfDocument(best) ? document : best),
      undefined,
    ),
    highest: counts.reduce((highest, { views }) => Math.max(highest, views), 0),
    viewsOf: (member, document) => cells.get(`${member.userId} ${document.id}`) ?? 0,
  };
};

/** From 0 for no views to `darkest`. A room's first few views do not already take the darkest shade. */
export const shadeOf = (views, highest, darkest) =>
  Math.ceil((darkest * views) / Math.max(highest, darkest));

const PROMPT_MS = 60_000;

/** Whether the server heard of an event well after its time, as it does of a view made offline. */
export const arrivedLate = ({ at, receivedAt }) =>
  Math.abs(new Date(receivedAt) - new Date(at)) > PROMPT_MS;
