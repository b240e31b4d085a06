// The words of the sample documents. They are invented, and are no one's precedent.

export const articles = (name) => [
  `# ${name}`,
  '# Articles',
  `1. Name. The name of the company is ${name}`,
  '2. Registered office. The company shall keep a registered office in the jurisdiction of its formation, at the place that the directors choose from time to time.',
  '3. Business. There is no restriction on the business that the company may carry on or on the powers that it may exercise.',
  '# Share capital',
  '4. Authorized shares. The company may issue an unlimited number of shares of each class described in its securities register.',
  '5. Voting. Each holder of voting shares is entitled to notice of every meeting of shareholders, and to the votes that attach to those shares.',
  '6. Dividends. Subject to the rights of any preferred class, the directors may declare dividends out of money properly available for that purpose.',
  '7. Dissolution. On liquidation or winding-up, the holders of common shares are entitled to the property that remains after all debts and preferences have been paid.',
  '# Restrictions on transfer',
  '8. Consent. No share may be transferred without the consent of the directors, given by resolution.',
  '9. First refusal. A shareholder who wishes to sell shall first offer the shares to the other shareholders, in proportion to their holdings and on the same terms, for thirty (30) days.',
  '# Directors',
  '10. Number. The board shall have at least one and at most nine directors, elected each year by the shareholders.',
  '11. Borrowing. The directors may borrow on the credit of the company, give guarantees on its behalf and grant security over any of its property.',
  '12. Amendment. These articles may be amended only by a resolution carried by two thirds of the votes cast.',
];

export const bylaws = (name) => [
  `# ${name}`,
  '# By-law No. 1',
  '1.1 Meetings of directors. Any director may call a meeting on forty-eight (48) hours’ notice. A majority of the directors in office is a quorum, and the chair has no casting vote.',
  '1.2 Written resolutions. A resolution signed by every director is as valid as one passed at a meeting, and may be signed in counterparts.',
  '1.3 Conflicts of interest. A director who has an interest in a material contract shall disclose it in writing and shall not vote on it.',
  '# Officers',
  '2.1 Appointment. The board may appoint a president, a secretary, a treasurer and any other officer. One person may hold more than one office.',
  '2.2 Records. The secretary shall keep the minute book and the securities register at the registered office.',
  '2.3 Signing authority. Any two directors or officers may sign a contract on behalf of the company.',
  '# Shareholders',
  '3.1 Annual meeting. The annual meeting shall be held within six months after each fiscal year ends, on at least twenty-one (21) days’ notice.',
  '3.2 Quorum. Two persons who hold or represent a majority of the votes are a quorum.',
  '# Indemnity',
  '4.1 Indemnity. The company shall indemnify each present and former director and officer against all costs reasonably incurred because of that office, if the person acted honestly and in good faith.',
  '4.2 Insurance. The company may buy insurance for the benefit of anyone whom it may indemnify.',
  '# Shares and dividends',
  '5.1 Certificates. Shares are uncertificated unless the board decides otherwise. The securities register is evidence of who holds them.',
  '5.2 Lien. The company has a lien on the shares of a shareholder for any debt that the shareholder owes to it.',
  '5.3 Unclaimed dividends. A dividend that is not claimed within six (6) years reverts to the company.',
  '# Notices',
  '6.1 Delivery. A notice may be delivered by hand, by courier or by e-mail to the address last shown in the records of the company.',
  '6.2 Waiver. Anyone entitled to a notice may waive it, before or after the meeting to which it relates.',
];

export const annualResolutions = (name, year) => [
  `# ${name}`,
  `# Annual resolutions for ${year}`,
  'The undersigned, being all of the shareholders entitled to vote, resolve as follows in place of an annual meeting.',
  `1. The financial statements for the fiscal year that ended in ${year - 1} are received.`,
  '2. The directors now in office are re-elected until the next annual meeting, or until their successors are chosen.',
  '3. The appointment of an auditor is waived for the current fiscal year.',
  '4. Every act of the directors since the last annual meeting that is recorded in the minute book is ratified.',
];

export const boardMinutes = (name) => [
  `# ${name}`,
  '# Minutes of a meeting of the directors',
  'The chair noted that a quorum was present and declared the meeting properly constituted.',
  'Fleet renewal. The president reported on two proposals to replace the harbour tugs. After discussion, the board resolved to accept the lower tender, on condition that the yard give a refund guarantee.',
  'Credit facility. The board resolved to extend the revolving facility to $18,000,000, and authorized any two officers to sign the amending agreement.',
  'There being no further business, the meeting was closed.',
];

export const portLease = (name) => [
  '# Port lease',
  `This lease is made between the Northreach Harbour Commission, as Landlord, and ${name}, as Tenant.`,
  '1.1 Premises. The Landlord leases to the Tenant berths 4 and 5, with the adjoining apron and water lot.',
  '1.2 Term. The term is twenty-five (25) years. The Tenant may renew it once, for ten (10) years, on twelve months’ notice.',
  '2.1 Rent. The Tenant shall pay $1,240,000 a year in equal monthly instalments, with wharfage at the published tariff.',
  '3.1 Dredging. The Landlord shall keep a depth of fourteen (14) metres alongside each berth.',
  '4.1 Change of control. A change in the voting control of the Tenant is an assignment of this lease, and needs the consent of the Landlord, which shall not be unreasonably withheld.',
];
