import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Segmented from '../../components/basics/Segmented.js';
import Redline from '../../components/redline/Redline.js';
import DocumentViewer from '../../components/viewer/DocumentViewer.js';
import { useComparison } from '../../hooks/documents/useComparison.js';
import { useLayout } from '../../hooks/useLayout.js';
import { redlineFile } from '../../store/tasks/taskSnapshots.js';
import common from '../../styles/common.js';
import { colors, size, space } from '../../styles/theme.js';

const Changes = ({ file, ...props }) => (
  <View style={StyleSheet.absoluteFill}>
    <Redline {...useComparison(file.path, file.name)} {...props} />
  </View>
);

/** A version, or what changed in it. The redline lies over the document, which keeps its place. */
const TaskDocument = ({ document, version }) => {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const [showsChanges, setShowsChanges] = useState(false);
  const [jump, setJump] = useState({ count: 0, page: 1 });
  const redline = redlineFile(document, version);

  const openPage = (page) => {
    setJump({ count: jump.count + 1, page });
    setShowsChanges(false);
  };

  const views = (
    <Segmented
      label={t('tasks.view')}
      options={[
        { value: false, label: t('tasks.document') },
        { value: true, label: t('tasks.changesSince', { number: version.fileVersion - 1 }) },
      ]}
      value={showsChanges}
      onChange={setShowsChanges}
    />
  );

  return (
    <View style={[common.fill, styles.desk]}>
      <View inert={showsChanges} aria-hidden={showsChanges} style={common.fill}>
        {redline && <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>{views}</View>}
        <DocumentViewer
          key={jump.count}
          document={document}
          version={version}
          initialPage={jump.page}
        />
      </View>
      {showsChanges && <Changes file={redline} leading={views} onOpenPage={openPage} />}
    </View>
  );
};

const styles = StyleSheet.create({
  desk: { overflow: 'hidden', backgroundColor: colors.desk },
  toolbar: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    alignItems: 'flex-start',
    paddingVertical: space.lg,
  },
});

export default TaskDocument;
