import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { groupBy, indexById } from '../../../../domain/lists.js';
import { fieldText } from '../../../locales/fieldText.js';
import { joinFacts } from '../../../locales/format.js';
import { colors } from '../../../styles/theme.js';

/** An unseen button over each box, which also reads the diagram out to a screen reader. */
const BoxTargets = ({ diagram, controls }) => {
  const { t } = useTranslation();
  const boxes = indexById(diagram.boxes);
  const edgesInto = groupBy(diagram.edges, (edge) => edge.entityId);
  const heldBy = ({ label, holderId }) =>
    t('diagram.box.heldBy', { label: label.text, name: boxes.get(holderId).legalName });

  return diagram.boxes.map((box) => (
    <Pressable
      key={box.id}
      role="button"
      aria-label={joinFacts(
        box.legalName,
        fieldText('entities', 'jurisdiction', box.jurisdiction),
        ...(edgesInto.get(box.id) ?? []).map(heldBy),
        box.note,
      )}
      style={({ pressed }) => [
        { position: 'absolute', left: box.x, top: box.y, width: box.width, height: box.height },
        pressed && styles.pressed,
      ]}
      onFocus={() => controls.onFocusBox(box)}
      onPress={() => controls.onPressBox(box)}
    />
  ));
};

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.accent, opacity: 0.12 },
});

export default memo(BoxTargets);
