import { DEADLINE_SNAPSHOTS } from './records/deadlineSnapshots.js';
import { RECORD_CHANGES } from './records/recordChanges.js';
import { RECORD_SNAPSHOTS } from './records/recordSnapshots.js';
import { ROOM_CHANGES } from './rooms/roomChanges.js';
import { ROOM_SNAPSHOTS } from './rooms/roomSnapshots.js';
import { TASK_CHANGES } from './tasks/taskChanges.js';
import { TASK_SNAPSHOTS } from './tasks/taskSnapshots.js';

/**
 * Everything that the device keeps a copy of. A snapshot's data is an object of record lists.
 *
 *   path(id)                        where to fetch it; a `{items, next}` reply is read to its end
 *   shape(reply)                    the data to keep
 *   wanted(state)                   the ids to keep and refresh; all others are evicted
 *   holds(collection, record, id, data)   whether a new record belongs in it
 *   stamp(state, id)                optional: while this stays the same, a sync need not ask again
 *   settle(data)                    optional: tidies the data after the queue was applied to it
 *   files(data, state)              optional: `{name, path, prefetch}` of the files to keep with it
 */
export const SNAPSHOT_KINDS = {
  ...RECORD_SNAPSHOTS,
  ...DEADLINE_SNAPSHOTS,
  ...TASK_SNAPSHOTS,
  ...ROOM_SNAPSHOTS,
};

/**
 * Everything that can wait in the queue, by the change's `type`.
 *
 *   request(change)                 `{method, path, body}` to send
 *   expected(change)                its effects on the screens while it waits
 *   confirmed(change, reply)        its effects once the server has answered
 *   conflicted(change, current)     optional: what a version conflict reveals of the server's side
 *   version(reply)                  optional: the version that its guarded record now has
 *   permanent                       optional: cannot be discarded, and survives sign-out
 *   expendable                      optional: holds none of the user's work, so a refusal drops it
 */
export const CHANGE_TYPES = {
  ...RECORD_CHANGES,
  ...TASK_CHANGES,
  ...ROOM_CHANGES,
};
