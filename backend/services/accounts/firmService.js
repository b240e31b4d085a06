import { IANAZone } from 'luxon';
import { z } from 'zod';
import { parse, requiredText } from '../../../domain/validation.js';
import { firstRow } from '../../config/database.js';
import { audit } from '../auditService.js';
import { systemActor } from './actors.js';

const firmSchema = z.object({
  name: requiredText(),
  timeZone: requiredText().refine(IANAZone.isValidZone, 'Use a time zone like America/Toronto'),
});

const FIRM_FIELDS = 'id, name, time_zone AS "timeZone"';

export const consoleActor = (firm) => systemActor(firm, 'console', 'Server console');

export const createFirm = async (tx, input) => {
  const { name, timeZone } = parse(firmSchema, input);
  const firm = await firstRow(
    tx.db,
    `INSERT INTO firms (name, time_zone) VALUES ($1, $2) RETURNING ${FIRM_FIELDS}`,
    [name, timeZone],
  );
  await audit(tx, consoleActor(firm), {
    action: 'create',
    collection: 'firms',
    recordId: firm.id,
    after: firm,
  });
  return firm;
};

/** Holds the actor's firm until the transaction ends. Writes that only refer to it do not wait. */
export const lockFirm = ({ db }, actor) =>
  firstRow(db, `SELECT ${FIRM_FIELDS} FROM firms WHERE id = $1 FOR NO KEY UPDATE`, [actor.firmId]);

export const updateFirm = async (tx, actor, input) => {
  const after = parse(firmSchema, input);
  const { id, ...before } = await lockFirm(tx, actor);
  if (before.name === after.name && before.timeZone === after.timeZone) return;

  await tx.db.query('UPDATE firms SET name = $2, time_zone = $3 WHERE id = $1', [
    id,
    after.name,
    after.timeZone,
  ]);
  await audit(tx, actor, { action: 'update', collection: 'firms', recordId: id, before, after });
};
