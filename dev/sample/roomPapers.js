// The words of the sample deal's papers. They are invented, and are no one's precedent.

export const charters = (name) => [
  '# Schedule of charters',
  `These charters of ${name} are in force at the date of this schedule.`,
  '1. The tug Kittiwake is on time charter to Sable Grain Terminals until 30 June 2029, at $9,400 a day.',
  '2. The tug Fulmar is on bareboat charter to Northreach Pilotage until 31 March 2028, at $5,150 a day.',
  '3. Each charterer may end its charter on ninety (90) days’ notice after a change of control of the owner.',
];

export const financials = (name) => [
  `# ${name}`,
  '# Summary financial statements',
  'Revenue for the last fiscal year was $41,300,000, of which towage earned $28,900,000 and charters the rest.',
  'Earnings before interest, tax and depreciation were $9,750,000. Capital spending was $3,200,000.',
  'At the year end, $11,400,000 was drawn under the revolving facility, and the company met all its covenants.',
];

export const purchaseAgreement = (name, { escrow, months }) => [
  '# Share purchase agreement',
  `1.1 Sale. The Sellers shall sell, and the Buyer shall buy, all of the shares of ${name}, free of every encumbrance.`,
  '2.1 Price. The price is the amount in the Buyer’s final bid, adjusted for cash, debt and working capital at closing.',
  `2.2 Escrow. The Buyer shall pay ${escrow} of the price into escrow, as security for claims under this agreement.`,
  '3.1 Conditions. Closing is conditional on the consent of the Northreach Harbour Commission under the port lease.',
  `4.1 Survival. The Sellers’ warranties survive for ${months} months after closing.`,
];

export const answers = (bidder) => [
  `# Answers to ${bidder}`,
  '1. Dry-docking. The Kittiwake is next due in dry dock in the spring. The cost is in the capital budget.',
  '2. Crew. The collective agreement runs for three more years, and no grievance is open.',
];
