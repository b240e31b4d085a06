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

export const consoleActor = (firm) => systemActor(firm, 'console', 'Server console');

export const createFirm = async (tx, input) => {
  const { name, timeZone } = parse(firmSchema, input);
  const firm = await firstRow(
    tx.db,
    `INSERT INTO firms (name, time_zone) VALUES ($1, $2)
     RETURNING id, name, time_zone AS "timeZone"`,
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
