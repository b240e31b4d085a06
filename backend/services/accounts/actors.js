// An actor is whoever a service acts for: `{userId, firmId, name, timeZone, source}`.

export const actorFor = (user, source) => ({
  userId: user.id,
  firmId: user.firmId,
  name: user.displayName,
  email: user.email,
  role: user.role,
  timeZone: user.timeZone,
  source,
});

/** The firm's desktop system, or an operator at the server's console. */
export const systemActor = (firm, source, name) => ({
  userId: null,
  firmId: firm.id,
  name,
  timeZone: firm.timeZone,
  source,
});

/** The app reaches clients through Access. Every other source acts for the whole firm. */
export const actsForFirm = (actor) => actor.source !== 'app';
