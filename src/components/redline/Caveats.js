import { useTranslation } from 'react-i18next';
import Notice from '../basics/Notice.js';
import Text from '../basics/Text.js';
import Runs from './Runs.js';

const MAX_RANGES = 12;

/** "2–4, 9" */
const listPages = (pages) => {
  const firsts = pages.filter((page, index) => pages[index - 1] !== page - 1);
  const lasts = pages.filter((page, index) => pages[index + 1] !== page + 1);
  const ranges = firsts.map((first, at) => (first === lasts[at] ? first : `${first}–${lasts[at]}`));
  return ranges.slice(0, MAX_RANGES).join(', ') + (ranges.length > MAX_RANGES ? '…' : '');
};

const marginRuns = (texts, kind) => texts.flatMap((text) => [{ text, kind }, { text: ' ' }]);

/** What the count of changes leaves out. */
const Caveats = ({ comparison: { unreadPages, margins } }) => {
  const { t } = useTranslation();
  const runs = [...marginRuns(margins.before, 'deleted'), ...marginRuns(margins.after, 'inserted')];

  const unread = (side) => {
    const { length } = unreadPages[side];
    const list = listPages(unreadPages[side]);
    const pages = t(length === 1 ? 'compare.onePage' : 'compare.pages', { list });
    return length > 0 && <Notice tone="warning" message={t(`compare.unread.${side}`, { pages })} />;
  };

  return (
    <>
      {unread('before')}
      {unread('after')}
      {runs.length > 0 && (
        <Text secondary numberOfLines={4}>
          {t('compare.margins')}
          <Runs runs={runs} />
        </Text>
      )}
    </>
  );
};

export default Caveats;
