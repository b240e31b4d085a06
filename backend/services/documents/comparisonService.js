import { firstRow } from '../../config/database.js';
import { runForRequest, tooBusy } from '../gateways/workers.js';

// About 2,000 full pages.
const MAX_LAYOUT_BYTES = 16 * 1024 * 1024;
const MAX_WAITING = 32;

const filename = new URL('./comparing/comparisonWorker.js', import.meta.url).href;

const readLayout = (db, key) =>
  firstRow(
    db,
    `SELECT searchable, CASE WHEN octet_length(layout::text) <= $2 THEN layout::text END AS layout
     FROM files LEFT JOIN file_layouts ON file_key = key WHERE key = $1`,
    [key, MAX_LAYOUT_BYTES],
  );

/**
 * What changed from one stored file to another. The caller checks access to both. The `status` is
 * 'ready', 'pending' while either is being read, or 'unavailable' with a `reason`.
 */
export const compareFiles = async (context, beforeKey, afterKey) => {
  const { db, workers } = context;
  if (workers.documents.queueSize >= MAX_WAITING) throw tooBusy();
  const files = [await readLayout(db, beforeKey), await readLayout(db, afterKey)];
  const [states, layouts] = ['searchable', 'layout'].map((name) => files.map((file) => file[name]));
  if (states.includes(false)) return { status: 'unavailable', reason: 'no_text' };
  if (states.includes(null)) return { status: 'pending' };
  if (layouts.includes(null)) return { status: 'unavailable', reason: 'too_long' };

  return runForRequest(context, layouts, { filename, name: 'compareLayouts' });
};
