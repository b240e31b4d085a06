import { groupBy } from '../../lists.js';
import { holderForEntity } from '../../records/holders.js';
import { invalid } from '../../refusal.js';
import { nameKey, shortKey, soundsLikeEntity, stemKey } from './names.js';

const fitsTwo = () =>
  invalid({
    holderName:
      'This name fits more than one of the client’s holders and entities. Rename one in the app first.',
  });

/**
 * Returns a function that gives a row's `{holder, isNewlyLinked}`, and adds to the draft any
 * holder that the client does not have yet.
 */
export const holderFinder = (draft, { entities, holders }, findEntity) => {
  const live = holders.filter(({ deleted }) => !deleted);
  const takenIds = new Set(holders.map(({ id }) => id));
  const entityIds = new Set(entities.map(({ id }) => id));
  const byEntity = new Map(live.map((holder) => [holder.holderEntityId, holder]));
  const outsiders = groupBy(
    live.filter(({ holderEntityId }) => !entityIds.has(holderEntityId)),
    ({ holderName }) => nameKey(holderName),
  );
  const byShortName = groupBy(entities, ({ legalName }) => shortKey(legalName));
  const byStem = groupBy(entities, ({ legalName }) => stemKey(legalName));

  // Holdings can be recorded before the holder's own entity is. The holder then becomes its link.
  const link = (entity, [namesake, another]) => {
    const isFree = namesake.holderType === 'entity' && !namesake.holderEntityId;
    if (another || !isFree || byEntity.has(entity.id)) throw fitsTwo();
    draft.update('holders', namesake, { holderEntityId: entity.id });
    outsiders.delete(nameKey(namesake.holderName));
    byEntity.set(entity.id, { ...namesake, holderEntityId: entity.id });
  };

  const groupHolder = (entity, { holderName }) => {
    const namesakes = outsiders.get(nameKey(holderName));
    if (namesakes) link(entity, namesakes);
    if (!byEntity.has(entity.id)) {
      const { id, ...fields } = holderForEntity(entity);
      byEntity.set(
        entity.id,
        draft.create('holders', takenIds.has(id) ? fields : { id, ...fields }),
      );
    }
    return { holder: byEntity.get(entity.id), isNewlyLinked: Boolean(namesakes) };
  };

  // Taken for an outsider, "Alder Holdings" would cut Alder Holdings Ltd. out of the diagram.
  const refuseNearMiss = ({ holderName, holderType }, issuer) => {
    const near = byShortName.get(shortKey(holderName)) ?? byStem.get(nameKey(holderName));
    const meant = holderType !== 'person' && near?.find(({ id }) => id !== issuer.id);
    if (!meant) return;
    throw invalid({
      holderName: `This is close to the client’s entity “${meant.legalName}”. Write that name exactly. If this is a person, say so under “Holder type”; if another entity, record its first shares in the app.`,
    });
  };

  const outsideHolder = (values, issuer) => {
    const { holderName, holderType = soundsLikeEntity(holderName) ? 'entity' : 'person' } = values;
    const key = nameKey(holderName);
    if (!outsiders.has(key)) {
      refuseNearMiss(values, issuer);
      outsiders.set(key, [draft.create('holders', { holderName, holderType })]);
    }
    const [holder, another] = outsiders.get(key);
    if (another) throw fitsTwo();
    return { holder, isNewlyLinked: false };
  };

  return (values, issuer) => {
    const entity = findEntity(values, 'holderName');
    const found = entity ? groupHolder(entity, values) : outsideHolder(values, issuer);
    const { holderType } = found.holder;
    if (values.holderType && values.holderType !== holderType) {
      const known = holderType === 'person' ? 'a person' : 'an entity';
      throw invalid({ holderType: `This holder is already known as ${known}` });
    }
    return found;
  };
};
