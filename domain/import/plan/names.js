import { groupBy } from '../../lists.js';
import { jurisdictionName } from '../../records/jurisdictions.js';
import { invalid } from '../../refusal.js';
import { fold } from '../../text.js';
import { readPlace } from '../places.js';

/** Names match whatever their case, accents, commas and full stops. */
export const nameKey = (name) =>
  fold(name)
    .replace(/\.(?!\d)/g, '')
    .replace(/&/g, ' and ')
    .replace(/[\s,\-‑–—]+/g, ' ')
    .trim();

const LEGAL_FORM =
  /( (inc|incorporated|corp|corporation|co|company|ltd|limited|ltee|llc|llp|lp|plc|ulc|pty|pte|gmbh|ag|sarl|sas|sa|spa|srl|bv|nv|ab|oy|ltda))+$/;
const INSTITUTION =
  /\b(trust|fund|foundation|holdings?|partners|partnership|capital|ventures|investments|group|bank|plan|estate of)\b/;

/** A name's key without its "Ltd." or "Inc.". */
export const stemKey = (name) => nameKey(name).replace(LEGAL_FORM, '');

const SHORT_FORMS = { limited: 'ltd', incorporated: 'inc', corporation: 'corp', company: 'co' };

/** A name's key in which "Limited" and "Ltd." are the same. */
export const shortKey = (name) =>
  nameKey(name).replace(
    /\b(limited|incorporated|corporation|company)\b/g,
    (word) => SHORT_FORMS[word],
  );

export const soundsLikeEntity = (name) =>
  [LEGAL_FORM, INSTITUTION].some((words) => words.test(nameKey(name)));

/** Finds the entities of a name. "Alder Ltd. (Ontario)" picks one of several that share it. */
export const entityFinder = (entities) => {
  const byName = groupBy(entities, ({ legalName }) => nameKey(legalName));

  const inNamedPlace = (text) => {
    const [, name, place] = text.match(/^(.+)\(([^()]+)\)$/) ?? [];
    const isThere = ({ jurisdiction }) =>
      place === jurisdictionName(jurisdiction) || readPlace(place).value === jurisdiction;
    return (name && byName.get(nameKey(name))?.filter(isThere)) || [];
  };

  /** The entity that a row's `field` names, if any. A name that fits two is refused. */
  const find = (values, field) => {
    const [entity, another] = byName.get(nameKey(values[field])) ?? inNamedPlace(values[field]);
    if (!another) return entity;
    const example = `${entity.legalName} (${jurisdictionName(entity.jurisdiction)})`;
    throw invalid({
      [field]: `More than one of the client’s entities has this name. Add its jurisdiction, like “${example}”.`,
    });
  };

  const ownerOf = (values) => {
    const entity = find(values, 'entity');
    if (entity) return entity;
    throw invalid({
      entity:
        'The client has no entity of this name. Check the spelling, or import the entities first.',
    });
  };

  return { find, ownerOf };
};
