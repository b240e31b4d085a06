import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '../../../domain/dates.js';
import { buildDiagram, DEPTHS, DIRECTIONS, MAX_DEPTH } from '../../../domain/diagram/diagram.js';
import { ownershipOn } from '../../../domain/ownership/stakes.js';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { useToday } from '../../hooks/useToday.js';
import { say } from './diagramText.js';
import DiagramToolbar from './DiagramToolbar.js';
import DiagramWorkspace from './DiagramWorkspace.js';
import ExportButtons from './exports/ExportButtons.js';
import { paperFor } from './exports/paperFor.js';

// An address may have been typed by hand.
const optionsIn = ({ direction, depth, asOf }) => ({
  direction: DIRECTIONS.includes(direction) ? direction : 'holdings',
  depth: DEPTHS.includes(Number(depth)) ? Number(depth) : MAX_DEPTH,
  asOf: isCalendarDate(asOf) ? asOf : undefined,
});

const DiagramScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { Stage } = useDevice().adapters.images;
  const isInFront = useIsFocused();
  const { clientId, entityId: rootId } = route.params;
  const snapshot = useSnapshot('structure', clientId);
  const today = useToday();
  const options = optionsIn(route.params);
  const { direction, depth, asOf: date = today } = options;
  const structure = snapshot.data;

  const ownership = useMemo(() => structure && ownershipOn(structure, date), [structure, date]);
  const root = ownership?.parties.get(rootId)?.entity;
  const diagram = useMemo(
    () => root && buildDiagram(ownership, { rootId: root.id, direction, depth }, say),
    [ownership, root, direction, depth],
  );

  return (
    <Screen
      title={t('diagram.title')}
      subtitle={root?.legalName}
      parent={['Entities', { clientId, entityId: rootId }]}
      snapshot={snapshot}
      actions={
        diagram && (
          <ExportButtons
            client={structure.client}
            makePaper={() => paperFor({ diagram, ownership, snapshot, date, today })}
          />
        )
      }
    >
      {isInFront && <Stage />}
      {diagram ? (
        <DiagramWorkspace
          diagram={diagram}
          ownership={ownership}
          filings={structure.filings}
          toolbar={<DiagramToolbar {...options} onChange={navigation.setParams} />}
        />
      ) : (
        <Unavailable {...snapshot} failure={structure ? 'not_found' : snapshot.failure} />
      )}
    </Screen>
  );
};

export default DiagramScreen;
