import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { uploadProblem } from '../../../../domain/uploads.js';
import Button from '../../../components/basics/Button.js';
import Icon from '../../../components/basics/Icon.js';
import Text from '../../../components/basics/Text.js';
import Field from '../../../components/forms/Field.js';
import { fileIcon } from '../../../components/viewer/fileIcon.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useModal } from '../../../hooks/useModal.js';
import { ruleText } from '../../../locales/errorText.js';
import common from '../../../styles/common.js';
import MinuteBookPicker from './MinuteBookPicker.js';

/** The form's `items`: any mix of a minute book's `{document}`s and picked `{file}`s. */
const ItemsField = ({ contents }) => {
  const { t } = useTranslation();
  const { picker } = useDevice().adapters;
  const [modal, open] = useModal();
  const [refused, setRefused] = useState([]);
  const {
    field: { ref, value: items, onChange },
    fieldState: { error },
  } = useController({ name: 'items' });

  const [pickFiles] = useAction(async () => {
    const files = await picker.pick({ multiple: true });
    setRefused(files.filter(uploadProblem));
    onChange([...items, ...files.filter((file) => !uploadProblem(file)).map((file) => ({ file }))]);
  });
  const pickDocuments = () =>
    open(MinuteBookPicker, {
      contents,
      initial: items.flatMap(({ document }) => document ?? []),
      onChoose: (documents) =>
        onChange([
          ...documents.map((document) => ({ document })),
          ...items.filter(({ file }) => file),
        ]),
    });

  const renderItem = (item, index) => {
    const name = item.file?.name ?? item.document.title;
    return (
      <View key={index} style={common.row}>
        <Icon name={fileIcon((item.file ?? item.document).mimeType)} />
        <Text style={common.fill}>{name}</Text>
        <Button
          label={t('rooms.add.leaveOut', { name })}
          icon="close"
          iconOnly
          variant="plain"
          onPress={() => onChange(items.filter((other) => other !== item))}
        />
      </View>
    );
  };
  const refusals = refused.map((file) =>
    t('common.labelled', { label: file.name, value: ruleText(uploadProblem(file).message) }),
  );

  return (
    <Field
      label={t('rooms.add.documents')}
      hint={items.length === 0 && t('documents.formats')}
      problem={refusals.join('\n') || error?.message}
    >
      <View style={common.wrappingRow}>
        {contents.mayEditClient && (
          <Button
            label={t('rooms.add.fromBook')}
            icon="book-open-outline"
            style={styles.source}
            onPress={pickDocuments}
          />
        )}
        <Button
          ref={ref}
          label={t('rooms.add.upload')}
          icon="upload"
          style={styles.source}
          onPress={pickFiles}
        />
      </View>
      {items.length > 0 && <View>{items.map(renderItem)}</View>}
      {modal}
    </Field>
  );
};

const styles = StyleSheet.create({
  source: { flexGrow: 1 },
});

export default ItemsField;
