import { cheapest, sumOf } from '../numbers.js';
import { BOX_GAP, LANE_GAP } from '../spacing.js';

// Cells that have been lined up form a `group`, and nothing moves one of them without the rest.

/** The least distance from the left side of a cell to that of the next. */
export const pitch = (left, right) =>
  left.width + (left.isLane && right.isLane ? LANE_GAP : BOX_GAP);

/**
 * How far each group moves if `group` goes `distance` and pushes its neighbours along, or nothing
 * if that would move `fixed`, leave the page or take more pushes than are left.
 */
const planPush = (page, group, distance, fixed) => {
  const { rows, width } = page;
  const step = Math.sign(distance);
  const moves = new Map([[group, Math.abs(distance)]]);
  const pending = new Set([group]);
  for (const pushing of pending) {
    pending.delete(pushing);
    page.pushesLeft -= pushing.length;
    if (page.pushesLeft < 0) return null;
    for (const cell of pushing) {
      const x = cell.x + step * moves.get(pushing);
      if (x < 0 || x + cell.width > width) return null;
      const next = rows[cell.level][cell.order + step];
      if (!next) continue;
      const overlap = step > 0 ? x + pitch(cell, next) - next.x : next.x + pitch(next, cell) - x;
      if (overlap <= (moves.get(next.group) ?? 0)) continue;
      if (next.group === fixed) return null;
      moves.set(next.group, overlap);
      pending.add(next.group);
    }
  }
  return [...moves].map(([cells, move]) => ({ cells, by: step * move }));
};

/** Moves `upper` by `distance` against `lower`, if there is room. From then on they move as one. */
export const weld = (page, upper, lower, distance) => {
  if (upper.group === lower.group) return;
  if (distance !== 0) {
    const plans = [
      planPush(page, upper.group, distance, lower.group),
      planPush(page, lower.group, -distance, upper.group),
    ].filter(Boolean);
    if (plans.length === 0) return;
    const upheaval = (plan) => sumOf(plan, ({ cells, by }) => cells.length * Math.abs(by));
    for (const { cells, by } of cheapest(plans, upheaval)) for (const cell of cells) cell.x += by;
  }
  for (const cell of upper.group) {
    lower.group.push(cell);
    cell.group = lower.group;
  }
};
