// Paths are relative, because the app's own folder moves when it is updated.

export const CACHE_FOLDER = 'cache';

/** Downloads under way, exports, and files that may not be kept. */
export const SCRATCH_FOLDER = 'scratch';

export const DISPOSABLE_FOLDERS = [CACHE_FOLDER, SCRATCH_FOLDER];

export const queueFolder = ({ user }) => `queue-${user.id}`;
