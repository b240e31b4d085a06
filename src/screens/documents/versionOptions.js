import { formatBytes, formatMoment, joinFacts } from '../../locales/format.js';
import { t } from '../../locales/i18n.js';

/** A picker's options, the latest version first. */
export const versionOptions = (versions) =>
  [...versions].reverse().map((version) => ({
    value: version.fileVersion,
    label: t('documents.version', { number: version.fileVersion }),
    detail: joinFacts(
      version.uploadedByName,
      formatMoment(version.uploadedAt),
      formatBytes(version.sizeBytes),
    ),
  }));
