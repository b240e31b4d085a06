import { z } from 'zod';
import { Refusal } from '../../../domain/refusal.js';
import { id, parse, requiredText } from '../../../domain/validation.js';
import { firstRow } from '../../config/database.js';
import { runForRequest } from '../gateways/workers.js';
import { requireClient } from '../records/accessService.js';
import { applyImport } from './importService.js';

const READER = {
  filename: new URL('./spreadsheets.js', import.meta.url).href,
  name: 'readSpreadsheet',
  seconds: 120,
};

const uploadSchema = z.object({ clientId: id, fileName: requiredText() });

/** Reads an uploaded file and keeps its rows for the uploader to confirm. Returns their id. */
export const stageImport = async (context, actor, { path, ...input }) => {
  const { clientId, fileName } = parse(uploadSchema, input);
  await requireClient(context, actor, clientId, 'edit');
  const reading = await runForRequest(context, path, READER);

  await context.db.query('DELETE FROM staged_imports WHERE expires_at <= now()');
  const staged = await firstRow(
    context.db,
    `INSERT INTO staged_imports (user_id, client_id, file_name, reading) VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [actor.userId, clientId, fileName, JSON.stringify(reading)],
  );
  return staged.id;
};

export const findStagedImport = async ({ db }, actor, stagedId) => {
  const staged = await firstRow(
    db,
    `SELECT s.id, s.client_id AS "clientId", c.name AS "clientName", s.file_name AS "fileName", s.reading
     FROM staged_imports s JOIN clients c ON c.id = s.client_id
     WHERE s.id = $1 AND s.user_id = $2 AND s.expires_at > now()`,
    [stagedId, actor.userId],
  );
  if (!staged) {
    throw new Refusal(
      'not_found',
      'This file has already been imported, or its preview has expired',
    );
  }
  return { ...staged, reading: JSON.parse(staged.reading) };
};

export const confirmImport = async (tx, actor, stagedId, fingerprint) => {
  const staged = await findStagedImport(tx, actor, stagedId);
  const counts = await applyImport(tx, actor, staged, fingerprint);
  await tx.db.query('DELETE FROM staged_imports WHERE id = $1', [stagedId]);
  return { ...staged, counts };
};
