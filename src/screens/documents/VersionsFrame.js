import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import Screen from '../../components/layout/Screen.js';
import { joinFacts } from '../../locales/format.js';
import { comparisonPath } from '../../store/records/documentFiles.js';
import VersionButton from './VersionButton.js';
import VersionComparison from './VersionComparison.js';

/**
 * The Screen of a document, whether it is `keptIn` a minute book or a room. Its address may name a
 * `version`, the `page` to open at, or the version to show changes `since`.
 */
const VersionsFrame = ({ document, keptIn, renderMenu, renderViewer, ...screen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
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
      {renderMenu(version)}
    </>
  );

  return (
    <Screen
      title={document.title}
      subtitle={joinFacts(versionText, keptIn)}
      actions={actions}
      {...screen}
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
        renderViewer(version, Number(params.page) || 1)
      )}
    </Screen>
  );
};

export default VersionsFrame;
