import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readCount } from '../../../domain/typed.js';
import { ZOOM_STEPS } from '../../config/viewer.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useModal } from '../../hooks/useModal.js';
import { colors, space } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Text from '../basics/Text.js';
import Field from '../forms/Field.js';
import Input from '../forms/Input.js';
import Dialog from '../modals/Dialog.js';

const PageModal = ({ pageCount, onJump, onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const page = readCount(text).value;
  const isValid = page <= pageCount;
  const label = t('documents.pageRange', { pageCount });
  const go = () => {
    if (!isValid) return;
    onJump(page);
    onClose();
  };

  const button = (
    <Button label={t('documents.go')} variant="primary" disabled={!isValid} onPress={go} />
  );
  return (
    <Dialog title={t('documents.goToPage')} buttons={button} onClose={onClose}>
      <Field label={label}>
        <Input
          autoFocus
          label={label}
          inputMode="numeric"
          value={text}
          onChangeText={setText}
          onSubmitEditing={go}
        />
      </Field>
    </Dialog>
  );
};

const ViewerControls = ({ page, pageCount, zoom, onZoom, onJump }) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [modal, open] = useModal();
  const step = ZOOM_STEPS.indexOf(zoom);

  const stepper = (name, icon, target, onPress) => (
    <Button
      label={t(`documents.${name}`)}
      icon={icon}
      iconOnly
      variant="plain"
      disabled={!target}
      onPress={() => onPress(target)}
    />
  );

  return (
    <View style={styles.bar}>
      {pageCount > 0 && (
        <View style={styles.group}>
          {stepper('previousPage', 'chevron-up', page - 1, onJump)}
          <Button
            label={t('documents.pageOf', { page, pageCount })}
            variant="plain"
            onPress={() => open(PageModal, { pageCount, onJump })}
          />
          {stepper('nextPage', 'chevron-down', page < pageCount && page + 1, onJump)}
        </View>
      )}
      <View style={styles.group}>
        {stepper('zoomOut', 'magnify-minus-outline', ZOOM_STEPS[step - 1], onZoom)}
        {!isPhone && <Text figures>{t('documents.zoom', { percent: zoom * 100 })}</Text>}
        {stepper('zoomIn', 'magnify-plus-outline', ZOOM_STEPS[step + 1], onZoom)}
      </View>
      {modal}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  group: { flexDirection: 'row', alignItems: 'center' },
});

export default ViewerControls;
