export const indexById = (records) => new Map(records.map((record) => [record.id, record]));

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

export const definedEntries = (values) =>
  Object.entries(values ?? {}).filter(([, value]) => value !== undefined);
