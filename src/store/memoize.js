/** Remembers a result for as long as the object it was worked out from lives. */
export const memoize = (compute) => {
  const results = new WeakMap();
  return (source) => {
    if (!results.has(source)) results.set(source, compute(source));
    return results.get(source);
  };
};
