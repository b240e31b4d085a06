import { changesTo, newRecord } from '../../records/editing.js';
import { Refusal } from '../../refusal.js';
import { KINDS } from '../kinds.js';

/**
 * Collects what an import would do. Nothing is written here.
 *
 *   creations  `{collection, record}`, each after what it refers to
 *   updates    `{collection, current, changes}`
 *   outcomes   each good row with its `action` (create, update or none) and what else to show
 *   problems   as in a reading, with the `field` and its `value` in place of what was typed
 */
export const createDraft = ({ clientId, newId }) => {
  const plan = { creations: [], updates: [], outcomes: [], problems: [] };

  const create = (collection, fields, stored) => {
    const record = {
      ...newRecord(collection, { ...fields, clientId, id: fields.id ?? newId() }),
      ...stored,
      clientId,
    };
    plan.creations.push({ collection, record });
    return record;
  };

  /** Gives the outcome of bringing `current` in line with `fields`. */
  const update = (collection, current, fields) => {
    const changes = changesTo(collection, current, fields);
    const changed = Object.keys(changes);
    if (changed.length === 0) return { action: 'none' };

    plan.updates.push({ collection, current, changes });
    const before = Object.fromEntries(changed.map((field) => [field, current[field]]));
    return { action: 'update', before };
  };

  const report = ({ sheet, row, kind, values }, { fields, message }) => {
    const [field] = Object.keys(fields);
    const column = KINDS[kind].columns[field].title;
    plan.problems.push({ sheet, row, column, field, value: values[field], message });
  };

  /** A Refusal from `work`, which names the faulty field, becomes the row's problem. */
  const attempt = (row, work) => {
    try {
      work();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      report(row, error);
    }
  };

  const planRow = (row, outcomeOf) =>
    attempt(row, () => plan.outcomes.push({ ...row, ...outcomeOf(row) }));

  return { plan, create, update, report, attempt, planRow };
};

/** How a message about one row points at another. */
export const rowName = ({ sheet, row }) => (sheet ? `Row ${row} of “${sheet}”` : `Row ${row}`);
