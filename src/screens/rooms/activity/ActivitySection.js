import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInFirm } from '../../../../domain/rooms/access.js';
import { summarize } from '../../../../domain/rooms/activity.js';
import Notice from '../../../components/basics/Notice.js';
import EmptyState from '../../../components/layout/EmptyState.js';
import Page from '../../../components/layout/Page.js';
import Unavailable from '../../../components/sync/Unavailable.js';
import { useDeviceState, useUser } from '../../../hooks/useDevice.js';
import { useServerRead } from '../useServerRead.js';
import Figures from './Figures.js';
import LogCard from './LogCard.js';
import ReadingGrid from './ReadingGrid.js';

const Activity = ({ contents, activity: { counts, formerMembers, chain }, revision }) => {
  const { t } = useTranslation();
  const user = useUser();
  const [filter, setFilter] = useState({ userId: '', documentId: '' });
  const { room, documents, members } = contents;
  const summary = useMemo(() => summarize(counts, contents), [counts, contents]);
  const people = isInFirm(room)
    ? [
        ...members.filter((member) => !isInFirm(member)),
        ...members.filter(isInFirm),
        ...formerMembers.map((member) => ({ ...member, isRemoved: true })),
      ]
    : members.filter(({ userId }) => userId === user.id);

  return (
    <Page>
      {chain?.status === 'broken' && (
        <Notice tone="danger" message={t('rooms.activity.broken', chain)} />
      )}
      {!isInFirm(room) && <Notice message={t('rooms.activity.ownOnly', { firm: room.firmName })} />}
      <Figures contents={contents} summary={summary} />
      {documents.length > 0 && (
        <ReadingGrid people={people} documents={documents} summary={summary} onPick={setFilter} />
      )}
      <LogCard
        contents={contents}
        people={people}
        chain={chain}
        revision={revision}
        filter={filter}
        onFilter={setFilter}
      />
    </Page>
  );
};

/** Read again after each sync, and never kept on the device. */
const ActivitySection = ({ contents }) => {
  const { t } = useTranslation();
  const revision = useDeviceState((state) => state.device.get('lastSyncAt'));
  const activity = useServerRead(`/rooms/${contents.room.id}/activity`, revision);

  if (activity.data)
    return <Activity contents={contents} activity={activity.data} revision={revision} />;
  if (activity.failure !== 'offline') return <Unavailable {...activity} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      message={t('rooms.activity.offline')}
      hint={t('sync.notCachedHint')}
    />
  );
};

export default ActivitySection;
