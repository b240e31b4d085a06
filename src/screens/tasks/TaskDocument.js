import { View } from 'react-native';
import DocumentViewer from '../../components/viewer/DocumentViewer.js';
import common from '../../styles/common.js';

const TaskDocument = ({ document }) => (
  <View style={common.fill}>
    <DocumentViewer document={document} version={document} />
  </View>
);

export default TaskDocument;
