import { useMemo } from 'react';
import { isInFirm, maySee } from '../../../domain/rooms/access.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { useToday } from '../../hooks/useToday.js';
import { selectCanEdit } from '../../store/records/recordSelectors.js';

const distinct = (values) => [...new Set(values.filter(Boolean))];

/** A room's `snapshot` and its `contents`, which are gone once it has expired, even offline. */
export const useRoom = (roomId) => {
  const snapshot = useSnapshot('room', roomId);
  const { data } = snapshot;
  const room = data?.rooms[0];
  const mayEditClient = useDeviceState((state) => selectCanEdit(state, room?.clientId));
  // Draws again at midnight, when a room can expire.
  useToday();

  const contents = useMemo(
    () =>
      room && {
        room,
        documents: data.roomDocuments,
        members: data.roomMembers,
        folders: distinct(data.roomDocuments.map(({ folder }) => folder)),
        parties: distinct([...data.parties, ...data.roomMembers.map(({ party }) => party)]),
        mayEditClient: mayEditClient && isInFirm(room),
      },
    [data, room, mayEditClient],
  );

  if (room && maySee(room)) return { snapshot, contents };
  return { snapshot: data ? { ...snapshot, failure: 'not_found' } : snapshot };
};
