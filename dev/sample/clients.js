// The sample firm's clients. Every name here is invented.
// A ledger line is [date, shares, to, from]: a holder is an entity's key, or else a person's name.

const COMMON = 'One vote per share. Dividends as declared. Remaining property on dissolution.';

const voting = (name, ledger, rightsSummary = COMMON) => ({
  name,
  votingRights: true,
  rightsSummary,
  ledger,
});

const nonVoting = (name, ledger, rightsSummary) => ({
  name,
  votingRights: false,
  rightsSummary,
  ledger,
});

const entity = (legalName, jurisdiction, incorporatedOn, classes, more) => ({
  legalName,
  jurisdiction,
  incorporatedOn,
  type: 'corporation',
  classes,
  ...more,
});

const subsidiary = (parent, legalName, jurisdiction, on, more) =>
  entity(
    legalName,
    jurisdiction,
    on,
    [voting(more?.type ? 'Units' : 'Common', [[on, 100, parent]])],
    more,
  );

const HARROWGATE = {
  holdings: entity('Harrowgate Holdings Inc.', 'CA-ON', '2004-05-17', [
    voting('Common', [
      ['2004-05-17', 600_000, 'Margaret Harrowgate'],
      ['2004-05-17', 400_000, 'Edmund Harrowgate'],
      ['2015-11-02', 250_000, 'trust', 'Edmund Harrowgate'],
      ['2021-06-30', 50_000, 'Łukasz Zieliński', 'Margaret Harrowgate'],
    ]),
  ]),
  trust: entity('Harrowgate Family Trust', 'CA-ON', '2015-09-08', [], { type: 'trust' }),
  capital: subsidiary('holdings', 'Harrowgate Capital LP', 'KY', '2013-02-11', {
    type: 'partnership',
  }),
  marine: entity(
    'Harrowgate Marine Ltd.',
    'CA-BC',
    '2011-03-14',
    [
      voting('Class A Common', [
        ['2011-03-14', 500, 'holdings'],
        ['2011-03-14', 500, 'Anders Nyquist'],
        ['2016-08-01', 250, 'capital', 'Anders Nyquist'],
        ['2022-01-17', 100, 'holdings', 'Anders Nyquist'],
      ]),
      nonVoting(
        'Class B Preferred',
        [
          ['2018-04-03', 200_000, 'capital'],
          ['2020-10-15', 100_000, 'capital'],
          ['2024-12-31', 50_000, null, 'capital'],
        ],
        '6% cumulative dividend. Redeemable at the issue price.',
      ),
    ],
    { annualReportDueIn: -1 },
  ),
  tidewater: entity(
    'Tidewater Ports LP',
    'CA-ON',
    '2014-07-22',
    [
      voting(
        'Units',
        [
          ['2014-07-22', 999, 'holdings'],
          ['2014-07-22', 1, 'Margaret Harrowgate'],
        ],
        'One vote per unit. Income is shared by units held.',
      ),
    ],
    { type: 'partnership' },
  ),
  northreach: entity(
    'Northreach Terminals Ltd.',
    'CA-BC',
    '2017-01-30',
    [
      voting('Common', [
        ['2017-01-30', 5000, 'marine'],
        ['2017-01-30', 5000, 'tidewater'],
      ]),
    ],
    { annualReportDueIn: 21 },
  ),
  skerry: subsidiary('marine', 'Skerry Towing Ltd.', 'CA-NS', '2012-09-04', {
    annualReportDueIn: 9,
  }),
  belanger: subsidiary('marine', 'Logistique Bélanger Inc.', 'CA-QC', '2015-04-20'),
  saltmarsh: subsidiary('marine', 'Saltmarsh Crewing Ltd.', 'CA-BC', '2019-06-12'),
  us: subsidiary('holdings', 'Harrowgate US Holdings LLC', 'US-DE', '2016-10-03', { type: 'LLC' }),
  kestrel: entity(
    'Kestrel Cold Chain LLC',
    'US-DE',
    '2016-12-09',
    [
      voting(
        'Units',
        [
          ['2016-12-09', 10_000, 'us'],
          ['2023-03-31', 500, 'leasing', 'us'],
        ],
        'One vote per unit. Distributions as the managers decide.',
      ),
    ],
    { type: 'LLC' },
  ),
  leasing: subsidiary('kestrel', 'Kestrel Leasing Corp.', 'US-NV', '2020-02-18'),
  uk: subsidiary('holdings', 'Harrowgate Shipbrokers (UK) Limited', 'GB-EAW', '2021-11-25'),
  pellam: entity(
    'Pellam Freight Ltd.',
    'CA-AB',
    '2008-08-19',
    [
      voting('Common', [
        ['2008-08-19', 100, 'holdings'],
        ['2019-12-31', 100, null, 'holdings'],
      ]),
    ],
    { status: 'dissolved', endedOn: '2019-12-31' },
  ),
};

const QUILLON = {
  parent: entity('Quillon Therapeutics, Inc.', 'US-DE', '2018-01-23', [
    {
      ...voting(
        'Class B Common',
        [
          ['2018-01-23', 2_000_000, 'Noor Al-Sayegh'],
          ['2018-01-23', 1_500_000, 'Wen Jiahui'],
        ],
        'Ten votes per share. Converts to Class A on transfer.',
      ),
      votesPerShare: 10,
    },
    voting(
      'Series A Preferred',
      [
        ['2020-09-14', 3_200_000, 'Desmond Achterberg'],
        ['2020-09-14', 201_000, 'Noor Al-Sayegh'],
      ],
      'One vote per share. Non-participating preference of once the issue price.',
    ),
  ]),
  swiss: subsidiary('parent', 'Quillon Research GmbH', 'CH-BS', '2021-05-06', {
    annualReportDueIn: -12,
  }),
  irish: subsidiary('parent', 'Quillon IP Limited', 'IE', '2022-02-28'),
};

const FENMARCH = {
  parent: subsidiary('Odile Saint-Évrard', 'Fenmarch Foods Corporation', 'CA', '1998-10-05'),
  mills: subsidiary('parent', 'Fenmarch Mills & Granaries Ltd.', 'CA-MB', '2006-03-27'),
};

export const CLIENTS = {
  harrowgate: {
    name: 'Harrowgate Group',
    contactEmail: 'legal@harrowgate.example',
    entities: HARROWGATE,
  },
  quillon: {
    name: 'Quillon Therapeutics',
    contactEmail: 'counsel@quillon.example',
    entities: QUILLON,
  },
  fenmarch: {
    name: 'Fenmarch Foods',
    contactEmail: 'secretary@fenmarch.example',
    entities: FENMARCH,
  },
  thornbury: {
    name: 'Thornbury Vale Estates',
    contactEmail: 'office@thornbury.example',
    entities: {},
  },
};
