import { indexById } from '../../../domain/lists.js';
import { haystackOf, holdsTerms } from '../../../domain/search/terms.js';
import { capTableOn } from '../../../domain/shares/capTable.js';
import { compareNames } from '../../../domain/text.js';
import { memoize } from '../memoize.js';

// Hits from the device's own copies, in the shape that the server gives them.

const placeOf = ({ id, clientId, legalName }) => ({
  clientId,
  entityId: id,
  entityName: legalName,
});

const hitsInStructure = (structure, today) => {
  const entities = indexById(structure.entities);
  const holders = indexById(structure.holders);
  const isOutsider = (id) => holders.has(id) && !entities.has(holders.get(id).holderEntityId);

  const holdingsOf = ({ shareClass, holdings }) =>
    holdings
      .filter(({ holderId }) => isOutsider(holderId) && entities.has(shareClass.entityId))
      .map(({ holderId, shares }) => ({
        ...placeOf(entities.get(shareClass.entityId)),
        kind: 'person',
        id: holderId,
        title: holders.get(holderId).holderName,
        className: shareClass.name,
        shares,
      }));

  return [
    ...structure.entities.map((entity) => ({
      ...entity,
      ...placeOf(entity),
      kind: 'entity',
      title: entity.legalName,
    })),
    ...capTableOn(structure, today).classes.flatMap(holdingsOf),
  ];
};

const hitsInBook = ({ entities, officers, documents }) =>
  entities.map(placeOf).flatMap((place) => [
    ...officers.map((officer) => ({
      ...officer,
      ...place,
      kind: 'person',
      title: officer.personName,
    })),
    ...documents.map((document) => ({ ...document, ...place, kind: 'document' })),
  ]);

const haystackOfHit = memoize((hit) => haystackOf(hit.title));

/** Returns `find(terms)` over these snapshots. Nothing is read until the first search. */
export const cachedHitFinder = (structures, books, today) => {
  let hits;
  return (terms) => {
    hits ??= [
      ...books.flatMap(hitsInBook),
      ...structures.flatMap((structure) => hitsInStructure(structure, today)),
    ].sort((a, b) => compareNames(a.title, b.title));
    const matches = holdsTerms(terms);
    return hits.filter((hit) => matches(haystackOfHit(hit)));
  };
};
