import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { afterDialogCloses } from '../../hooks/useModal.js';
import common from '../../styles/common.js';
import { colors } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Icon from '../basics/Icon.js';
import Text from '../basics/Text.js';
import CardRow from '../layout/CardRow.js';
import Dialog from './Dialog.js';

/** "…" and its menu of `items`, each `{label, icon, danger?, onPress}`. With none, it is hidden. */
const MenuButton = ({ title, label, items, variant = 'plain' }) => {
  const { gutter } = useLayout();
  const [isOpen, setOpen] = useState(false);
  const choices = items.filter(Boolean);
  if (choices.length === 0) return null;

  const choose = (item) => {
    setOpen(false);
    afterDialogCloses(item.onPress);
  };

  return (
    <>
      <Button
        label={label}
        icon="dots-horizontal"
        iconOnly
        variant={variant}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog bare title={title} onClose={() => setOpen(false)}>
          <ScrollView>
            {choices.map((item) => {
              const color = item.danger ? colors.danger : colors.text;
              return (
                <CardRow
                  key={item.label}
                  style={[styles.item, { paddingHorizontal: gutter }]}
                  onPress={() => choose(item)}
                >
                  <Icon name={item.icon} size={22} color={color} />
                  <Text variant="input" color={color} style={common.fill}>
                    {item.label}
                  </Text>
                </CardRow>
              );
            })}
          </ScrollView>
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  item: { minHeight: 54 },
});

export default MenuButton;
