import { extensionOf, isOfficeFile } from '../../../domain/uploads.js';

// A file is `{name, path}`: its name in the cache and its address on the server. `version` is one of
// a document's `versions`, or the document itself for its latest.

export const originalFile = (documentId, version) => ({
  name: `${version.fileKey}.${extensionOf(version.mimeType)}`,
  path: `/documents/${documentId}/file?version=${version.fileVersion}`,
  queuedAs: version.queuedAs,
});

/** What the viewer shows, or nothing where there is no preview. */
export const viewableFile = (documentId, version) => {
  if (!isOfficeFile(version.mimeType)) return originalFile(documentId, version);
  if (version.queuedAs || version.preview === 'unavailable') return undefined;
  return {
    name: `${version.fileKey}.pdf`,
    path: `/documents/${documentId}/preview?version=${version.fileVersion}`,
  };
};

export const comparisonPath = (documentId, from, to) =>
  `/documents/${documentId}/comparison?from=${from}&to=${to}`;

/** The latest version is fetched ahead. The rest stay cached once someone has opened them. */
export const filesOfDocument = (document) => [
  {
    ...(viewableFile(document.id, document) ?? originalFile(document.id, document)),
    prefetch: true,
  },
  ...document.versions.flatMap((version) =>
    [originalFile(document.id, version), viewableFile(document.id, version)].filter(Boolean),
  ),
];
