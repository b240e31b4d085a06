import { todayIn } from '../dates.js';
import { forbidden, invalid, Refusal } from '../refusal.js';

// A `room` is always one reader's view of it: it holds their `role`, their `party` and `isOwner`.

export const EVERYONE = 'everyone';

/** "open", "closed" or "expired". A room is open through its expiry day, in its firm's time zone. */
export const standingOf = ({ status, expiresOn, timeZone }, now) =>
  status === 'open' && expiresOn && expiresOn < todayIn(timeZone, now) ? 'expired' : status;

export const isOpen = (room, now) => standingOf(room, now) === 'open';

/** For forms. The server takes a past date, since a change can wait in the queue for days. */
export const checkExpiry = (room, now) => {
  if (!isOpen({ ...room, status: 'open' }, now))
    throw invalid({ expiresOn: 'This day has passed' });
};

export const maySee = (room, now) => room.isOwner || isOpen(room, now);

/** The firm's own participants belong to no party, and see every party's papers. */
export const isInFirm = ({ party }) => party === null;

export const mayKeepFiles = (room, now) => isInFirm(room) && isOpen(room, now);

export const mayEdit = ({ role }) => role === 'editor';

export const checkOwner = (room) => {
  if (!room.isOwner) throw forbidden('Only the room’s owner can do this');
};

export const checkEditor = (room) => {
  if (!mayEdit(room)) throw forbidden('Viewers can only view documents');
};

/** Who sees a new document. Only the owner chooses: anyone else's stays on their own side. */
export const audienceOfAddition = (room, chosen) => {
  if (room.isOwner) return chosen;
  return isInFirm(room) ? [] : [room.party];
};

/** For the firm's participants: whether some version of a document is kept from some of its readers. */
export const hasPrivateDrafts = ({ versions }) =>
  versions.some(({ audience }) => audience !== EVERYONE);

/** Which of a document's readers see a new version. A colleague's may answer one party's own draft. */
export const audienceOfVersion = (room, document, chosen = EVERYONE) =>
  room.isOwner || !isInFirm(room) || hasPrivateDrafts(document)
    ? audienceOfAddition(room, chosen)
    : EVERYONE;

/** "bidder a" is the "Bidder A" that the room already knows. */
export const spellParty = (known, name) =>
  known.find((other) => other.toLowerCase() === name.toLowerCase()) ?? name;

/**
 * Returns the participant whom an invitation repeats, if any. It never moves them to a rival, and
 * one that waited in a queue never undoes a removal or a change of role.
 */
export const checkInvitation = (members, { email, party, role, baseVersion }) => {
  const present = members.find((member) => member.email === email);
  if (baseVersion && baseVersion !== present?.version && role !== present?.role) {
    throw new Refusal('wrong_state', 'This person has since been removed or given another role');
  }
  if (present?.isOwner) throw invalid({ email: 'The owner is already in the room' });
  if (present?.party && party && spellParty([present.party], party) !== present.party) {
    throw invalid({ party: 'This person is in another party. Remove them first.' });
  }
  return present;
};
