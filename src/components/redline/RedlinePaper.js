import { Fragment, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import common from '../../styles/common.js';
import { colors, shadow, size, space } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Text from '../basics/Text.js';
import Touchable from '../basics/Touchable.js';
import Runs from './Runs.js';

// What stays in view above a change, so that it is read in its place.
const LEAD_IN = 160;

const PageLabel = ({ page, onOpenPage }) => {
  const { t } = useTranslation();
  const text = (
    <Text secondary style={onOpenPage && styles.link}>
      {t('compare.page', { page })}
    </Text>
  );
  if (!onOpenPage) return <View style={styles.page}>{text}</View>;
  return (
    <Touchable
      aria-label={t('compare.openPage', { page })}
      style={styles.page}
      onPress={() => onOpenPage(page)}
    >
      {text}
    </Touchable>
  );
};

const Gap = () => {
  const { t } = useTranslation();
  return (
    <View style={common.row}>
      <View style={styles.rule} />
      <Text variant="caption" secondary>
        {t('compare.gap')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
};

const Paragraph = ({ ref, runs, centred, currentChange }) => {
  const { t } = useTranslation();
  // A screen reader announces neither colour nor striking out.
  const spoken = runs.some(({ kind }) => kind) && {
    role: 'group',
    'aria-label': runs
      .map(({ text, kind }) => (kind ? t(`compare.${kind}`, { text }) : text))
      .join(''),
  };
  return (
    <View ref={ref} collapsable={false} style={styles.paragraph}>
      <Text variant="legal" color={colors.ink} style={centred && styles.centred} {...spoken}>
        <Runs runs={runs} currentChange={currentChange} />
      </Text>
    </View>
  );
};

/** The paragraphs that `useRedlinePlace` gives, scrolled to its target whenever it moves. */
const RedlinePaper = ({ place, onOpenPage }) => {
  const { t } = useTranslation();
  const { isPhone, gutter } = useLayout();
  const scroller = useRef();
  const content = useRef();
  const target = useRef();
  const { paragraphs, showEarlier, showLater } = place;

  useEffect(() => {
    target.current?.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y > 2 * LEAD_IN ? y - LEAD_IN : 0, animated: false }),
    );
  }, [place.move, place.target]);

  return (
    <ScrollView ref={scroller} focusable role="region" aria-label={t('compare.changes')}>
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, { paddingHorizontal: gutter }]}
      >
        <View style={[styles.paper, { paddingHorizontal: isPhone ? gutter : 3 * gutter }]}>
          {showEarlier && <Button label={t('compare.earlier')} onPress={showEarlier} />}
          {paragraphs.map((paragraph, index) => (
            <Fragment key={index}>
              {paragraph.afterGap && index > 0 && <Gap />}
              {paragraph.page !== paragraphs[index - 1]?.page && (
                <PageLabel page={paragraph.page} onOpenPage={onOpenPage} />
              )}
              <Paragraph
                {...paragraph}
                ref={paragraph === place.target ? target : undefined}
                currentChange={place.change}
              />
            </Fragment>
          ))}
          {showLater && <Button label={t('compare.later')} onPress={showLater} />}
        </View>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: size.readable, alignSelf: 'center', paddingBottom: space.xl },
  paper: { ...shadow.card, paddingVertical: space.xl, backgroundColor: colors.card },
  page: { minHeight: size.target, alignSelf: 'flex-end', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  rule: { flex: 1, height: 1, marginVertical: space.xl, backgroundColor: colors.border },
  paragraph: { marginVertical: space.sm },
  centred: { textAlign: 'center' },
});

export default RedlinePaper;
