import { groupBy } from '../../lists.js';
import { invalid } from '../../refusal.js';
import { rightsOn } from '../../shares/votes.js';
import { rowName } from './draft.js';
import { nameKey } from './names.js';

// "A" and "Class A Shares" are one class. As two, they would double the entity's capital.
const classKey = (entityId, name) =>
  `${entityId} ${nameKey(name).replace(/^class | (shares?|stock)$/g, '')}`;

const checkRights = (shareClass, values) => {
  const { votingRights, votesPerShare } = rightsOn(shareClass, values.asOf);
  const source = shareClass.row ? rowName(shareClass.row) : 'The minute book';
  if (values.votingRights !== votingRights) {
    const rights = votingRights ? 'voting' : 'non-voting';
    throw invalid({ votingRights: `${source} has this class as ${rights}` });
  }
  if (votingRights && (values.votesPerShare ?? votesPerShare) !== votesPerShare) {
    throw invalid({ votesPerShare: `${source} has ${votesPerShare} for this class` });
  }
};

/** Returns a function that gives a row's class. One that it adds to the draft keeps that `row`. */
export const classFinder = (draft, shareClasses) => {
  const classes = groupBy(shareClasses, ({ entityId, name }) => classKey(entityId, name));
  return ({ id: entityId }, row) => {
    const { values } = row;
    const key = classKey(entityId, values.shareClass);
    if (!classes.has(key)) {
      const created = draft.create('shareClasses', {
        ...values,
        entityId,
        name: values.shareClass,
      });
      classes.set(key, [{ ...created, row }]);
    }
    const [shareClass, another] = classes.get(key);
    if (another) throw invalid({ shareClass: 'Two of the entity’s classes have this name' });
    checkRights(shareClass, values);
    return shareClass;
  };
};
