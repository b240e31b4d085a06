// Counted loops, because without a JIT they run about twice as fast as `reduce` or `for…of`.

export const sumOf = (items, valueOf) => {
  let sum = 0;
  for (let index = 0; index < items.length; index += 1) sum += valueOf(items[index]);
  return sum;
};

export const maxOf = (items, valueOf, least = -Infinity) => {
  let max = least;
  for (let index = 0; index < items.length; index += 1) {
    const value = valueOf(items[index]);
    if (value > max) max = value;
  }
  return max;
};

export const minOf = (items, valueOf) => -maxOf(items, (item) => -valueOf(item));

/** The first item of the lowest cost. */
export const cheapest = (items, costOf) => {
  let best;
  let lowest = Infinity;
  for (const item of items) {
    const cost = costOf(item);
    if (cost < lowest) {
      best = item;
      lowest = cost;
    }
  }
  return best;
};

/**
 * Whole positions from `min` to `max` for items `{wish, weight, gap}`, in order and each at least
 * its `gap` past the one before. Items that would collide are pooled at their weighted mean.
 */
export const spread = (items, min, max) => {
  const offsets = [];
  const pools = [];
  let length = 0;
  items.forEach(({ wish, weight, gap }, index) => {
    if (index > 0) length += gap;
    offsets.push(length);
    const pool = { first: index, at: wish - length, weight };
    while (pools.length > 0 && pools[pools.length - 1].at > pool.at) {
      const before = pools.pop();
      pool.first = before.first;
      pool.weight += before.weight;
      pool.at += ((before.at - pool.at) * before.weight) / pool.weight;
    }
    pools.push(pool);
  });
  let current = 0;
  return offsets.map((offset, index) => {
    if (pools[current + 1]?.first === index) current += 1;
    return offset + Math.max(min, Math.min(max - length, Math.round(pools[current].at)));
  });
};
