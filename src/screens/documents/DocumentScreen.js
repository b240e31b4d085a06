import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import DocumentViewer from '../../components/viewer/DocumentViewer.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { joinFacts } from '../../locales/format.js';
import { comparisonPath } from '../../store/records/documentFiles.js';
import { selectCanEdit } from '../../store/records/recordSelectors.js';
import DocumentMenu from './DocumentMenu.js';
import VersionButton from './VersionButton.js';
import VersionComparison from './VersionComparison.js';

/** Its address may name a `version`, the `page` to open at, or the version to show changes `since`. */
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

  // A version that is still in the queue has not reached the server, which does the comparing.
  const comparable = versions.filter(({ queuedAs }) => !queuedAs);
  const to = Math.max(2, Math.min(version.fileVersion, comparable.length));
  const from = Number(params.since);
  const isComparing =
    to === version.fileVersion && to <= comparable.length && from >= 1 && from < to;
  const show = (place) => navigation.setParams({ page: undefined, since: undefined, ...place });

  const actions = (
    <>
      {comparable.length > 1 && (
        <Button
          label={t(isComparing ? 'compare.close' : 'compare.compare')}
          icon={isComparing ? 'file-document-outline' : 'file-compare'}
          iconOnly="phone"
          variant="header"
          onPress={() => show(isComparing ? {} : { version: to, since: to - 1 })}
        />
      )}
      <VersionButton
        versions={versions}
        value={version.fileVersion}
        onChange={(number) => show({ version: number })}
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
      {isComparing ? (
        <VersionComparison
          path={comparisonPath(document.id, from, to)}
          versions={comparable}
          from={from}
          to={to}
          onChange={(pair) => show({ version: pair.to, since: pair.from })}
          onOpenPage={(page) => show({ page })}
        />
      ) : (
        <DocumentViewer
          document={document}
          version={version}
          initialPage={Number(params.page) || 1}
        />
      )}
    </Screen>
  );
};

export default DocumentScreen;
