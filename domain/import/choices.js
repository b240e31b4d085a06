import { choiceCells } from './cells.js';

export const typeCells = choiceCells(
  Object.entries({
    corporation: `corporation, corp, inc, incorporated, company, limited, ltd, limited company, plc,
      private limited company, public limited company, business corporation, exempted company, ULC,
      C corp, C corporation, S corp, S corporation`,
    LLC: 'LLC, limited liability company',
    partnership: `partnership, general partnership, limited partnership, LP, LLP,
      limited liability partnership, exempted limited partnership`,
    trust: 'trust, statutory trust, business trust, unit trust, family trust',
    other: 'other, foundation, association, cooperative, branch',
  }),
  'Write Corporation, LLC, Partnership, Trust or Other',
);

export const statusCells = choiceCells(
  Object.entries({
    active: 'active, good standing, in good standing, live, existing',
    dissolved: 'dissolved, liquidated, wound up',
    amalgamated: 'amalgamated, merged',
  }),
  'Write Active, Dissolved or Amalgamated',
);

export const roleCells = choiceCells(
  Object.entries({
    director: 'director, board member, sole director, independent director, non-executive director',
    president: 'president',
    secretary: 'secretary, corporate secretary, company secretary',
    treasurer: 'treasurer',
    other: `other, officer, manager, vice president, VP, assistant secretary, assistant treasurer,
      CEO, chief executive officer, CFO, chief financial officer, COO, chief operating officer,
      general counsel, controller`,
  }),
  'Write Director, President, Secretary, Treasurer or Other, with one row for each role',
);

export const votingCells = choiceCells(
  [
    [true, 'yes, y, true, 1, voting'],
    [false, 'no, n, false, 0, non-voting'],
  ],
  'Write Yes or No',
);

export const holderTypeCells = choiceCells(
  Object.entries({
    person: 'person, individual, natural person',
    entity: 'entity, legal entity, company, corporation, corporate, LLC, partnership, trust, fund',
  }),
  'Write Person or Entity',
);
