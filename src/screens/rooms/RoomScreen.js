import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOpen, standingOf } from '../../../domain/rooms/access.js';
import Notice from '../../components/basics/Notice.js';
import Tabs from '../../components/basics/Tabs.js';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import { useLayout } from '../../hooks/useLayout.js';
import { joinFacts } from '../../locales/format.js';
import { space } from '../../styles/theme.js';
import ActivitySection from './activity/ActivitySection.js';
import RoomDocumentsSection from './documents/RoomDocumentsSection.js';
import ParticipantsSection from './participants/ParticipantsSection.js';
import RoomActions from './RoomActions.js';
import { standingText } from './roomText.js';
import { useRoom } from './useRoom.js';

const SECTIONS = {
  documents: RoomDocumentsSection,
  participants: ParticipantsSection,
  activity: ActivitySection,
};

const RoomScreen = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const { snapshot, contents } = useRoom(params.roomId);

  if (!contents) {
    return (
      <Screen title={t('rooms.one')} parent={['Rooms']}>
        <Unavailable {...snapshot} />
      </Screen>
    );
  }

  const { room, documents, members } = contents;
  const section = Object.hasOwn(SECTIONS, params.section) ? params.section : 'documents';
  const Section = SECTIONS[section];
  const tab = (value, count) => ({ value, label: t(`rooms.sections.${value}`), count });

  return (
    <Screen
      title={room.name}
      subtitle={joinFacts(room.clientName ?? room.firmName, standingText(room))}
      parent={['Rooms']}
      snapshot={snapshot}
      actions={<RoomActions contents={contents} section={section} />}
    >
      <View style={[styles.top, { paddingHorizontal: gutter }]}>
        {!isOpen(room) && (
          <Notice
            tone="warning"
            icon="lock-outline"
            message={t(`rooms.onlyYou.${standingOf(room)}`)}
          />
        )}
        <Tabs
          tabs={[
            tab('documents', documents.length),
            tab('participants', members.length),
            tab('activity'),
          ]}
          value={section}
          onChange={(next) => navigation.setParams({ section: next })}
        />
      </View>
      <Section contents={contents} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingTop: space.md },
});

export default RoomScreen;
