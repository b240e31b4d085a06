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
      <Text variant="label" numberOfLines={3}>
        {person.name}
      </Text>
      <Text variant="caption" secondary numberOfLines={2}>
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
});

export default Person;
