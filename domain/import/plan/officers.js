import { compareDates, END_OF_TIME } from '../../dates.js';
import { groupBy } from '../../lists.js';
import { invalid } from '../../refusal.js';
import { rowName } from './draft.js';
import { entityFinder, nameKey } from './names.js';

const postOf = ({ entityId, role, personName }) => `${entityId} ${role} ${nameKey(personName)}`;

// A term may begin on the day that the last one ends.
const overlap = (a, b) =>
  a.startOn < (b.endOn ?? END_OF_TIME) && b.startOn < (a.endOn ?? END_OF_TIME);

/** An appointment is known by its entity, person, role and start date. Only its end can change. */
export const planOfficers = (draft, rows, { entities, officers }) => {
  const { ownerOf } = entityFinder(entities);
  const termsByPost = groupBy(
    officers.map((officer) => ({ ...officer, officer })),
    postOf,
  );

  const restate = (term, { endOn }, row) => {
    if (term.row) {
      if (!endOn || endOn === term.endOn) return { action: 'none' };
      throw invalid({ endOn: `${rowName(term.row)} lists this appointment with another end date` });
    }
    Object.assign(term, { row, endOn: endOn ?? term.endOn });
    return draft.update('officers', term.officer, { endOn });
  };

  const outcomeOf = (row) => {
    const { values } = row;
    const fields = { ...values, entityId: ownerOf(values).id };
    const post = postOf(fields);
    const terms = termsByPost.get(post) ?? [];
    const same = terms.find(({ startOn }) => startOn === values.startOn);
    if (same) return restate(same, values, row);

    // "Other" stands for many offices, and one person can hold several at once.
    const clash = values.role !== 'other' && terms.find((term) => overlap(term, values));
    if (clash) {
      const source = clash.row ? rowName(clash.row) : 'The datasheet';
      throw invalid({
        startOn: `${source} has this person in this role from another date, and the two terms overlap`,
      });
    }
    termsByPost.set(post, [...terms, { ...draft.create('officers', fields), row }]);
    return { action: 'create' };
  };

  // Earliest first, so that a row which ends one term makes room for the next.
  const inDateOrder = [...rows].sort((a, b) => compareDates(a.values.startOn, b.values.startOn));
  for (const row of inDateOrder) draft.planRow(row, outcomeOf);
};
