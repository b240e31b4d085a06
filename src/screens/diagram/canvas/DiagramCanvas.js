import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { G, Svg } from 'react-native-svg';
import Button from '../../../components/basics/Button.js';
import Text from '../../../components/basics/Text.js';
import Marks from '../../../components/drawing/Marks.js';
import { joinFacts } from '../../../locales/format.js';
import common from '../../../styles/common.js';
import { colors, radius, shadow, space } from '../../../styles/theme.js';
import BoxTargets from './BoxTargets.js';
import { createControls } from './controls.js';
import { useViewport } from './useViewport.js';
import { zoomed } from './viewport.js';

const ZOOM_STEP = 1.5;
const ZOOM_BUTTONS = [
  { label: 'diagram.zoomOut', icon: 'minus', change: zoomed(1 / ZOOM_STEP) },
  { label: 'diagram.zoomIn', icon: 'plus', change: zoomed(ZOOM_STEP) },
  { label: 'diagram.fit', icon: 'fit-to-screen-outline', change: null },
];

const DiagramCanvas = ({ diagram, marks, onSelect }) => {
  const { t } = useTranslation();
  const surface = useRef(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [{ x, y, scale }, move] = useViewport(diagram, frame);
  const controls = useMemo(() => createControls(move, onSelect), [move, onSelect]);

  // React's own wheel listener is passive, and could not stop the browser from zooming the page.
  useEffect(() => {
    const element = surface.current;
    element?.addEventListener?.('wheel', controls.onWheel, { passive: false });
    return () => element?.removeEventListener?.('wheel', controls.onWheel);
  }, [controls]);

  const placement = {
    width: diagram.width,
    height: diagram.height,
    transform: [{ translateX: x }, { translateY: y }, { scale }],
  };

  return (
    <View role="figure" aria-label={t('diagram.title')} style={styles.card}>
      <View
        ref={surface}
        style={common.fill}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onKeyDown={controls.onKeyDown}
      >
        <GestureDetector gesture={controls.gesture}>
          <View collapsable={false} style={styles.window}>
            <Svg aria-hidden width={frame.width} height={frame.height} style={styles.layer}>
              <G transform={[scale, 0, 0, scale, x, y]}>
                <Marks marks={marks} />
              </G>
            </Svg>
            <View style={[styles.layer, styles.targets, placement]}>
              <BoxTargets diagram={diagram} controls={controls} />
            </View>
          </View>
        </GestureDetector>
      </View>
      <View style={[common.row, styles.footer]}>
        <Text variant="caption" secondary style={common.fill}>
          {joinFacts(
            t('records.entities.count', { count: diagram.boxes.length }),
            t('diagram.percentages'),
          )}
        </Text>
        {ZOOM_BUTTONS.map(({ label, icon, change }) => (
          <Button key={icon} label={t(label)} icon={icon} iconOnly onPress={() => move(change)} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    ...shadow.card,
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  window: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', left: 0, top: 0 },
  targets: { transformOrigin: 'left top' },
  footer: { padding: space.sm, paddingLeft: space.lg },
});

export default DiagramCanvas;
