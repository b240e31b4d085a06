import { PAGE_BREAK } from '../sample/typeset.js';

// The words of the drafts under review. They are invented, and are no one's precedent.

const SELLERS_DRAFT = {
  price: '$8,400,000',
  escrow: '$420,000',
  restraint: 'two (2)',
  survival: 'twelve (12)',
  threshold: '$250,000',
  recovery: 'only the excess',
  recourse: '',
};

const AGREED_TERMS = {
  ...SELLERS_DRAFT,
  price: '$8,150,000',
  escrow: '$815,000',
  restraint: 'three (3)',
};

const BUYERS_TURN = {
  ...AGREED_TERMS,
  survival: 'twenty-four (24)',
  threshold: '$100,000',
  recovery: 'all of them from the first dollar',
  recourse: ' and then by the Seller directly',
};

const sharePurchaseAgreement = (terms) => [
  '# Share Purchase Agreement',
  'This Agreement is made between Anders Nyquist (the Seller) and Harrowgate Holdings Inc. (the Buyer), and concerns Harrowgate Marine Ltd. (the Company).',
  '# Article 1: Interpretation',
  '1.1 Definitions. “Shares” means the 150 Class A Common shares of the Company that the Seller holds. “Losses” means all damages, costs and reasonable legal fees, net of insurance proceeds. “Business Day” means a day on which banks are open in Vancouver and Toronto.',
  '1.2 Currency. All amounts are in Canadian dollars.',
  '1.3 Knowledge. The Seller’s knowledge is what he actually knows, and what he would know after reasonable inquiry of the officers of the Company.',
  '# Article 2: Purchase and sale',
  '2.1 Sale. On the Closing Date the Seller shall sell the Shares, and the Buyer shall buy them, free of every lien.',
  `2.2 Price. The price for the Shares is ${terms.price}, payable by wire transfer at Closing.`,
  `2.3 Holdback. The Buyer shall pay ${terms.escrow} of the price (the Escrow Amount) to the escrow agent, who shall hold it as security for claims under Article 7.`,
  '2.4 Adjustment. Within sixty (60) days after Closing, the price shall be adjusted by fifteen per cent of the amount by which working capital differs from $3,200,000.',
  '# Article 3: Representations of the Seller',
  '3.1 Title. The Seller is the only registered and beneficial owner of the Shares, and nobody else has a right to acquire them.',
  '3.2 Financial statements. The statements of the Company for its last fiscal year present its financial position fairly in all material respects.',
  '3.3 Vessels. Each vessel of the Company is duly registered, in class and, to the Seller’s knowledge, seaworthy.',
  '3.4 Tax. The Company has filed every return and paid every tax that has fallen due. The Seller is resident in Canada.',
  '3.5 Proceedings. No claim is pending or, to the Seller’s knowledge, threatened against the Company or any of its vessels.',
  '# Article 4: Representations of the Buyer',
  '4.1 Authority. The Buyer has taken all corporate action needed to sign and perform this Agreement.',
  '4.2 Funds. The Buyer will have at Closing enough cash to pay the price.',
  '# Article 5: Covenants',
  '5.1 Ordinary course. Until Closing, the Seller shall vote the Shares so that the Company carries on its business as it has before.',
  `5.2 Non-competition. For ${terms.restraint} years after Closing, the Seller shall not carry on a towage business on the coast of British Columbia.`,
  '5.3 Confidentiality. Neither party shall announce this Agreement without the consent of the other, except as the law requires.',
  '# Article 6: Closing',
  '6.1 Closing Date. Closing takes place on the fifth Business Day after the conditions in this Article are met.',
  '6.2 Conditions. The Buyer need not close until the directors of the Company have consented to the transfer and the other shareholders have waived their right of first refusal.',
  '6.3 Deliveries. At Closing the Seller shall deliver a signed transfer of the Shares and a release of the Company.',
  PAGE_BREAK,
  '# Article 7: Indemnification',
  `7.1 Survival. The Seller’s representations continue for ${terms.survival} months after the Closing Date, except those on title and tax, which continue until the limitation period ends.`,
  `7.2 Threshold. The Buyer may make no claim until its Losses together exceed ${terms.threshold}, after which it may recover ${terms.recovery}.`,
  '7.3 Notice. A party that seeks indemnity shall give written notice within thirty (30) days after it learns of the claim, stating the facts and, where known, the amount.',
  `7.4 Escrow. Claims are paid first from the Escrow Amount${terms.recourse}.`,
  '# Article 8: General',
  '8.1 Governing law. The law of British Columbia governs this Agreement, and its courts shall hear any dispute.',
  '8.2 Entire agreement. This Agreement replaces every earlier understanding about the Shares, and may be amended only in writing.',
  '8.3 Counterparts. This Agreement may be signed electronically and in counterparts.',
];

export const SHARE_PURCHASE_VERSIONS = [SELLERS_DRAFT, AGREED_TERMS, BUYERS_TURN].map(
  sharePurchaseAgreement,
);

export const TRANSFER_RESOLUTION = [
  '# Harrowgate Marine Ltd.',
  '# Resolution of the directors',
  'Anders Nyquist has agreed to sell 150 Class A Common shares of the company to Harrowgate Holdings Inc., and the articles require the consent of the directors to any transfer. The directors resolve as follows.',
  '#. **Consent.** The transfer is approved[-, with immediate effect-]{+, with effect from Closing under the Share Purchase Agreement+}.',
  '#. **Register.** The secretary shall record the transfer in the securities register on receiving the signed instrument of transfer{+ and the waivers of first refusal+}.',
  '#. **Disclosure.** Each director who is also a director of the buyer has disclosed that interest in writing.',
  '#. **Further acts.** [-Any officer-]{+Any two officers+} may sign whatever is needed to carry out this resolution.',
];

export const DIVIDEND_RESOLUTION = [
  '# Harrowgate Holdings Inc.',
  '# Declaration of dividend',
  'The directors have reviewed the interim financial statements and the treasurer’s certificate of solvency, and resolve as follows.',
  '1. A dividend of $0.85 on each Common share is declared, payable in cash thirty (30) days after the date of this resolution.',
  '2. It is payable to the shareholders of record at the close of business on that date.',
  '3. There are no reasonable grounds to believe that the company would, after paying it, be unable to pay its liabilities as they fall due.',
];

export const PARTNERSHIP_AMENDMENT = [
  '# Tidewater Ports LP',
  '# Second amendment to the partnership agreement',
  '1. Capital calls. Section 4.2 is amended so that the general partner shall give twenty (20) Business Days’ notice of a capital call, in place of ten (10).',
  '2. Distributions. Section 6.1 is amended so that available cash is distributed each quarter, after a reserve for dredging and berth repairs.',
  '3. Confirmation. In every other respect the partnership agreement stays in force.',
];
