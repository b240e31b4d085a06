import { groupBy } from '../../lists.js';
import { jurisdictionName } from '../../records/jurisdictions.js';
import { invalid } from '../../refusal.js';
import { rowName } from './draft.js';
import { nameKey } from './names.js';

// A group often uses one name in several places, so an entity is known by both.
const identityOf = ({ legalName, jurisdiction }) => `${jurisdiction} ${nameKey(legalName)}`;

const repeatOf = (earlier, { legalName, ...values }) => {
  const differing = Object.keys(values).find((field) => values[field] !== earlier.values[field]);
  if (!differing) return { action: 'none' };
  throw invalid({ [differing]: `${rowName(earlier)} lists this entity too, and differs here` });
};

/** Plans the rows, and returns the entities that the client will then have. */
export const planEntities = (draft, rows, { entities }) => {
  const listed = new Set(rows.map(({ values }) => identityOf(values)));
  const existing = groupBy(entities, identityOf);
  const unlisted = groupBy(
    entities.filter((entity) => !listed.has(identityOf(entity))),
    ({ legalName }) => nameKey(legalName),
  );
  const firstRows = new Map();
  const created = [];

  const outcomeOf = (row) => {
    const { values } = row;
    const identity = identityOf(values);
    if (firstRows.has(identity)) return repeatOf(firstRows.get(identity), values);
    firstRows.set(identity, row);

    const { legalName, ...details } = values;
    const [current, another] = existing.get(identity) ?? [];
    if (another) {
      throw invalid({ legalName: 'Two of the client’s entities have this name and jurisdiction' });
    }
    if (current) return draft.update('entities', current, details);

    const [namesake] = unlisted.get(nameKey(legalName)) ?? [];
    if (namesake) {
      throw invalid({
        jurisdiction: `The client has an entity of this name in ${jurisdictionName(namesake.jurisdiction)}. If that one moved, change it in the app first. If this is another, list both in the file.`,
      });
    }
    const entity = draft.create('entities', values);
    created.push(entity);
    return { action: 'create', values: { ...values, type: entity.type, status: entity.status } };
  };

  for (const row of rows) draft.planRow(row, outcomeOf);
  return [...entities, ...created];
};
