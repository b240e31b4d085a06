import { useTranslation } from 'react-i18next';
import Icon from '../../components/basics/Icon.js';
import Select from '../../components/forms/Select.js';
import Redline from '../../components/redline/Redline.js';
import { useComparison } from '../../hooks/documents/useComparison.js';
import { versionOptions } from './versionOptions.js';

/** The redline at `path`, between two of `versions`, with a choice of each. `from` is the earlier. */
const VersionComparison = ({ path, versions, from, to, onChange, onOpenPage }) => {
  const { t } = useTranslation();
  const request = useComparison(path);

  const choices = (
    <>
      <Select
        label={t('compare.from')}
        options={versionOptions(versions.slice(0, -1))}
        value={from}
        onChange={(number) => onChange({ from: number, to: Math.max(to, number + 1) })}
      />
      <Icon name="arrow-right" />
      <Select
        label={t('compare.to')}
        options={versionOptions(versions.slice(1))}
        value={to}
        onChange={(number) => onChange({ from: Math.min(from, number - 1), to: number })}
      />
    </>
  );
  return <Redline {...request} leading={choices} onOpenPage={onOpenPage} />;
};

export default VersionComparison;
