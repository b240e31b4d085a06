import { foldedNodes } from './columns.js';
import { maxOf, sumOf } from '../numbers.js';
import { columnsOf, coreOf, dealRows, rowWidth } from './rows.js';
import { BOX_GAP, ENTRY, EXIT, LINE_GAP, PAGE } from '../spacing.js';

const ASPECT = PAGE.width / PAGE.height;
// How much smaller a plainer picture may be and still win. The plainest folds nothing, and the next
// keeps each box in the row below its holders.
const FAVOUR = { unfolded: 1.4, folded: 1.15, narrowed: 1 };
const MAX_UNFOLDED = 30;
// The area of a finished picture for each unit of box, and the extra for a holder's box.
const SPREAD = { box: 1.25, holder: 6.5 };
// The core's rows share the height, though not every one of them has columns.
const CORE_DAMPING = 0.9;
// Column heights are tried in steps, and fewer of them for more nodes.
const TRIES = { min: 3, max: 12, nodes: 600, step: 1.15 };
const WORTH_NARROWING = 1.02;

export const scaleOnPage = ({ width, height }) =>
  Math.min(1, PAGE.width / width, PAGE.height / height);

const tallestIn = (row) => maxOf(row, (cell) => cell.height);

/** Roughly how far the next row starts below this one, which it tucks into where it can. */
const rowPitch = (row) => {
  const mean = sumOf(row, (cell) => cell.height) / row.length;
  const tracks = sumOf(row, ({ node }) => (node?.ins.length > 1 ? 1 : 0));
  return (3 * tallestIn(row) + mean) / 4 + EXIT + tracks * LINE_GAP + ENTRY;
};

const toPlan = (rows, favour) => ({
  rows,
  favour,
  width: maxOf(rows, rowWidth) - BOX_GAP,
  height: sumOf(rows.slice(0, -1), rowPitch) + tallestIn(rows[rows.length - 1]),
});

/** Full rows, and then rows narrowed towards the page's shape while that enlarges the picture. */
const foldedPlans = (core, room) => {
  const columns = columnsOf(core, room);
  const plans = [toPlan(dealRows(core, columns, Infinity), FAVOUR.folded)];
  for (const plan of plans) {
    const limit = Math.max(PAGE.width, Math.sqrt(plan.width * plan.height * ASPECT));
    if (limit >= plan.width) break;
    const narrowed = toPlan(dealRows(core, columns, limit), FAVOUR.narrowed);
    if (scaleOnPage(narrowed) >= scaleOnPage(plan) * WORTH_NARROWING) plans.push(narrowed);
  }
  return plans;
};

const unfoldedPlan = (sorted) => {
  const core = coreOf(sorted, new Set());
  return toPlan(dealRows(core, columnsOf(core, 0), Infinity), FAVOUR.unfolded);
};

/** Column heights around the one that would give the picture the page's shape, lowest first. */
const roomsToTry = (sorted, core) => {
  const area = sumOf(
    sorted,
    ({ width, height, outs }) =>
      width * height * (SPREAD.box + (outs.length > 0 ? SPREAD.holder : 0)),
  );
  const likely =
    Math.sqrt(area / ASPECT) / maxOf(core, (member) => member.reach, 1) ** CORE_DAMPING;
  const count = Math.max(TRIES.min, Math.min(TRIES.max, Math.round(TRIES.nodes / sorted.length)));
  return Array.from(
    { length: count },
    (_, index) => likely * TRIES.step ** (index - (count - 1) / 2),
  );
};

const promiseOf = (plan) => scaleOnPage(plan) * plan.favour;

/** Different ways to deal the nodes into rows, with estimated sizes, the most promising first. */
export const plansFor = (sorted) => {
  const core = coreOf(sorted, foldedNodes(sorted));
  const plans = roomsToTry(sorted, core).flatMap((room) => foldedPlans(core, room));
  if (sorted.length <= MAX_UNFOLDED) plans.push(unfoldedPlan(sorted));
  const bySize = new Map(plans.map((plan) => [`${plan.width}×${plan.height}`, plan]));
  return [...bySize.values()].sort((a, b) => promiseOf(b) - promiseOf(a));
};
