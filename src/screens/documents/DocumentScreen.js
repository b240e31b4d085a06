import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import DocumentViewer from '../../components/viewer/DocumentViewer.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { joinFacts } from '../../locales/format.js';
import { selectCanEdit } from '../../store/records/recordSelectors.js';
import DocumentMenu from './DocumentMenu.js';
import VersionButton from './VersionButton.js';

/** Its address may name a `version` and the `page` to open at. */
const DocumentScreen = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const { entityId, documentId } = params;
  const snapshot = useSnapshot('minuteBook', entityId);
  const book = snapshot.data;
  const canEdit = useDeviceState((state) => selectCanEdit(state, book?.clientId));
  const parent = book ? ['Entities', { clientId: book.clientId, entityId }] : ['Clients'];
  const goBack = useGoBack(parent);
  const document = book?.documents.find(({ id }) => id === documentId);

  if (!document) {
    return (
      <Screen title={t('documents.title')} parent={parent}>
        <Unavailable {...snapshot} failure={book ? 'not_found' : snapshot.failure} />
      </Screen>
    );
  }

  const { versions } = document;
  const version = versions[params.version - 1] ?? versions.at(-1);
  const versionText = t(
    version === versions.at(-1) ? 'documents.version' : 'documents.earlierVersion',
    {
      number: version.fileVersion,
      latest: versions.length,
    },
  );

  const actions = (
    <>
      <VersionButton
        versions={versions}
        value={version.fileVersion}
        onChange={(number) => navigation.setParams({ version: number, page: undefined })}
      />
      <DocumentMenu
        document={document}
        version={version}
        canEdit={canEdit}
        variant="header"
        onDeleted={goBack}
      />
    </>
  );

  return (
    <Screen
      title={document.title}
      subtitle={joinFacts(versionText, book.entities[0]?.legalName)}
      parent={parent}
      snapshot={snapshot}
      actions={actions}
    >
      <DocumentViewer
        document={document}
        version={version}
        initialPage={Number(params.page) || 1}
      />
    </Screen>
  );
};

export default DocumentScreen;
