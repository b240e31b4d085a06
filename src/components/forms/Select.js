import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useModal } from '../../hooks/useModal.js';
import common from '../../styles/common.js';
import { colors, space } from '../../styles/theme.js';
import Icon from '../basics/Icon.js';
import Text from '../basics/Text.js';
import Touchable from '../basics/Touchable.js';
import PickerModal from '../modals/PickerModal.js';

/** Shows the chosen option and opens a picker. With `search` for options, `labelOf` names a value. */
const Select = ({ ref, label, labelOf, invalid, style, ...picker }) => {
  const { t } = useTranslation();
  const [modal, open] = useModal();
  const { value, options } = picker;
  const chosen = options
    ? options.find((option) => option.value === value)?.label
    : value && labelOf(value);
  const shown = chosen || t('common.choose');

  return (
    <>
      <Touchable
        ref={ref}
        aria-label={t('common.labelled', { label, value: shown })}
        style={[common.control, styles.select, invalid && common.invalid, style]}
        onPress={() => open(PickerModal, { title: label, ...picker })}
      >
        <Text
          variant="input"
          color={chosen ? colors.text : colors.placeholder}
          style={common.shrink}
        >
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {modal}
    </>
  );
};

const styles = StyleSheet.create({
  select: {
    maxWidth: '100%',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});

export default Select;
