import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { drawChart } from '../../../domain/diagram/drawing/chart.js';
import { interestIn } from '../../../domain/ownership/interest.js';
import Notice from '../../components/basics/Notice.js';
import { useLayout } from '../../hooks/useLayout.js';
import common from '../../styles/common.js';
import { diagramPalette } from '../../styles/diagramPalette.js';
import { colors, space } from '../../styles/theme.js';
import DiagramCanvas from './canvas/DiagramCanvas.js';
import DetailsPanel from './panel/DetailsPanel.js';

const DiagramWorkspace = ({ diagram, ownership, filings, toolbar }) => {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
  const [tappedId, setTappedId] = useState();
  const { rootId, direction, boxes, edges, notice } = diagram;
  const selectedId = boxes.some(({ id }) => id === tappedId) ? tappedId : undefined;

  const interest = useMemo(() => {
    if (!selectedId || selectedId === rootId) return undefined;
    return direction === 'owners'
      ? interestIn(ownership, selectedId, rootId)
      : interestIn(ownership, rootId, selectedId);
  }, [ownership, direction, rootId, selectedId]);

  const marks = useMemo(
    () => drawChart(diagram, diagramPalette, { selectedId, litStakes: interest?.stakes }),
    [diagram, selectedId, interest],
  );

  const hasDetails = isWide || direction === 'owners' || Boolean(selectedId);
  const workspace = (
    <View style={[styles.workspace, isWide && styles.sideBySide]}>
      <View style={[common.fill, styles.chart]}>
        {toolbar}
        {notice?.isTruncation && <Notice tone="warning" message={notice.text} />}
        {edges.length === 0 && <Notice message={t(`diagram.alone.${direction}`)} />}
        <DiagramCanvas diagram={diagram} marks={marks} onSelect={setTappedId} />
      </View>
      {hasDetails && (
        <DetailsPanel
          party={ownership.parties.get(selectedId ?? rootId)}
          diagram={diagram}
          ownership={ownership}
          interest={interest}
          filings={filings}
          onClose={selectedId && (() => setTappedId(undefined))}
        />
      )}
    </View>
  );
  // A short screen has no room for both the chart and its details, so there they scroll.
  return isShort ? (
    <ScrollView contentContainerStyle={hasDetails ? styles.tall : common.fill}>
      {workspace}
    </ScrollView>
  ) : (
    workspace
  );
};

const styles = StyleSheet.create({
  workspace: { flex: 1, backgroundColor: colors.page },
  tall: { height: 760 },
  sideBySide: { flexDirection: 'row' },
  chart: { gap: space.md, padding: space.lg },
});

export default DiagramWorkspace;
