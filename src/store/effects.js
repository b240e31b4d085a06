// An effect says what a change does to one record. `apply` gets undefined where it is absent.

/** Adds the record, unless the snapshot already has it at this version or a later one. */
export const put = (collection, record) => ({
  collection,
  id: record.id,
  apply: (known) => (known?.version >= record.version ? known : record),
});

export const patch = (collection, id, revise) => ({
  collection,
  id,
  apply: (known) => known && revise(known),
});

export const drop = (collection, id) => ({ collection, id, apply: () => undefined });

/**
 * The same effect, leaving `unsynced` on the record for screens to show. It is applied again after
 * every step of a long queue, so it keeps its last result.
 */
export const marked = (effect, unsynced) => {
  let last;
  return {
    ...effect,
    apply: (known) => {
      if (!last || last.known !== known) {
        const record = effect.apply(known);
        last = { known, result: record && { ...record, unsynced } };
      }
      return last.result;
    },
  };
};
