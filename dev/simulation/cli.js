import { parseArgs } from 'node:util';
import { simulate } from './simulate.js';

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '100' },
    seed: { type: 'string', default: '1' },
    'without-idempotency': { type: 'boolean', default: false },
  },
});
const [runs, firstSeed] = [Number(values.runs), Number(values.seed)];
if (!Number.isInteger(runs) || runs < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: npm run simulate -- [--runs N] [--seed S] [--without-idempotency]');
  process.exit(2);
}

const totals = { saved: 0, applied: 0, conflicts: 0 };
for (let seed = firstSeed; seed < firstSeed + runs; seed += 1) {
  try {
    const counts = await simulate({ seed, idempotent: !values['without-idempotency'] });
    for (const name of Object.keys(totals)) totals[name] += counts[name];
  } catch (error) {
    console.error(`Seed ${seed} failed. Repeat it with --runs 1 --seed ${seed}\n`, error);
    process.exit(1);
  }
}
console.log(
  `${runs} runs passed: ${totals.saved} changes saved, ${totals.applied} applied once, ` +
    `the rest set aside in view; ${totals.conflicts} conflicts, all real.`,
);
