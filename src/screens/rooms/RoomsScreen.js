import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../domain/rooms/access.js';
import { matcherFor } from '../../../domain/text.js';
import Badge from '../../components/basics/Badge.js';
import Button from '../../components/basics/Button.js';
import SearchField from '../../components/forms/SearchField.js';
import EmptyState from '../../components/layout/EmptyState.js';
import List from '../../components/layout/List.js';
import ListCard from '../../components/layout/ListCard.js';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { useUser } from '../../hooks/useDevice.js';
import { useModal } from '../../hooks/useModal.js';
import { useCachedSnapshot, useSnapshot } from '../../hooks/useSnapshot.js';
import { joinFacts } from '../../locales/format.js';
import RoomModal from './RoomModal.js';
import { roleText, standingText } from './roomText.js';

const SEARCH_FROM = 8;

const RoomList = ({ rooms, create, onOpen }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const visible = [
    ...rooms.filter((room) => isOpen(room)),
    ...rooms.filter((room) => room.isOwner && !isOpen(room)),
  ];

  if (visible.length === 0) {
    return (
      <EmptyState
        icon="folder-lock-outline"
        message={t('rooms.empty')}
        hint={!create && t('rooms.emptyHint')}
        action={create}
      />
    );
  }

  const renderRoom = (room) => (
    <ListCard
      icon={isOpen(room) ? 'folder-lock-outline' : 'archive-lock-outline'}
      title={room.name}
      detail={joinFacts(room.clientName ?? room.firmName, !room.isOwner && room.ownerName)}
      aside={standingText(room)}
      badges={
        <>
          <Badge label={roleText(room)} tone={room.isOwner ? 'info' : 'neutral'} />
          <UnsyncedBadge record={room} />
        </>
      }
      onPress={() => onOpen(room.id)}
    />
  );
  const search = <SearchField label={t('rooms.filter')} value={query} onChange={setQuery} />;
  return (
    <List
      readable
      items={visible.filter((room) => matches(joinFacts(room.name, room.clientName)))}
      header={(visible.length >= SEARCH_FROM || query) && search}
      renderItem={renderRoom}
      empty={<EmptyState icon="magnify" message={t('common.noMatches')} />}
    />
  );
};

const RoomsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useUser();
  const snapshot = useSnapshot('rooms');
  const [modal, open] = useModal();
  const clients = useCachedSnapshot('clients')?.clients.filter(({ level }) => level === 'edit');

  const enter = (roomId) => navigation.navigate('Room', { roomId });
  const create = clients?.length > 0 && {
    label: t('rooms.new'),
    icon: 'plus',
    onPress: () => open(RoomModal, { clients, onCreated: enter }),
  };

  return (
    <Screen
      title={t('rooms.title')}
      subtitle={user.firmName ?? user.email}
      snapshot={snapshot}
      actions={create && <Button {...create} iconOnly="phone" variant="headerPrimary" />}
    >
      {snapshot.data ? (
        <RoomList rooms={snapshot.data.rooms} create={create} onOpen={enter} />
      ) : (
        <Unavailable {...snapshot} />
      )}
      {modal}
    </Screen>
  );
};

export default RoomsScreen;
