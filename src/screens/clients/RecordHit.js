import { useNavigation } from '@react-navigation/native';
import Badge from '../../components/basics/Badge.js';
import ListCard from '../../components/layout/ListCard.js';
import DocumentHit from '../../components/search/DocumentHit.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { entityKindText, fieldText } from '../../locales/fieldText.js';
import { formatShortDate, joinFacts } from '../../locales/format.js';
import { t } from '../../locales/i18n.js';
import { selectClient } from '../../store/records/recordSelectors.js';

// Each of these gives a card's props, and the `section` of the minute book that it opens.

const entityCard = (entity) => ({
  icon: 'domain',
  detail: entityKindText(entity),
  badges: entity.status !== 'active' && (
    <Badge label={fieldText('entities', 'status', entity.status)} />
  ),
});

const officeCard = ({ role, entityName, startOn, endOn }) => ({
  icon: 'account-tie-outline',
  section: 'datasheet',
  detail: joinFacts(
    t('search.office', { role: fieldText('officers', 'role', role), entity: entityName }),
    t(endOn ? 'records.officers.term' : 'records.officers.since', {
      start: formatShortDate(startOn),
      end: endOn && formatShortDate(endOn),
    }),
  ),
});

const holdingCard = ({ shares, className, entityName }) => {
  if (!className) return { icon: 'account-outline', detail: t('search.noHolding') };
  const holding = t(shares > 0 ? 'search.holding' : 'search.formerHolding', {
    shares: t('shares.count', { count: shares }),
    entity: entityName,
  });
  return {
    icon: 'chart-pie-outline',
    section: 'share-capital',
    detail: joinFacts(holding, className),
  };
};

const cardOf = (hit) => {
  if (hit.kind === 'entity') return entityCard(hit);
  return hit.role ? officeCard(hit) : holdingCard(hit);
};

/** An entity, an office, a holding or a document that a search found. */
const RecordHit = ({ hit }) => {
  const navigation = useNavigation();
  const { clientId } = hit;
  const entityId = hit.entityId ?? undefined;
  const client = useDeviceState((state) => selectClient(state, clientId));

  if (hit.kind === 'document') {
    return (
      <DocumentHit
        hit={hit}
        detail={joinFacts(hit.entityName, formatShortDate(hit.docDate))}
        onOpen={(page) => navigation.navigate('Document', { entityId, documentId: hit.id, page })}
      />
    );
  }

  const { section, ...card } = cardOf(hit);
  return (
    <ListCard
      {...card}
      title={hit.title}
      aside={client?.name}
      onPress={() => navigation.navigate('Entities', { clientId, entityId, section })}
    />
  );
};

export default RecordHit;
