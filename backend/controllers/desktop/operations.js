import { z } from 'zod';
import { ACCESS_LEVELS } from '../../../domain/accounts.js';
import { voidSchema } from '../../../domain/shares/ledger.js';
import {
  count,
  countInText,
  flag,
  MAX_TEXT_LENGTH,
  moment,
  oneOf,
  requiredText,
} from '../../../domain/validation.js';
import { verdictSchema } from '../../../domain/workflow.js';
import { readChanges } from '../../services/desktop/changeFeed.js';
import { readUnacknowledged } from '../../services/desktop/firmReads.js';
import { putComment } from '../../services/desktop/putService.js';
import { voidOnce } from '../../services/desktop/recordWrites.js';
import { idOfRef } from '../../services/desktop/refService.js';
import { fileVersionOf, readDocument } from '../../services/documents/documentService.js';
import { setAccess } from '../../services/records/accessService.js';
import {
  acknowledgeStep,
  completeStep,
  withdrawStep,
} from '../../services/workflows/handoverService.js';
import { actingOn, pageOf, pageQuery, resourceOperations } from './resourceOperations.js';
import { RESOURCES } from './resources.js';

const steps = RESOURCES.workflowSteps;

const accessSchema = z.strictObject({ level: oneOf(ACCESS_LEVELS).nullable() });

const fields = z.looseObject({});

const changeSchema = z.object({
  id: count,
  at: moment,
  source: oneOf(['app', 'portal', 'console']),
  actorName: z.string(),
  action: z.string(),
  collection: z.string(),
  before: fields.nullable(),
  after: fields.nullable(),
  record: fields.describe('The whole record as it is now, with its references.'),
});

/**
 * Every call of the desktop API. The routes and the OpenAPI description are both made from these.
 * `run(context, {actor, params, query, body, upload})` gives the `reply`, or a file if there is none.
 */
export const OPERATIONS = [
  ...Object.values(RESOURCES).flatMap(resourceOperations),
  {
    name: 'setAccess',
    method: 'put',
    path: '/clients/:ref/access/:memberRef',
    summary: 'Set a member’s access to a client. A level of null takes it away.',
    body: accessSchema,
    reply: accessSchema,
    run: async (tx, { actor, params, body }) => {
      const clientId = await idOfRef(tx, actor, 'clients', params.ref);
      const userId = await idOfRef(tx, actor, 'users', params.memberRef);
      await setAccess(tx, actor, { clientId, userId, ...body });
      return body;
    },
  },
  {
    name: 'voidShareTransaction',
    method: 'post',
    path: '/share-transactions/:ref/void',
    summary: 'Void a ledger entry',
    body: z.strictObject(voidSchema.shape),
    ...actingOn(RESOURCES.shareTransactions, voidOnce),
  },
  {
    name: 'downloadDocument',
    method: 'get',
    path: '/documents/:ref/file',
    summary: 'Download the original bytes',
    query: z.object({
      version: countInText.optional().describe('A `fileVersion`, or the latest.'),
    }),
    run: async (context, { actor, params, query }) => {
      const documentId = await idOfRef(context, actor, 'documents', params.ref);
      return fileVersionOf(await readDocument(context, actor, documentId), query.version);
    },
  },
  {
    name: 'putStepComment',
    method: 'put',
    path: '/steps/:ref/comments/:commentRef',
    summary: 'Add a comment to the thread. It cannot be changed afterwards.',
    body: z.strictObject({
      authorName: requiredText(),
      text: requiredText(MAX_TEXT_LENGTH),
      at: moment.pipe(z.coerce.date().min(0, 'Use a time after 1970')).optional(),
    }),
    ...actingOn(steps, putComment),
  },
  {
    name: 'withdrawStep',
    method: 'post',
    path: '/steps/:ref/withdraw',
    summary: 'Take an open step off the tablet',
    ...actingOn(steps, withdrawStep),
  },
  {
    name: 'completeStep',
    method: 'post',
    path: '/steps/:ref/complete',
    summary: 'Say that an open step was decided on the desktop',
    body: z.strictObject(verdictSchema.shape),
    ...actingOn(steps, completeStep),
  },
  {
    name: 'acknowledgeStep',
    method: 'post',
    path: '/steps/:ref/acknowledge',
    summary: 'Acknowledge the attorney’s decision, which makes the step returned',
    ...actingOn(steps, acknowledgeStep),
  },
  {
    name: 'listDecisions',
    method: 'get',
    path: '/decisions',
    summary: 'List the steps whose decisions are not yet acknowledged',
    query: pageQuery,
    reply: pageOf(steps.reply),
    run: (context, { actor, query }) => readUnacknowledged(context, actor, query.after),
  },
  {
    name: 'listChanges',
    method: 'get',
    path: '/changes',
    summary: 'Read what tablets and the portal changed since the cursor',
    query: z.object({
      cursor: requiredText(MAX_TEXT_LENGTH).optional().describe('The last reply’s `cursor`.'),
    }),
    reply: z.object({ items: z.array(changeSchema), cursor: z.string(), more: flag }),
    run: (context, { actor, query }) => readChanges(context, actor, query.cursor),
  },
];
