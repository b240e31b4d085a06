import { groupBy } from '../../lists.js';
import { createDraft } from './draft.js';
import { planEntities } from './entities.js';
import { nameKey } from './names.js';
import { planOfficers } from './officers.js';
import { planShareholdings } from './shareholdings.js';

const inFileOrder = (items) =>
  [...groupBy(items, ({ sheet }) => sheet).values()].flatMap((ofSheet) =>
    ofSheet.sort((a, b) => a.row - b.row),
  );

/** A row about an entity whose own row is faulty would only repeat that problem, so it waits. */
const plannableRows = ({ rows, problems }) => {
  const faulty = new Set(
    problems.flatMap(({ legalName }) => (legalName ? nameKey(legalName) : [])),
  );
  return rows.filter(({ values: { entity } }) => !entity || !faulty.has(nameKey(entity)));
};

/**
 * What a reading would do to a client, as `createDraft` describes it. `records` holds the client's
 * live records by collection, and its deleted holders too.
 */
export const planImport = (reading, records, { clientId, newId }) => {
  const draft = createDraft({ clientId, newId });
  const rows = groupBy(plannableRows(reading), ({ kind }) => kind);

  const entities = planEntities(draft, rows.get('entities') ?? [], records);
  if (rows.has('officers')) planOfficers(draft, rows.get('officers'), { ...records, entities });
  if (rows.has('shareholdings')) {
    planShareholdings(draft, rows.get('shareholdings'), { ...records, entities });
  }

  const { outcomes, problems } = draft.plan;
  const counts = { create: 0, update: 0, none: 0 };
  for (const { action } of outcomes) counts[action] += 1;
  return {
    ...draft.plan,
    counts,
    outcomes: inFileOrder(outcomes),
    problems: inFileOrder([...reading.problems, ...problems]),
    unread: reading.unread,
  };
};
