// Seeded generator of invented corporate groups, for layout tests and benchmarks.
export const SHAPES = ['tree', 'flat', 'ventures', 'circular'];
const MAX_DEPTH = 6; // the root is level 0

const BRANDS = [
  'Alderwyn',
  'Brevik',
  'Corvane',
  'Daesol',
  'Elm',
  'Fenmarch',
  'Halcyra',
  'Ivo',
  'Kestrel Bay',
  'Lindqvist & Marr',
  'Norhaven',
  'Quillon',
  'Saint-Évrard',
  'Thornbury Vale',
];
const TRADES = [
  'Capital',
  'Energy',
  'Finance',
  'Foods',
  'IP',
  'Insurance Services',
  'Life Sciences',
  'Logistics',
  'Marine',
  'Real Estate Development',
  'Renewable Infrastructure',
  'Retail',
  'Trading',
];
const QUALIFIERS = [
  'Holdings',
  'International',
  '(Europe)',
  '(Asia Pacific)',
  'Midco',
  'No. 2',
  'III',
];
const FORMS = [
  ['US-DE', 'Inc.', 'corporation'],
  ['US-DE', 'LLC', 'LLC'],
  ['CA-ON', 'Ltd.', 'corporation'],
  ['GB-ENG', 'Limited', 'corporation'],
  ['LU-LU', 'S.à r.l.', 'LLC'],
  ['NL-NH', 'B.V.', 'LLC'],
  ['DE-HE', 'GmbH & Co. KG', 'partnership'],
  ['SG-01', 'Pte. Ltd.', 'corporation'],
  ['US-NY', 'L.P.', 'partnership'],
  ['KR-11', 'Co., Ltd.', 'corporation'],
  ['AU-NSW', 'Unit Trust', 'trust'],
];

export function createRandom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const int = (min, max) => min + Math.floor(next() * (max - min + 1));
  const pick = (items) => items[int(0, items.length - 1)];
  const sample = (items, count) => {
    const pool = [...items];
    return items.slice(0, count).map(() => pool.splice(int(0, pool.length - 1), 1)[0]);
  };
  return { int, pick, sample, chance: (p) => next() < p };
}

export function generateGroup({ shape = 'tree', size = 20, seed = 1 } = {}) {
  if (!SHAPES.includes(shape)) throw new RangeError(`Unknown shape: ${shape}`);
  if (!Number.isInteger(size) || size < 1 || size > 5000)
    throw new RangeError('size must be 1 to 5000');
  const { int, pick, sample, chance } = createRandom(seed);

  const houseBrand = pick(BRANDS);
  const entities = [];
  const names = new Set();
  while (entities.length < size) {
    const [jurisdiction, suffix, type] = pick(FORMS);
    const words =
      entities.length === 0
        ? [houseBrand, 'Group']
        : [
            chance(0.55) ? houseBrand : pick(BRANDS),
            chance(0.9) && pick(TRADES),
            chance(0.45) && pick(QUALIFIERS),
          ];
    const legalName = [...words.filter(Boolean), suffix].join(' ');
    if (!names.has(legalName))
      entities.push({ id: `e${entities.length}`, legalName, jurisdiction, type });
    names.add(legalName);
  }

  // A wholly owned backbone. Companies that already have subsidiaries attract more.
  const root = { id: 'e0', depth: 0, stakes: [] };
  const nodes = [root];
  const tickets = [root];
  for (const { id } of entities.slice(1)) {
    const direct = shape === 'flat' ? chance(0.9) : nodes.length <= 3;
    const parent = direct ? root : pick(tickets);
    const node = {
      id,
      parent,
      depth: parent.depth + 1,
      stakes: [{ holderId: parent.id, entityId: id, percent: 100 }],
    };
    nodes.push(node);
    if (node.depth < MAX_DEPTH) tickets.push(node);
    if (parent !== root) tickets.push(parent);
  }

  // Further stakes are carved out of the backbone parent's, so no total passes 100.
  const publicFloat = { percent: 100 };
  const canHold = (holder, node) =>
    holder !== node && !node.stakes.some((s) => s.holderId === holder.id);
  const addStake = (holder, node, percent) => {
    const main = node === root ? publicFloat : node.stakes[0];
    if (!canHold(holder, node) || main.percent <= percent) return;
    main.percent -= percent;
    node.stakes.push({ holderId: holder.id, entityId: node.id, percent });
  };
  const share = (fraction) => Math.max(1, Math.round(size * fraction));
  const lower = nodes.filter((n) => n.depth >= 2);

  if (shape === 'ventures') {
    for (const node of sample(lower, share(0.15))) {
      for (const percent of pick([[50], [49], [40], [25], [12.5], [30, 20], [25, 10]])) {
        const above = nodes.filter((n) => n.depth < node.depth && canHold(n, node));
        const skipsLevel = chance(0.3);
        const preferred = above.filter((n) => n.depth < node.depth - 1 === skipsLevel);
        if (above.length) addStake(pick(preferred.length ? preferred : above), node, percent);
      }
    }
  }
  if (shape === 'circular') {
    const ancestors = (n) => (n.parent ? [n.parent, ...ancestors(n.parent)] : []);
    const holders = [...new Set(nodes.slice(1).map((n) => n.parent))];
    for (const node of sample(lower, share(0.04)))
      addStake(node, pick(ancestors(node)), int(4, 60) / 4);
    for (const node of sample(nodes.slice(1), share(0.08)))
      addStake(pick(holders), node, int(4, 80) / 4);
  }
  return { rootId: root.id, entities, holdings: nodes.flatMap((n) => n.stakes) };
}
