import { z } from 'zod';
import { countInText, parse, text } from '../../../domain/validation.js';
import { allRows } from '../../config/database.js';

export const ROWS_PER_PAGE = 25;

const listSchema = z.object({ q: text(200).default(''), page: countInText.default(1) });

const patternsFor = (search) =>
  search.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);

/** Whether these columns hold every word of the search, in any case and with any accents. */
export const matchesSearch = (...columns) =>
  `($2::text[] IS NULL
    OR unaccent(concat_ws(' ', ${columns})) ILIKE ALL (ARRAY(SELECT unaccent(unnest($2)))))`;

export const alphabetical = (column) => `${column} COLLATE "und-x-icu"`;

/**
 * The page of a table that `{q, page}` asks for. In `select`, $1 is the firm, $2 is for
 * `matchesSearch`, and `values` start at $3. `previous` and `next` are changes to the query.
 */
export const readList = async ({ db }, actor, query, select, values = []) => {
  const { q, page } = parse(listSchema, query);
  const rows = await allRows(
    db,
    `${select} LIMIT ${ROWS_PER_PAGE + 1} OFFSET ${(page - 1) * ROWS_PER_PAGE}`,
    [actor.firmId, q ? patternsFor(q) : null, ...values],
  );
  return {
    items: rows.slice(0, ROWS_PER_PAGE),
    previous: page > 1 && { page: page - 1 },
    next: rows.length > ROWS_PER_PAGE && { page: page + 1 },
  };
};
