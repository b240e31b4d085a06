import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../basics/Icon.js';
import Text from '../basics/Text.js';
import CardRow from './CardRow.js';

const BATCH = 50;

/** A card's rows, a batch at a time. `wrap` puts what is shown inside something, such as a table. */
const GrowingRows = ({ items, renderItem, wrap = (rows) => rows }) => {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(BATCH);
  return (
    <>
      {wrap(items.slice(0, limit).map(renderItem))}
      {items.length > limit && (
        <CardRow onPress={() => setLimit(limit * 2)}>
          <Icon name="chevron-down" />
          <Text variant="label">{t('common.showMore', { count: items.length - limit })}</Text>
        </CardRow>
      )}
    </>
  );
};

export default GrowingRows;
