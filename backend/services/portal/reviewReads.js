import { z } from 'zod';
import { notFound } from '../../../domain/refusal.js';
import { oneOf, parse } from '../../../domain/validation.js';
import { allRows, firstRow } from '../../config/database.js';
import { IS_OPEN, STEP_FIELDS, STEPS } from '../workflows/stepRows.js';
import { matchesSearch, readList } from './lists.js';
import { BY_MEMBER_NAME, IS_SERVING_ATTORNEY } from './memberReads.js';

export const REVIEW_FILTERS = {
  all: 'true',
  open: IS_OPEN,
  decided: 'w.decision IS NOT NULL',
  unacknowledged: `w.source = 'portal' AND w.status = w.decision AND NOT w.completed_elsewhere`,
};

const filterSchema = z.object({ show: oneOf(Object.keys(REVIEW_FILTERS)).default('all') });

const SEARCHED = ['d.title', 'e.legal_name', 'c.name', 'assignee.display_name', 'assignee.email'];

export const listReviews = (context, actor, query) =>
  readList(
    context,
    actor,
    query,
    `SELECT ${STEP_FIELDS} FROM ${STEPS}
     WHERE w.firm_id = $1 AND ${REVIEW_FILTERS[parse(filterSchema, query).show]}
       AND ${matchesSearch(...SEARCHED)}
     ORDER BY w.position DESC`,
  );

const MINUTE_BOOK_DOCUMENTS = `
  SELECT d.id, d.title, d.category, d.doc_date AS "docDate", d.file_version AS "fileVersion",
    e.legal_name AS "entityName", c.id AS "clientId", c.name AS "clientName"
  FROM clients c
  JOIN entities e ON e.client_id = c.id AND e.deleted_at IS NULL
  JOIN documents d ON d.entity_id = e.id AND d.deleted_at IS NULL
  WHERE c.firm_id = $1`;

export const listClientDocuments = (context, actor, clientId, query) =>
  readList(
    context,
    actor,
    query,
    `${MINUTE_BOOK_DOCUMENTS} AND c.id = $3 AND ${matchesSearch('d.title', 'e.legal_name')}
     ORDER BY d.updated_at DESC, d.position DESC`,
    [clientId],
  );

export const readFirmDocument = async ({ db }, actor, documentId) => {
  const document = await firstRow(db, `${MINUTE_BOOK_DOCUMENTS} AND d.id = $2`, [
    actor.firmId,
    documentId,
  ]);
  if (!document) throw notFound();
  return document;
};

export const listPossibleAssignees = ({ db }, clientId) =>
  allRows(
    db,
    `SELECT u.id, u.display_name AS "displayName", u.email
     FROM access a JOIN users u ON u.id = a.user_id
     WHERE a.client_id = $1 AND ${IS_SERVING_ATTORNEY} ${BY_MEMBER_NAME}`,
    [clientId],
  );
