import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { indexById } from '../../../../domain/lists.js';
import Badge from '../../../components/basics/Badge.js';
import Button from '../../../components/basics/Button.js';
import Select from '../../../components/forms/Select.js';
import Card from '../../../components/layout/Card.js';
import CardRow from '../../../components/layout/CardRow.js';
import EmptyState from '../../../components/layout/EmptyState.js';
import Unavailable from '../../../components/sync/Unavailable.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { exportLog, queryOf } from '../../../services/rooms/roomFiles.js';
import common from '../../../styles/common.js';
import { numbered, partyText } from '../roomText.js';
import { useServerRead } from '../useServerRead.js';
import EventRow from './EventRow.js';

const MARKS = {
  verified: { tone: 'success', icon: 'shield-check-outline' },
  checking: { tone: 'neutral', icon: 'shield-sync-outline' },
  broken: { tone: 'danger', icon: 'shield-alert-outline' },
};

const EventPages = ({ contents: { room, documents }, filter, revision }) => {
  const { t } = useTranslation();
  const [cursors, setCursors] = useState([]);
  const query = queryOf({ ...filter, after: cursors.at(-1) });
  const page = useServerRead(`/rooms/${room.id}/events?${query}`, revision);
  if (!page.data) return <Unavailable {...page} />;

  const { items, next } = page.data;
  if (items.length === 0) return <EmptyState icon="history" message={t('rooms.activity.empty')} />;
  const byId = indexById(documents);
  return (
    <>
      <View role="table" aria-label={t('rooms.activity.log')}>
        {items.map((event) => (
          <EventRow key={event.id} event={event} index={byId.get(event.documentId)?.index} />
        ))}
      </View>
      {(Boolean(next) || cursors.length > 0) && (
        <CardRow style={styles.pager}>
          <Button
            label={t('rooms.activity.newer')}
            icon="chevron-left"
            disabled={cursors.length === 0}
            onPress={() => setCursors(cursors.slice(0, -1))}
          />
          <Button
            label={t('rooms.activity.older')}
            iconAfter="chevron-right"
            disabled={!next}
            onPress={() => setCursors([...cursors, next])}
          />
        </CardRow>
      )}
    </>
  );
};

const LogCard = ({ contents, people, chain, revision, filter, onFilter }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { isWide } = useLayout();
  const [exportCsv, busy] = useAction(() => exportLog(device, contents.room, filter));

  const filters = (
    <>
      {people.length > 1 && (
        <Select
          label={t('rooms.activity.participant')}
          options={[
            { value: '', label: t('rooms.activity.allParticipants') },
            ...people
              .filter(({ userId }) => userId)
              .map((person) => ({
                value: person.userId,
                label: person.name,
                detail: partyText(person),
              })),
          ]}
          value={filter.userId}
          style={styles.filter}
          onChange={(userId) => onFilter({ ...filter, userId })}
        />
      )}
      <Select
        label={t('rooms.activity.document')}
        options={[
          { value: '', label: t('rooms.activity.allDocuments') },
          ...contents.documents.map(({ id, index, title }) => ({
            value: id,
            label: numbered(index, title),
          })),
        ]}
        value={filter.documentId}
        style={styles.filter}
        onChange={(documentId) => onFilter({ ...filter, documentId })}
      />
    </>
  );

  return (
    <Card
      title={t('rooms.activity.log')}
      badges={
        chain && (
          <Badge {...MARKS[chain.status]} label={t(`rooms.activity.chain.${chain.status}`)} />
        )
      }
      actions={
        <>
          {isWide && filters}
          <Button
            label={t('rooms.activity.export')}
            icon="tray-arrow-down"
            busy={busy}
            onPress={exportCsv}
          />
        </>
      }
    >
      {!isWide && <CardRow style={common.wrappingRow}>{filters}</CardRow>}
      <EventPages key={queryOf(filter)} contents={contents} filter={filter} revision={revision} />
    </Card>
  );
};

const styles = StyleSheet.create({
  filter: { maxWidth: 320 },
  pager: { justifyContent: 'space-between' },
});

export default LogCard;
