import { haystackOf, holdsTerms } from '../../../domain/search/terms.js';
import { preparePageSearch } from './pageSearch.js';
import { runSearch } from './searchRunner.js';

const findPages = preparePageSearch(
  'search given pages',
  `SELECT * FROM unnest($5::uuid[], $6::text[], $7::uuid[])
     WITH ORDINALITY AS given (id, title, "fileKey", position)`,
  'position',
);

/**
 * Searches the titles and pages of `documents`, each `{id, title, fileKey}`, in their own order.
 * The caller has checked that its reader may see them. `request` is the query string's `{q, after}`.
 */
export const searchDocuments = (context, documents, request) => {
  const columns = ['id', 'title', 'fileKey'].map((field) => documents.map((one) => one[field]));

  return runSearch(context, request, {
    document: (_tx, terms, { limit, offset }) => {
      const matches = holdsTerms(terms);
      return documents
        .filter(({ title }) => matches(haystackOf(title)))
        .slice(offset, offset + limit)
        .map(({ id, title }) => ({ kind: 'document', id, title }));
    },
    page: (tx, terms, range) => findPages(tx, terms, range, columns),
  });
};
