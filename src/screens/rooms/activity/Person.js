import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/basics/Text.js';
import { joinFacts } from '../../../locales/format.js';
import { space } from '../../../styles/theme.js';
import { partyText } from '../roomText.js';

/** A name and its party. A party of one is not named twice. */
const Person = ({ person }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.person}>
      <Text variant="label" style={styles.part}>
        {person.name}
      </Text>
      <Text variant="caption" secondary style={styles.part}>
        {joinFacts(
          person.party !== person.name && partyText(person),
          person.isRemoved && t('rooms.activity.removed'),
        )}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  person: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  part: { maxWidth: '100%' },
});

export default Person;
