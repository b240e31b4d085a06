import { useTranslation } from 'react-i18next';
import Badge from '../../components/basics/Badge.js';
import Button from '../../components/basics/Button.js';
import Card from '../../components/layout/Card.js';
import Fact from '../../components/layout/Fact.js';
import GrowingRows from '../../components/layout/GrowingRows.js';
import { useAction } from '../../hooks/useAction.js';
import { useDevice, useDeviceState } from '../../hooks/useDevice.js';
import { failureText } from '../../locales/errorText.js';
import { formatCount, formatMoment } from '../../locales/format.js';
import { isSetAside, selectPending } from '../../store/queueSelectors.js';
import PendingChangeRow from './PendingChangeRow.js';

const standingOf = (pending, failure) => {
  if (pending.some(isSetAside)) return ['attention', 'danger'];
  if (failure) return ['paused', 'warning'];
  return pending.length > 0 ? ['sending', 'info'] : ['upToDate', 'success'];
};

const SyncCard = () => {
  const { t } = useTranslation();
  const { sync } = useDevice();
  const pending = useDeviceState(selectPending);
  const failure = useDeviceState((state) => state.syncFailure ?? (!state.online && 'offline'));
  const lastSyncAt = useDeviceState((state) => state.device.get('lastSyncAt'));
  const [syncNow, busy] = useAction(sync.records);
  const [standing, tone] = standingOf(pending, failure);

  return (
    <Card
      title={t('sync.settings.sync')}
      badges={<Badge tone={tone} label={t(`sync.standing.${standing}`)} />}
      actions={
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          variant="plain"
          busy={busy}
          onPress={syncNow}
        />
      }
    >
      {failure && <Fact label={t('sync.settings.problem')} value={failureText(failure)} />}
      <Fact
        label={t('sync.settings.lastSync')}
        value={lastSyncAt ? formatMoment(lastSyncAt) : t('sync.settings.notYet')}
      />
      <Fact label={t('sync.settings.pending')} value={formatCount(pending.length)} />
      <GrowingRows
        items={pending}
        renderItem={(change) => <PendingChangeRow key={change.id} change={change} />}
      />
    </Card>
  );
};

export default SyncCard;
