import { snippetOf } from '../../../domain/search/snippets.js';
import { forPages, needleOf } from '../../../domain/search/terms.js';
import { allRows } from '../../config/database.js';
import { tsQueryOf } from './searchRunner.js';

/**
 * Prepares a search inside `documents`: a query with a `"fileKey"` column, whose parameters start
 * at $5. It gives one hit for each document, at the first page that holds every term.
 *
 * The index names the pages that have the words. Their order is checked against the text, and only
 * for as many documents as fill the reply: OFFSET 0 keeps the sort ahead of that check.
 */
export const preparePageSearch = (name, documents, order) => {
  const sql = `
    SELECT hit.*, (SELECT text FROM file_pages WHERE file_key = "fileKey" AND page = pages[1])
    FROM (
      SELECT candidate.*, matching.pages
      FROM (
        SELECT document.*, indexed.pages AS candidates
        FROM pages_with(to_tsquery('simple', $1)) indexed
        JOIN (${documents}) document ON document."fileKey" = indexed.file_key
        ORDER BY ${order} OFFSET 0
      ) candidate
      JOIN LATERAL (
        SELECT array_agg(page ORDER BY page) AS pages FROM file_pages
        WHERE file_key = "fileKey" AND CASE WHEN page = ANY (candidates) THEN words LIKE ALL ($2) END
      ) matching ON matching.pages IS NOT NULL
      ORDER BY ${order} LIMIT $3 OFFSET $4
    ) hit`;

  return async ({ db }, queryTerms, { limit, offset }, values) => {
    const terms = forPages(queryTerms);
    const patterns = terms.map((term) => `%${needleOf(term)}%`);
    const parameters = [tsQueryOf(terms, ' & '), patterns, limit, offset, ...values];
    const rows = await allRows(db, { name, text: sql }, parameters);
    return rows.map(({ fileKey, candidates, pages: [page, ...otherPages], text, ...document }) => ({
      kind: 'document',
      ...document,
      page,
      otherPages,
      ...snippetOf(text, terms),
    }));
  };
};
