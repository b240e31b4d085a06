/** A tablet runs one copy of the app, so its locks are chains of promises and nobody else listens. */
export const createSingleInstance = () => {
  const tails = new Map();
  return {
    exclusive: (name, task) => {
      const result = (tails.get(name) ?? Promise.resolve()).then(() => task());
      tails.set(
        name,
        result.catch(() => {}),
      );
      return result;
    },
    announce: () => {},
    subscribe: () => () => {},
  };
};
