import { SESSION_IS_LIVE } from './accounts/sessionService.js';
import { EXPORT_IS_OVER } from './bookPdf/exportService.js';
import { queueUnfinishedFiles } from './documents/processingService.js';

// Far longer than any upload, conversion or export may take.
const INCOMING_LIFETIME_MS = 24 * 60 * 60_000;

// Idempotency keys are never removed: a tablet's sealed queue may be replayed at any later time.
const EXPIRED = [
  `book_exports WHERE ${EXPORT_IS_OVER}`,
  'challenges WHERE expires_at < now()',
  'password_links WHERE expires_at < now()',
  'throttles WHERE resets_at < now()',
  'staged_imports WHERE expires_at < now()',
  `sessions s WHERE NOT (${SESSION_IS_LIVE})`,
];

export const keepHouse = async (context) => {
  for (const rows of EXPIRED) await context.db.query(`DELETE FROM ${rows}`);
  await context.files.clearIncoming(Date.now() - INCOMING_LIFETIME_MS);
  await queueUnfinishedFiles(context);
};
