import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isInFirm } from '../../../../domain/rooms/access.js';
import Text from '../../../components/basics/Text.js';
import Card from '../../../components/layout/Card.js';
import { formatCount } from '../../../locales/format.js';
import { space } from '../../../styles/theme.js';
import { numbered } from '../roomText.js';

const Figures = ({ contents: { room, members }, summary }) => {
  const { t } = useTranslation();
  const { views, edits, downloads, activeMembers, mostRead } = summary;
  const figures = {
    views: formatCount(views),
    edits: formatCount(edits),
    ...(isInFirm(room)
      ? { active: t('rooms.activity.share', { part: activeMembers, whole: members.length }) }
      : { downloads: formatCount(downloads) }),
    mostRead: mostRead ? numbered(mostRead.index, mostRead.title) : t('rooms.activity.nothing'),
  };

  return (
    <View style={styles.figures}>
      {Object.entries(figures).map(([name, value]) => (
        <View key={name} style={name === 'mostRead' ? styles.title : styles.number}>
          <Card>
            <View style={styles.words}>
              <Text variant="caption" secondary numberOfLines={1}>
                {t(`rooms.activity.${name}`)}
              </Text>
              <Text variant="title" numberOfLines={1}>
                {value}
              </Text>
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  number: { flexGrow: 1, flexBasis: 150 },
  title: { flexGrow: 2, flexBasis: 190, minWidth: 0 },
  words: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
});

export default Figures;
