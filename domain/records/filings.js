export const FILING_STATUSES = ['overdue', 'due', 'filed'];

/** `today` is the date in the firm's time zone. */
export const filingStatus = ({ dueOn, filedOn }, today) => {
  if (filedOn) return 'filed';
  return dueOn < today ? 'overdue' : 'due';
};
