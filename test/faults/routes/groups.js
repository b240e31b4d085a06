// Sets of the callers in world.js.
export const ATTORNEY = ['attorney'];
export const EDITORS = [...ATTORNEY, 'colleague'];
export const READERS = [...EDITORS, 'reader'];
export const ROOM_EDITORS = [...ATTORNEY, 'editor'];
export const PARTICIPANTS = [...ROOM_EDITORS, 'viewer'];

export const SIGNED_IN = [
  ...READERS,
  'editor',
  'viewer',
  'unassigned',
  'removed',
  'admin',
  'rival',
];

export const OWN_KEY = ['key'];
export const ANY_KEY = [...OWN_KEY, 'rivalKey'];
export const OWN_PORTAL = ['portal'];
export const ANY_PORTAL = [...OWN_PORTAL, 'rivalPortal'];

/** Whoever is not one of these learns nothing of the firm's client, even from a route that answers. */
export const ENTRUSTED = [...READERS, ...PARTICIPANTS, ...OWN_KEY, ...OWN_PORTAL];

/** For a route that needs no session. */
export const ANYONE = ['nobody'];
