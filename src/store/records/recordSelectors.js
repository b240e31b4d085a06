import { indexById } from '../../../domain/lists.js';
import { selectSetAside } from '../queueSelectors.js';
import { selectSnapshot } from '../snapshotSelectors.js';

export const selectClient = (state, clientId) =>
  selectSnapshot(state, 'clients')?.clients.find((client) => client.id === clientId) ??
  selectSnapshot(state, 'structure', clientId)?.client;

/** A 403 hides the edit actions at once, whatever level the last snapshot gave. */
export const selectCanEdit = (state, clientId) =>
  selectClient(state, clientId)?.level === 'edit' &&
  !selectSetAside(state).some(
    (change) => change.clientId === clientId && change.refusal.code === 'forbidden',
  );

/** The holders of these snapshots by id. One that is an entity bears the entity's present name. */
export const holdersById = (...snapshots) => {
  const known = snapshots.filter(Boolean);
  const entities = indexById(known.flatMap((snapshot) => snapshot.entities));
  return indexById(
    known
      .flatMap((snapshot) => snapshot.holders)
      .map((holder) => ({
        ...holder,
        holderName: entities.get(holder.holderEntityId)?.legalName ?? holder.holderName,
      })),
  );
};
