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

const anyOf = (words) => `(${words.split(/,\s+/).join('|')})`;

// A long form marks an entity anywhere in a name, and a short one only at its end.
const LONG_FORMS = `inc, incorporated, corp, corporation, company, ltd, limited, ltee, ltda, limitada,
  llc, llp, plc, ulc, gmbh, sarl`;
const SHORT_FORMS = `co, lp, pty, pte, ag, kg, mbh, sa, sas, sl, slu, spa, srl, sprl, bv, bvba, nv, cv,
  ab, as, a/s, aps, oy, kft, sro, oo, kk, bhd, fze`;
const INSTITUTIONS = `trust, fund, foundation, holding, holdings, partners, partnership, capital,
  ventures, investments, enterprises, group, bank, plan, estate of`;

const LEGAL_FORM = new RegExp(`( ${anyOf(`${LONG_FORMS}, ${SHORT_FORMS}`)})+$`);
const INSTITUTION = new RegExp(`\\b${anyOf(`${LONG_FORMS}, ${INSTITUTIONS}`)}\\b`);

/** A name's key without its "Ltd." or "Inc.". */
export const stemKey = (name) => nameKey(name).replace(LEGAL_FORM, '');

const ABBREVIATIONS = { limited: 'ltd', incorporated: 'inc', corporation: 'corp', company: 'co' };

/** A name's key in which "Limited" and "Ltd." are the same. */
export const shortKey = (name) =>
  nameKey(name).replace(
    /\b(limited|incorporated|corporation|company)\b/g,
    (word) => ABBREVIATIONS[word],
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
