import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useScreenModal } from '../../hooks/useModal.js';
import { space, tones } from '../../styles/theme.js';
import Badge from '../basics/Badge.js';
import Button from '../basics/Button.js';
import Text from '../basics/Text.js';
import ListCard from '../layout/ListCard.js';
import PickerModal from '../modals/PickerModal.js';

const Snippet = ({ snippet, marks }) => {
  // Every second piece between these cuts is a match.
  const cuts = [0, ...marks.flat()];
  return (
    <Text style={styles.snippet}>
      {cuts.map((from, index) => (
        <Text key={index} style={index % 2 === 1 && styles.match}>
          {snippet.slice(from, cuts[index + 1])}
        </Text>
      ))}
    </Text>
  );
};

/** A document found by its title or its words. `onOpen(page)` gets no page for a title. */
const DocumentHit = ({ hit, detail, onOpen }) => {
  const { t } = useTranslation();
  const open = useScreenModal();
  const { title, page, otherPages = [] } = hit;

  const choosePage = () =>
    open(PickerModal, {
      title,
      options: [page, ...otherPages].map((value) => ({
        value,
        label: t('search.page', { page: value }),
      })),
      onChange: onOpen,
    });

  return (
    <ListCard
      icon={page ? 'text-search' : 'file-document-outline'}
      title={title}
      detail={detail}
      badges={page && <Badge tone="info" label={t('search.page', { page })} />}
      action={
        otherPages.length > 0 && (
          <Button
            label={t('search.otherPages', { count: otherPages.length })}
            icon="file-multiple-outline"
            iconOnly="phone"
            variant="plain"
            onPress={choosePage}
          />
        )
      }
      onPress={() => onOpen(page ?? undefined)}
    >
      {page && <Snippet snippet={hit.snippet} marks={hit.marks} />}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  snippet: { marginTop: space.xs },
  match: { fontWeight: '600', backgroundColor: tones.warning.background },
});

export default DocumentHit;
