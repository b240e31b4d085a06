const rightsOf = ({ votingRights, votesPerShare }) => ({ votingRights, votesPerShare });

/**
 * A class's own fields are its latest rights. `earlierVotes` lists, oldest first, the rights that
 * held `before` each change.
 */
export const rightsOn = (shareClass, date) =>
  rightsOf(shareClass.earlierVotes.find(({ before }) => date < before) ?? shareClass);

export const votesPerShareOn = (shareClass, date) => {
  const { votingRights, votesPerShare } = rightsOn(shareClass, date);
  return votingRights ? votesPerShare : 0;
};

/** New rights hold from `effectiveOn` onward, and every earlier date keeps the rights it had. */
export const reviseVotes = (shareClass, { effectiveOn, ...changes }, today) => {
  const revised = { ...shareClass, ...changes };
  const isAsRevised = ({ votingRights, votesPerShare }) =>
    votingRights === revised.votingRights && votesPerShare === revised.votesPerShare;
  // The latest rights from an earlier date are a change too.
  const replaced = shareClass.earlierVotes.filter(
    ({ before }) => effectiveOn && before > effectiveOn,
  );
  if ([shareClass, ...replaced].every(isAsRevised)) return revised;

  const from = effectiveOn ?? today;
  const ended = shareClass.earlierVotes.filter(({ before }) => before < from);
  const interrupted = shareClass.earlierVotes[ended.length] ?? shareClass;
  return { ...revised, earlierVotes: [...ended, { before: from, ...rightsOf(interrupted) }] };
};
